import { createContext, useContext, type ReactNode, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SETTLE_ANIMATION_MS } from '../../hooks/useSettledValue';

// Reanimated skips the transition when Reduce Motion is on.
const REORDER_TRANSITION = LinearTransition.duration(SETTLE_ANIMATION_MS);

/** False outside a reorder, because FlashList also moves a cell when it recycles it. */
export const IsReorderingContext = createContext(false);

/** A FlashList cell that slides to its new position during a reorder. */
export function AnimatedCell(props: ViewProps & { ref?: Ref<View> }): ReactNode {
  const isReordering = useContext(IsReorderingContext);
  return <Animated.View {...props} layout={isReordering ? REORDER_TRANSITION : undefined} />;
}
