import { createContext, useContext, type ReactNode, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

const REORDER_DURATION_MS = 300;

/** False outside a reorder, because FlashList also moves a cell when it recycles it. */
export const IsReorderingContext = createContext(false);

/** A FlashList cell that slides to its new position during a reorder. */
export function AnimatedCell({ style, ...viewProps }: ViewProps & { ref?: Ref<View> }): ReactNode {
  const transitionDuration = useContext(IsReorderingContext) ? REORDER_DURATION_MS : 0;
  return (
    <Animated.View
      {...viewProps}
      style={[style, { transitionProperty: 'top', transitionDuration }]}
    />
  );
}
