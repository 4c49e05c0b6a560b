import { useNavigation } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface Props extends PropsWithChildren {
  title: string;
  canSave?: boolean;
  /** Shows a spinner, for a save that waits for the server. */
  isSaving?: boolean;
  onSave: () => Promise<unknown>;
}

/** The frame of an editor: Close, Save and a scrolling form. Use it with `useDiscardGuard`. */
export function EditorScreen({
  title,
  canSave = true,
  isSaving,
  onSave,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isSavingRef = useRef(false);

  // A second tap during the save or the closing transition would save a second record.
  async function saveOnce(): Promise<void> {
    if (isSavingRef.current || !navigation.isFocused()) return;
    isSavingRef.current = true;
    await onSave().finally(() => {
      isSavingRef.current = false;
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        leaveButton="close"
        actions={
          <Button
            label="Save"
            isCompact
            isDisabled={!canSave}
            isLoading={isSaving}
            onPress={saveOnce}
            style={styles.saveButton}
          />
        }
      />
      <ScrollContent contentContainerStyle={styles.form}>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: spacing.lg - spacing.row },
  form: { gap: spacing.md },
});
