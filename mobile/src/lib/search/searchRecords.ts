import { normalizeText } from '../text/normalizeText';
import type { SearchIndex, SearchResult } from './searchIndex';

/** Returns the normalised words of `query`. */
export function getSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** Returns the results that contain all `terms`. Those that have them all in the title come first. */
export function searchRecords(index: SearchIndex, terms: readonly string[]): SearchResult[] {
  if (terms.length === 0) return [];

  const titleMatches: SearchResult[] = [];
  const detailMatches: SearchResult[] = [];
  for (const { result, titleKey, detailKey } of index) {
    if (terms.every((term) => titleKey.includes(term))) {
      titleMatches.push(result);
    } else if (
      detailKey &&
      terms.every((term) => titleKey.includes(term) || detailKey.includes(term))
    ) {
      detailMatches.push(result);
    }
  }
  return titleMatches.concat(detailMatches);
}
