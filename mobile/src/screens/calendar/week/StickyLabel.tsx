import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '../../../hooks/useRequiredContext';

/** The vertical scroll offset of the time grid. */
export const GridOffsetContext = createContext<SharedValue<number> | null>(null);

interface Props extends PropsWithChildren {
  blockTop: number;
  maxOffset: number;
}

/** Keeps the label of a block in view while the top of that block is above the visible hours. */
export function StickyLabel({ blockTop, maxOffset, children }: Props): ReactNode {
  const gridOffset = useRequiredContext(GridOffsetContext, 'WeekTimeGrid');
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(gridOffset.get() - blockTop, 0, maxOffset) }],
  }));
  return <Animated.View style={position}>{children}</Animated.View>;
}
