import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';

import { CardSegment } from '../../components/CardSegment';
import { LoadGate } from '../../components/LoadGate';
import { SectionLabel } from '../../components/SectionLabel';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';
import {
  buildBirthdayListItems,
  type BirthdayListItem,
} from '../../lib/birthdays/birthdayListItems';
import { summarizeGiftPlans } from '../../lib/birthdays/giftPlan';
import { BirthdayRow } from './BirthdayRow';
import { FeaturedBirthdayCard } from './FeaturedBirthdayCard';

export function BirthdayList({ emptyState }: { emptyState: ReactNode }): ReactNode {
  const birthdays = useRecords('birthdays');
  const giftIdeas = useRecords('giftIdeas');
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<BirthdayListItem>>(null);
  useScrollToTop(listRef);

  const items = useMemo(() => buildBirthdayListItems(birthdays, today), [birthdays, today]);
  const giftSummaries = useMemo(() => summarizeGiftPlans(giftIdeas), [giftIdeas]);

  function renderItem({ item }: { item: BirthdayListItem }): ReactElement {
    if (item.type === 'month') return <SectionLabel title={item.title} />;
    const { birthday } = item;
    const giftSummary = giftSummaries.get(birthday.id);
    if (item.type === 'featured')
      return <FeaturedBirthdayCard birthday={birthday} giftSummary={giftSummary} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <BirthdayRow birthday={birthday} giftSummary={giftSummary} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise a new first birthday is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<LoadGate>{emptyState}</LoadGate>}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    />
  );
}
