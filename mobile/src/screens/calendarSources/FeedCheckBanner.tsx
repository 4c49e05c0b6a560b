import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useTimeZone } from '../../hooks/useTimeZone';
import { describeCalendarError } from '../../lib/ics/describeProblems';
import { formatCount } from '../../lib/text/formatCount';
import { downloadFeed } from '../../services/downloadFeed';
import { PrivateEventsBanner } from './PrivateEventsBanner';

interface Props {
  url: string;
  onNameFound: (name: string) => void;
}

/** Downloads `url` and says what is there. Saving does not wait for it. */
export function FeedCheckBanner({ url, onNameFound }: Props): ReactNode {
  const timeZone = useTimeZone();
  const {
    data: copy,
    error,
    refetch,
  } = useQuery({
    queryKey: ['feedCheck', url, timeZone],
    queryFn: () => downloadFeed(url, timeZone),
    staleTime: Infinity,
    gcTime: 0,
  });

  const name = copy?.name;
  const reportName = useEffectEvent(onNameFound);
  useEffect(() => {
    if (name) reportName(name);
  }, [name]);

  if (error) {
    return (
      <Banner
        icon="alert-circle"
        tone="warning"
        message={describeCalendarError(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!copy) return <Banner icon="time" message="Checking the link…" />;
  return (
    <>
      <Banner
        icon="checkmark-circle"
        tone="success"
        message={`Found ${formatCount(copy.events.length, 'event')}`}
      />
      <PrivateEventsBanner events={copy.events} />
    </>
  );
}
