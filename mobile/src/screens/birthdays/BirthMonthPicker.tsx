import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, useAccent, usePalette } from '../../theme';

const CELL_PADDING = 3;
const MONTHS = Array.from({ length: 12 }, (_, monthIndex) => {
  const date = new Date(2000, monthIndex);
  return { month: monthIndex + 1, name: format(date, 'MMMM'), shortName: format(date, 'MMM') };
});
const MONTH_ROWS = [MONTHS.slice(0, 6), MONTHS.slice(6)];

interface Props {
  /** 1 to 12. */
  value: number | null;
  onChange: (month: number) => void;
}

export function BirthMonthPicker({ value, onChange }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();

  return (
    <View role="radiogroup" aria-label="Month">
      <Text aria-hidden variant="control" tone="secondary" style={styles.label}>
        Month
      </Text>
      {MONTH_ROWS.map((months, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {months.map(({ month, name, shortName }) => (
            <Touchable
              key={month}
              role="radio"
              aria-label={name}
              aria-checked={month === value}
              onPress={() => onChange(month)}
              style={styles.target}
            >
              <View
                style={[
                  styles.cell,
                  { backgroundColor: month === value ? accent : palette.control },
                ]}
              >
                <Text variant="control" tone={month === value ? 'onAccent' : 'text'} isInGrid>
                  {shortName}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: CELL_PADDING },
  row: { flexDirection: 'row', marginHorizontal: -CELL_PADDING },
  target: { flex: 1, height: sizes.touchTarget, padding: CELL_PADDING },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge + 2 },
});
