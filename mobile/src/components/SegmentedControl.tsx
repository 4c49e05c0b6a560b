import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio group. Each segment's touch target is taller than the visible track. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <View style={[styles.track, { backgroundColor: palette.control }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'text' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: palette.selectedSegment }]}
            >
              {option.icon && <Icon name={option.icon} size={14} tone={tone} />}
              <Text variant="control" tone={tone} numberOfLines={1} isInGrid>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.control,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: 2 * TRACK_INSET,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_INSET,
    overflow: 'hidden',
  },
});
