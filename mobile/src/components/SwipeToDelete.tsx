import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  /** The row closes when FlashList recycles it for another record. */
  recordId: string;
  onDelete: () => void;
}

/** Returns the screen reader's equivalent of the swipe, as props for the row's main control. */
export function getDeleteActionProps(onDelete: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') onDelete();
    },
  };
}

export function SwipeToDelete({ recordId, onDelete, children }: Props): ReactNode {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: palette.card }}
      renderRightActions={() => (
        <View aria-hidden style={{ backgroundColor: palette.error }}>
          <Touchable tabIndex={-1} onPress={handleDelete} style={styles.action}>
            <Icon name="trash" size={18} tone="onAccent" />
            <Text variant="caption" tone="onAccent" isInGrid>
              Delete
            </Text>
          </Touchable>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, width: 80, alignItems: 'center', justifyContent: 'center' },
});
