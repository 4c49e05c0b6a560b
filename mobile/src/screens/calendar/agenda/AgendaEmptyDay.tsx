import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Skeleton } from '../../../components/Skeleton';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import { useLoadState } from '../../../hooks/useSyncStatus';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { AgendaRowLayout } from './AgendaRowLayout';

/** A day with no items. It is called free only once the first sync has completed. */
export function AgendaEmptyDay({ day }: { day: EpochDay }): ReactNode {
  const loadState = useLoadState();
  const { openNewEvent } = useCalendarActions();

  if (loadState === 'loading') return <Skeleton />;
  if (loadState === 'failed') return null;
  return (
    <Card>
      <AgendaRowLayout
        title="Nothing planned"
        subtitle="Plan something for this day"
        leading={<IconTile icon="add" size={34} />}
        onPress={() => openNewEvent(day)}
      />
    </Card>
  );
}
