import { useMemo } from 'react';

import { BIRTHDAYS_FILTER_ID, TASKS_FILTER_ID } from '../lib/calendar/filterContent';
import { toggleValue } from '../lib/records/toggleValue';
import { useMembers } from './useFamily';
import { useRecords } from './useRecords';
import { useFamilyValue } from './useStoredValue';

export interface CalendarFilter {
  hiddenIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  clearFilter: () => void;
}

const NO_IDS: string[] = [];

/** Stores what is switched off, so that a new member or feed starts switched on. */
export function useCalendarFilter(): CalendarFilter {
  const [storedIds, setStoredIds] = useFamilyValue('hiddenCalendarIds', NO_IDS);
  const members = useMembers();
  const feeds = useRecords('calendarFeeds');

  return useMemo(() => {
    // A former member has no switch, so their stored id must not hide their events.
    const switchIds = [...members, ...feeds]
      .map(({ id }) => id)
      .concat(TASKS_FILTER_ID, BIRTHDAYS_FILTER_ID);
    const hiddenIds = storedIds.filter((id) => switchIds.includes(id));
    return {
      hiddenIds: new Set(hiddenIds),
      toggleId: (id) => setStoredIds(toggleValue(hiddenIds, id)),
      clearFilter: () => setStoredIds(NO_IDS),
    };
  }, [storedIds, setStoredIds, members, feeds]);
}
