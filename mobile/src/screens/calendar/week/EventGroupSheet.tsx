import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import type { SheetProps } from '../../../components/SheetPanel';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useFormats } from '../../../hooks/useFormats';
import { getItemKey, type EventItem } from '../../../lib/calendar/calendarItems';
import { getLocalDate, type EpochDay } from '../../../lib/calendar/epochDays';
import { AgendaEventRow } from '../agenda/AgendaEventRow';

export interface EventGroupSelection {
  day: EpochDay;
  items: EventItem[];
}

/** Lists the events of one touch target at full size, to open one of them. */
export function EventGroupSheet({
  day,
  items,
  isOpen,
  onClose,
}: EventGroupSelection & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { formatLongDate } = useFormats();
  const { openItem } = useCalendarActions();

  return (
    <Sheet title={formatLongDate(getLocalDate(day))} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <AgendaEventRow
            key={getItemKey(item)}
            item={item}
            day={day}
            onPress={() => {
              onClose();
              openItem(item);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
