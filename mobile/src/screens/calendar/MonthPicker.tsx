import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  getLocalDate,
  getLocalDay,
  MAX_YEAR,
  MIN_YEAR,
  type EpochDay,
} from '../../lib/calendar/epochDays';
import { radii, sizes, spacing, useAccent } from '../../theme';

interface Props {
  selectedDay: EpochDay;
  today: EpochDay;
  /** Receives today for the current month, and the 1st for any other. */
  onSelect: (day: EpochDay) => void;
}

export function MonthPicker({ selectedDay, today, onSelect }: Props): ReactNode {
  const accent = useAccent();
  const [year, setYear] = useState(() => getLocalDate(selectedDay).getFullYear());
  const months = Array.from({ length: monthsInYear }, (_, index) => new Date(year, index));

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <RoundButton
          icon="chevron-back"
          label="Previous year"
          isDisabled={year <= MIN_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite" isTabular>
          {year}
        </Text>
        <RoundButton
          icon="chevron-forward"
          label="Next year"
          isDisabled={year >= MAX_YEAR}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={`Months of ${year}`} style={styles.months}>
        {months.map((month, index) => {
          const isSelected = isSameMonth(month, getLocalDate(selectedDay));
          const isCurrent = isSameMonth(month, getLocalDate(today));
          const unselectedTone = isCurrent ? 'accent' : 'text';
          return (
            <View key={index} style={styles.cell}>
              <Touchable
                role="radio"
                aria-label={format(month, 'MMMM y')}
                aria-checked={isSelected}
                onPress={() => onSelect(isCurrent ? today : getLocalDay(month))}
                style={[
                  styles.month,
                  isCurrent && { borderWidth: 1, borderColor: accent },
                  isSelected && { backgroundColor: accent },
                ]}
              >
                <Text variant="row" tone={isSelected ? 'onAccent' : unselectedTone}>
                  {format(month, 'MMM')}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', padding: spacing.xs },
  month: {
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
