import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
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
  // Most rows are never swiped, so the button is mounted by the first drag.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const handleDragStart = useCallback(() => setHasBeenDragged(true), []);

  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleDragStart}
      childrenContainerStyle={{ backgroundColor: palette.card }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: palette.error }]}>
          {hasBeenDragged && (
            <Touchable tabIndex={-1} onPress={handleDelete} style={styles.button}>
              <Icon name="trash" size={18} tone="onAccent" />
              <Text variant="caption" tone="onAccent" isInGrid>
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 80 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
