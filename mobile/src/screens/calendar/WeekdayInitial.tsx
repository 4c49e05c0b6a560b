import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { getLocalDate, type EpochDay } from '../../lib/calendar/epochDays';

export function WeekdayInitial({ day, width }: { day: EpochDay; width: number }): ReactNode {
  return (
    <Text variant="chip" tone="secondary" isCentred isInGrid style={{ width }}>
      {format(getLocalDate(day), 'EEEEE')}
    </Text>
  );
}
