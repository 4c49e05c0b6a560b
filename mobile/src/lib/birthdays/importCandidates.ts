import type { Birthday } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { getSearchTerms } from '../search/searchRecords';
import { normalizeText } from '../text/normalizeText';
import { sortByText } from '../text/sortByText';
import { MAX_LENGTHS } from '../text/textLimits';
import { truncateText } from '../text/truncateText';
import type { BirthDate } from './birthDate';
import { DEFAULT_BIRTHDAY_OPTIONS } from './birthdayForm';

export type ImportSource = Exclude<Birthday['source'], 'manual'>;

export interface DeviceBirthday extends BirthDate {
  name: string;
  /** The id of the contact or event on this device. */
  sourceRef: string;
  /** Whether the device's calendar marks the event as private. */
  isPrivate?: boolean;
}

export interface ImportCandidate extends DeviceBirthday {
  normalizedName: string;
  /** What the candidate repeats: a birthday of the family, or an earlier candidate. */
  duplicateOf: 'birthday' | 'candidate' | null;
}

/**
 * Two entries are duplicates if they share a key. `sourceRef` is paired with the name or the date,
 * because Android's ids are row numbers that identify different people on different phones.
 */
function listDuplicateKeys({ name, month, day, sourceRef }: Birthday | DeviceBirthday): string[] {
  const nameKey = `name=${normalizeText(name).replaceAll(' ', '')}`;
  const dateKey = `date=${month}-${day}`;
  const sourceKeys = sourceRef
    ? [`ref=${sourceRef} ${nameKey}`, `ref=${sourceRef} ${dateKey}`]
    : [];
  return [`${nameKey} ${dateKey}`, ...sourceKeys];
}

/** Sorts by name and marks duplicates. Of two equal entries, one with a year is the original. */
export function listImportCandidates(
  deviceBirthdays: readonly DeviceBirthday[],
  birthdays: readonly Birthday[],
): ImportCandidate[] {
  const entries = deviceBirthdays
    .map((entry) => ({ ...entry, name: truncateText(entry.name, MAX_LENGTHS.Birthday.name) }))
    .sort((first, second) => Number(first.year === null) - Number(second.year === null));
  const birthdayKeys = new Set(birthdays.flatMap(listDuplicateKeys));
  const candidateKeys = new Set<string>();

  return sortByText(entries, (entry) => entry.name).map((entry) => {
    const keys = listDuplicateKeys(entry);
    let duplicateOf: ImportCandidate['duplicateOf'] = null;
    if (keys.some((key) => birthdayKeys.has(key))) {
      duplicateOf = 'birthday';
    } else if (keys.some((key) => candidateKeys.has(key))) {
      duplicateOf = 'candidate';
    }
    keys.forEach((key) => candidateKeys.add(key));
    return { ...entry, normalizedName: normalizeText(entry.name), duplicateOf };
  });
}

/** A duplicate or a private event is imported only if the user ticks it. */
export function isSelectedByDefault({ duplicateOf, isPrivate }: ImportCandidate): boolean {
  return duplicateOf === null && !isPrivate;
}

/** Keeps the candidates whose name contains every word of `query`. */
export function filterImportCandidates(
  candidates: ImportCandidate[],
  query: string,
): ImportCandidate[] {
  const terms = getSearchTerms(query);
  return candidates.filter(({ normalizedName }) =>
    terms.every((term) => normalizedName.includes(term)),
  );
}

export function planBirthdayImport(
  candidates: readonly ImportCandidate[],
  options: { source: ImportSource; shared: boolean },
  createId: () => string,
): RecordEdit[] {
  return candidates.map(({ name, month, day, year, sourceRef }) => ({
    action: 'create',
    recordType: 'birthdays',
    id: createId(),
    fields: { ...DEFAULT_BIRTHDAY_OPTIONS, ...options, name, month, day, year, sourceRef },
  }));
}
