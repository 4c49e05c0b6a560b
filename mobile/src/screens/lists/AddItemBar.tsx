import { useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';

import { Banner } from '../../components/Banner';
import { FieldError } from '../../components/FieldError';
import { RoundButton } from '../../components/RoundButton';
import { TextInput } from '../../components/TextInput';
import { useItemActions } from '../../hooks/useItemActions';
import { useItemHistory } from '../../hooks/useItemHistory';
import { useListItems } from '../../hooks/useListItems';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useTemporaryState } from '../../hooks/useTemporaryState';
import { getItemPreview } from '../../lib/lists/getItemPreview';
import type { ParsedItem } from '../../lib/lists/parseItemText';
import { describeAdditions } from '../../lib/lists/planItemAdditions';
import type { RecordEdit } from '../../lib/records/recordEdit';
import { radii, spacing, usePalette } from '../../theme';
import { ItemChips } from './ItemChips';

const NOTICE_DURATION_MS = 7000;
const MAX_INPUT_HEIGHT = 112;

interface Notice {
  message: string;
  undoEdits: RecordEdit[];
}

interface Props {
  listId: string;
  autoFocus?: boolean;
  onAdded: (itemId: string | undefined) => void;
  /** Adds a button that closes the bar while the field is empty. */
  onClose?: () => void;
}

export function AddItemBar({ listId, autoFocus, onAdded, onClose }: Props): ReactNode {
  const palette = usePalette();
  const saveEdits = useSaveEdits();
  const { addItems } = useItemActions();
  const history = useItemHistory();
  const listItems = useListItems(listId);
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  // A toast would cover the chips while the next item is typed.
  const [notice, setNotice] = useTemporaryState<Notice>(NOTICE_DURATION_MS);

  const preview =
    hasHadFocus || text !== '' ? getItemPreview(text, { listId, listItems, history }) : undefined;

  function replaceText(newText: string): void {
    setText(newText);
    setError(undefined);
    setNotice(undefined);
  }

  async function addParsedItems(parsedItems: ParsedItem[]): Promise<void> {
    inputRef.current?.focus();
    replaceText('');
    const additions = await addItems(listId, parsedItems, history);
    if (!additions) {
      setText(text);
      return;
    }
    const [firstAddition] = additions;
    const message = describeAdditions(additions);
    if (message) setNotice({ message, undoEdits: additions.flatMap(({ undoEdits }) => undoEdits) });
    AccessibilityInfo.announceForAccessibility(message ?? `Added ${firstAddition?.name}`);
    onAdded(firstAddition?.itemId);
  }

  function submitText(): void {
    inputRef.current?.focus();
    setError(preview?.error);
    if (preview && preview.items.length > 0) void addParsedItems(preview.items);
  }

  function handleChangeText(newText: string): void {
    // Some keyboards insert a line break instead of submitting.
    if (newText === `${text}\n`) submitText();
    else replaceText(newText);
  }

  function undoAdditions({ undoEdits }: Notice): void {
    setNotice(undefined);
    void saveEdits(undoEdits);
  }

  return (
    <>
      {notice && (
        <Banner
          icon="checkmark-circle"
          tone="accent"
          message={notice.message}
          action={
            notice.undoEdits.length > 0
              ? { label: 'Undo', onPress: () => undoAdditions(notice) }
              : undefined
          }
          style={styles.message}
        />
      )}
      {preview && !notice && <ItemChips preview={preview} onAdd={addParsedItems} />}
      <FieldError message={error} style={styles.message} />
      <View style={styles.row}>
        {/* A single-line input would remove the line breaks of pasted text. */}
        <TextInput
          ref={inputRef}
          label="New item"
          placeholder="Add an item, like “Eggs 6”"
          multiline
          autoFocus={autoFocus}
          autoCapitalize="sentences"
          returnKeyType="done"
          submitBehavior="submit"
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={submitText}
          onFocus={() => setHasHadFocus(true)}
          style={[
            styles.input,
            {
              backgroundColor: palette.card,
              borderColor: error ? palette.error : palette.fieldBorder,
            },
          ]}
        />
        <View style={styles.button}>
          {onClose && text === '' ? (
            <RoundButton icon="chevron-down" label="Done adding" onPress={onClose} />
          ) : (
            <RoundButton icon="arrow-up" label="Add item" isPrimary onPress={submitText} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs + 2 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    padding: spacing.row,
    borderRadius: radii.control,
    borderWidth: 1,
    textAlignVertical: 'top',
  },
  button: { marginBottom: 3, marginRight: -2 },
});
