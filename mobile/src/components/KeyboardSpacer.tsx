import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Follows a list and shortens it by the distance that a BottomBar rises with the keyboard. */
export function KeyboardSpacer(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // `height` is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -height.value - bottom) }));
  return <Animated.View style={style} />;
}
