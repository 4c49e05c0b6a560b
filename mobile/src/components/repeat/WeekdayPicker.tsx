import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../hooks/useFormats';
import { getWeekdayName } from '../../lib/calendar/describeRepeat';
import { DAYS_PER_WEEK } from '../../lib/calendar/epochDays';
import { sizes, useAccent, usePalette } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE = 34;

interface Props {
  /** 1 is Monday and 7 is Sunday. */
  selectedWeekdays: readonly number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({ selectedWeekdays, onToggle }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const { weekStartsOn } = useFormats();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (weekStartsOn + index) % DAYS_PER_WEEK || DAYS_PER_WEEK,
  );

  return (
    <View role="group" aria-label="Weekdays" style={styles.row}>
      {weekdays.map((weekday) => {
        const name = getWeekdayName(weekday);
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={styles.target}
          >
            <View
              style={[styles.circle, { backgroundColor: isSelected ? accent : palette.control }]}
            >
              <Text variant="control" tone={isSelected ? 'onAccent' : 'text'} isInGrid>
                {name.slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need part of the sheet's padding on a 320-point screen.
  row: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    flexDirection: 'row',
  },
  target: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
