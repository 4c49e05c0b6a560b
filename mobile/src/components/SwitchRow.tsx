import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { opacities, useAccent, usePalette } from '../theme';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface Props extends Pick<RowProps, 'subtitle' | 'icon' | 'leading'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? accent : palette.switchTrack },
            isDisabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbPosition]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 2, borderRadius: 15 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
  disabled: { opacity: opacities.disabled },
});
