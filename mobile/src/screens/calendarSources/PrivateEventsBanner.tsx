import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { ImportedEvent } from '../../lib/ics/importedEvent';
import { formatCount } from '../../lib/text/formatCount';

/** Renders nothing unless some of a feed's `events` are private. */
export function PrivateEventsBanner({ events }: { events: readonly ImportedEvent[] }): ReactNode {
  const privateCount = events.filter(({ isPrivate }) => isPrivate).length;
  if (privateCount === 0) return null;
  return (
    <Banner
      icon="eye"
      tone="warning"
      message={`Kinweek hides the details of ${formatCount(privateCount, 'private event')}. Anyone in your family can still read them at this link.`}
    />
  );
}
