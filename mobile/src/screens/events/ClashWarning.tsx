import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { describeClashes } from '../../lib/events/describeClashes';
import type { EventDraft } from '../../lib/events/eventDraft';
import { findClashes } from '../../lib/events/findClashes';

interface Props {
  editedEventId: string | undefined;
  newEventId: string;
}

export function ClashWarning({ editedEventId, newEventId }: Props): ReactNode {
  const events = useRecords('events');
  const members = useMembers();
  const userId = useCurrentUser().id;
  const formats = useFormats();
  const { control } = useFormContext<EventDraft>();
  const [times, visibility, ownerId, participantIds] = useWatch({
    control,
    name: ['times', 'visibility', 'ownerId', 'participantIds'],
  });
  const clashes = useMemo(
    () =>
      findClashes({ times, visibility, ownerId, participantIds }, events, [
        editedEventId,
        newEventId,
      ]),
    [times, visibility, ownerId, participantIds, events, editedEventId, newEventId],
  );

  if (clashes.length === 0) return null;
  const message = describeClashes(clashes, { start: times.start, userId, members, formats });
  return <Banner tone="warning" icon="alert-circle" message={message} />;
}
