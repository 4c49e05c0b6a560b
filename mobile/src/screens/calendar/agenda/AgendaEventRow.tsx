import type { ReactNode } from 'react';

import { AvatarStack } from '../../../components/AvatarStack';
import type { IconName } from '../../../components/Icon';
import { useMembers } from '../../../hooks/useFamily';
import { useFormats } from '../../../hooks/useFormats';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsPending, useRecord } from '../../../hooks/useRecords';
import type { EventItem } from '../../../lib/calendar/calendarItems';
import { describeTimesOnDay, getEventDetails } from '../../../lib/calendar/describeItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import { isFeedEvent } from '../../../lib/ics/feedEvent';
import { joinDetails } from '../../../lib/text/joinDetails';
import { joinLabelParts } from '../../../lib/text/joinLabelParts';
import { AgendaRowLayout } from './AgendaRowLayout';
import { AgendaSubtitle } from './AgendaSubtitle';
import { AgendaTimes } from './AgendaTimes';

interface Props {
  item: EventItem;
  day: EpochDay;
  onPress: () => void;
}

const AUDIENCES = {
  personal: { icon: 'lock-closed', label: 'Only you' },
  shared: { icon: 'people', label: 'Shared' },
  formerMember: { icon: 'people', label: 'Former member' },
} as const;

function useAudience({ record: event, colour }: EventItem): { icon: IconName; label: string } {
  const feed = useRecord('calendarFeeds', isFeedEvent(event) ? event.feedId : undefined);
  if (feed) return { icon: 'link', label: feed.name };
  return AUDIENCES[colour ? event.visibility : 'formerMember'];
}

export function AgendaEventRow({ item, day, onPress }: Props): ReactNode {
  const event = item.record;
  const formats = useFormats();
  const members = useMembers();
  const audience = useAudience(item);
  const isPending = useIsPending('events', event.id);
  const maxAvatarCount = useIsNarrowScreen() ? 2 : 3;

  const isFamilyEvent = event.visibility === 'shared' && !isFeedEvent(event);
  const memberIds = isFamilyEvent ? [...new Set([event.ownerId, ...event.participantIds])] : [];
  const eventMembers = memberIds.flatMap((id) => members.filter((member) => member.id === id));
  const details = getEventDetails(item, day);
  const label = joinLabelParts([
    event.title,
    describeTimesOnDay(item, day, formats),
    ...details,
    audience.label,
    ...eventMembers.map((member) => member.displayName),
    isPending && 'pending',
  ]);

  return (
    <AgendaRowLayout
      aria-label={label}
      onPress={onPress}
      leading={<AgendaTimes item={item} day={day} />}
      title={event.title}
      subtitle={
        <AgendaSubtitle
          icons={event.repeat === 'none' ? [audience.icon] : [audience.icon, 'repeat']}
          text={joinDetails(details) || audience.label}
          recordType="events"
          id={event.id}
        />
      }
      trailing={
        eventMembers.length > 0 && <AvatarStack members={eventMembers} maxCount={maxAvatarCount} />
      }
    />
  );
}
