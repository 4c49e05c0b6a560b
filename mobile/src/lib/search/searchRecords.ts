import { normalizeText } from '../text/normalizeText';
import type { SearchIndex, SearchResult } from './searchIndex';

/** Returns the normalised words of `query`. */
export function getSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** Returns the results that contain all `terms`. Those that have them all in the title come first. */
export function searchRecords(index: SearchIndex, terms: readonly string[]): SearchResult[] {
  if (terms.length === 0) return [];

  let matches = index;
  for (const term of terms) {
    matches = matches.filter(
      (entry) => entry.titleKey.includes(term) || entry.detailKey?.includes(term),
    );
  }

  const titleMatches: SearchResult[] = [];
  const detailMatches: SearchResult[] = [];
  for (const { result, titleKey, detailKey } of matches) {
    const isTitleMatch = !detailKey || terms.every((term) => titleKey.includes(term));
    if (isTitleMatch) titleMatches.push(result);
    else detailMatches.push(result);
  }
  return titleMatches.concat(detailMatches);
}
