import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';

import { CardSegment } from '../../components/CardSegment';
import { LoadGate } from '../../components/LoadGate';
import { SectionLabel } from '../../components/SectionLabel';
import { SectionedList } from '../../components/SectionedList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';
import { buildBirthdayRows, type BirthdayListRow } from '../../lib/birthdays/birthdayRows';
import { summarizeGiftPlans } from '../../lib/birthdays/giftPlan';
import { BirthdayRow } from './BirthdayRow';
import { FeaturedBirthdayCard } from './FeaturedBirthdayCard';

export function BirthdayList({ emptyState }: { emptyState: ReactNode }): ReactNode {
  const birthdays = useRecords('birthdays');
  const giftIdeas = useRecords('giftIdeas');
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<BirthdayListRow>>(null);
  useScrollToTop(listRef);

  const rows = useMemo(() => buildBirthdayRows(birthdays, today), [birthdays, today]);
  const giftSummaries = useMemo(() => summarizeGiftPlans(giftIdeas), [giftIdeas]);

  function renderRow({ item: row }: { item: BirthdayListRow }): ReactElement {
    if (row.type === 'month') return <SectionLabel title={row.title} />;
    const { birthday } = row;
    const giftSummary = giftSummaries.get(birthday.id);
    if (row.type === 'featured')
      return <FeaturedBirthdayCard birthday={birthday} giftSummary={giftSummary} />;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <BirthdayRow birthday={birthday} giftSummary={giftSummary} />
      </CardSegment>
    );
  }

  return (
    <SectionedList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={<LoadGate>{emptyState}</LoadGate>}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    />
  );
}
