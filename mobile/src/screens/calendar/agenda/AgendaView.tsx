import type { ListRenderItemInfo, ViewToken } from '@shopify/flash-list';
import { addYears } from 'date-fns/addYears';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useFeedStore } from '../../../hooks/useFeedStore';
import { useFormats } from '../../../hooks/useFormats';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useLoadState } from '../../../hooks/useSyncStatus';
import { buildAgenda, type AgendaRow } from '../../../lib/calendar/agendaRows';
import { isContentEmpty } from '../../../lib/calendar/calendarItems';
import { getLocalDate, getLocalDay } from '../../../lib/calendar/epochDays';
import { sizes, spacing } from '../../../theme';
import type { CalendarViewProps } from '../calendarViewProps';
import { AgendaListRow } from './AgendaListRow';

const ROWS_PER_PAGE = 30;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

function renderRow({ item, target }: ListRenderItemInfo<AgendaRow>): ReactElement {
  // A sticky header is a second copy of its row.
  return (
    <View aria-hidden={target === 'StickyHeader'}>
      <AgendaListRow row={item} />
    </View>
  );
}

export const AgendaView = memo(function AgendaView({
  content,
  initialDay,
  onVisibleDaysChange,
}: CalendarViewProps): ReactNode {
  const { formatFullDate } = useFormats();
  const refreshControl = useRefreshControl(useFeedStore().refreshAllFeeds);
  const isLoaded = useLoadState() === 'loaded';
  const [minRowCount, setMinRowCount] = useState(ROWS_PER_PAGE);
  const [yearCount, setYearCount] = useState(1);

  const lastDay = getLocalDay(addYears(getLocalDate(initialDay), yearCount)) - 1;
  const { rows, isComplete } = useMemo(
    () => buildAgenda(content, { firstDay: initialDay, lastDay }, minRowCount),
    [content, initialDay, lastDay, minRowCount],
  );
  const headerIndices = rows.flatMap((row, index) => (row.type === 'header' ? index : []));

  function reportVisibleDays({ viewableItems }: { viewableItems: ViewToken<AgendaRow>[] }): void {
    const firstRow = viewableItems.at(0)?.item;
    const lastRow = viewableItems.at(-1)?.item;
    if (firstRow && lastRow) onVisibleDaysChange({ firstDay: firstRow.day, lastDay: lastRow.day });
  }

  const footer = (
    <View style={styles.footer}>
      <Text variant="secondary" isCentred>
        {`That’s everything up to ${formatFullDate(getLocalDate(lastDay))}.`}
      </Text>
      <Button
        label="Show another year"
        variant="text"
        isCompact
        onPress={() => setYearCount(yearCount + 1)}
      />
    </View>
  );

  return (
    <VirtualList
      testID="agenda-rows"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'item' ? row.item.recordType : row.type)}
      renderItem={renderRow}
      stickyHeaderIndices={headerIndices}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleDays}
      onEndReached={() => setMinRowCount(rows.length + ROWS_PER_PAGE)}
      onEndReachedThreshold={1}
      ListFooterComponent={isLoaded && isComplete && !isContentEmpty(content) ? footer : null}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // The last row scrolls clear of the Today pill.
  content: { paddingBottom: sizes.touchTarget + spacing.xxl },
  footer: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
