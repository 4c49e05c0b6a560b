import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { Icon } from '../../components/Icon';
import { LoadGate } from '../../components/LoadGate';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { SectionedList } from '../../components/SectionedList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSearchSections } from '../../hooks/useSearchSections';
import { buildSearchRows, type SearchRow } from '../../lib/search/buildSearchRows';
import { getSearchTerms } from '../../lib/search/searchRecords';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultRow } from './SearchResultRow';

const NO_TITLES: readonly string[] = [];

interface Props {
  query: string;
  scope: 'birthdays' | undefined;
  onClearQuery: () => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  scope,
  onClearQuery,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const sections = useSearchSections(scope);
  const [expansion, setExpansion] = useState({ query, titles: NO_TITLES });
  const expandedTitles = expansion.query === query ? expansion.titles : NO_TITLES;

  const terms = useMemo(() => getSearchTerms(query), [query]);
  const rows = useMemo(
    () => buildSearchRows(sections, terms, expandedTitles),
    [sections, terms, expandedTitles],
  );

  useEffect(() => listRef.current?.scrollToTop(), [query]);

  function renderRow({ item: row }: { item: SearchRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionLabel title={row.title} detail={row.resultCount} />;
      case 'result':
        return (
          <SearchResultRow
            result={row.result}
            terms={terms}
            isFirst={row.isFirst}
            isLast={row.isLast}
          />
        );
      case 'showAll':
        return (
          <CardSegment isFirst={false} isLast>
            <Row
              title={`Show all ${row.resultCount} ${row.title.toLowerCase()}`}
              tone="accent"
              trailing={<Icon name="chevron-down" size={17} tone="accent" />}
              onPress={() => setExpansion({ query, titles: [...expandedTitles, row.title] })}
            />
          </CardSegment>
        );
    }
  }

  return (
    <SectionedList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentPadding}
      ListEmptyComponent={
        <LoadGate>
          <SearchEmptyState hasQuery={terms.length > 0} scope={scope} onClearQuery={onClearQuery} />
        </LoadGate>
      }
    />
  );
});
