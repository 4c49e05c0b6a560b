import type { SearchIndex, SearchResult } from './searchIndex';
import { searchRecords } from './searchRecords';

export interface SearchSection {
  title: string;
  index: SearchIndex;
}

export type SearchRow = { key: string } & (
  | { type: 'heading'; title: string; resultCount: number }
  | { type: 'result'; result: SearchResult; isFirst: boolean; isLast: boolean }
  | { type: 'showAll'; title: string; resultCount: number }
);

const COLLAPSED_RESULT_COUNT = 4;

/**
 * Returns the rows for the `sections` that match `terms`. A long section shows only its first
 * results and a "show all" row, unless its title is in `expandedTitles`.
 */
export function buildSearchRows(
  sections: readonly SearchSection[],
  terms: readonly string[],
  expandedTitles: readonly string[],
): SearchRow[] {
  return sections.flatMap(({ title, index }): SearchRow[] => {
    const results = searchRecords(index, terms);
    const resultCount = results.length;
    if (resultCount === 0) return [];

    // A "show all" row that hides one result would save no space.
    const isCollapsed = resultCount > COLLAPSED_RESULT_COUNT + 1 && !expandedTitles.includes(title);
    const visibleResults = isCollapsed ? results.slice(0, COLLAPSED_RESULT_COUNT) : results;
    const rows: SearchRow[] = [
      { type: 'heading', key: title, title, resultCount },
      ...visibleResults.map((result, resultIndex) => ({
        type: 'result' as const,
        key: result.record.id,
        result,
        isFirst: resultIndex === 0,
        isLast: resultIndex === resultCount - 1,
      })),
    ];
    if (isCollapsed) rows.push({ type: 'showAll', key: `${title}:showAll`, title, resultCount });
    return rows;
  });
}
