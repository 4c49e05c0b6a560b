import type { ReactNode } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { useIsPending } from '../../hooks/useRecords';
import type { CalendarItem } from '../../lib/calendar/calendarItems';
import { isFeedEvent } from '../../lib/ics/feedEvent';

interface Props {
  item: CalendarItem;
  colour: string;
}

function getIconName(item: CalendarItem): IconName | undefined {
  if (item.recordType === 'birthdays') return 'gift';
  if (item.recordType === 'tasks') return 'ellipse-outline';
  if (isFeedEvent(item.record)) return 'link';
  return item.record.visibility === 'shared' ? 'people' : undefined;
}

/** The small icon of a chip, bar or block. It is a cloud while the record has an unsent edit. */
export function ItemIcon({ item, colour }: Props): ReactNode {
  const isPending = useIsPending(item.recordType, item.record.id);
  const name = isPending ? 'cloud-upload' : getIconName(item);
  return name && <Icon name={name} size={10} colour={colour} />;
}
