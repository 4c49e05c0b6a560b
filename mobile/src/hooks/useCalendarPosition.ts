import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { getSelectedDay } from '../lib/calendar/calendarPosition';
import type { CalendarViewName } from '../lib/calendar/calendarPosition';
import { getLocalDay, isDayInRange } from '../lib/calendar/epochDays';
import type { DayRange, EpochDay } from '../lib/calendar/epochDays';
import { useFormats } from './useFormats';
import { useDeviceValue } from './useStoredValue';
import { useTimeZone } from './useTimeZone';
import { useToday } from './useToday';

export interface CalendarPosition {
  view: CalendarViewName;
  /** Changes whenever the view must open again on `initialDay`. */
  viewKey: string;
  initialDay: EpochDay;
  /** Follows the scroll position. */
  selectedDay: EpochDay;
  today: EpochDay;
  isTodayVisible: boolean;
  /** The view in which a day was tapped to open the agenda. */
  previousView: CalendarViewName | undefined;
  showDay: (day: EpochDay) => void;
  showView: (view: CalendarViewName) => void;
  showAgenda: (day: EpochDay) => void;
  setVisibleDays: (days: DayRange) => void;
}

interface Target {
  /** Undefined for today, so that the view moves on at midnight. */
  day?: EpochDay;
  previousView?: CalendarViewName;
  sequenceNumber: number;
}

export function useCalendarPosition(): CalendarPosition {
  const todayDate = useToday();
  const today = useMemo(() => getLocalDay(todayDate), [todayDate]);
  const timeZone = useTimeZone();
  const { weekStartsOn } = useFormats();
  const [view, setView] = useDeviceValue<CalendarViewName>('calendarView', 'month');
  const [target, setTarget] = useState<Target>({ sequenceNumber: 0 });
  const [viewport, setViewport] = useState<{ viewKey: string; days: DayRange }>();

  const initialDay = target.day ?? today;
  const viewKey = `${view} ${initialDay} ${target.sequenceNumber} ${timeZone} ${weekStartsOn}`;
  const visibleDays = viewport?.viewKey === viewKey ? viewport.days : undefined;
  const selectedDay = visibleDays
    ? getSelectedDay(view, visibleDays, [initialDay, today])
    : initialDay;

  const showDay = useCallback(
    (day: EpochDay, previousView?: CalendarViewName) =>
      setTarget(({ sequenceNumber }) => ({
        day: day === today ? undefined : day,
        previousView,
        sequenceNumber: sequenceNumber + 1,
      })),
    [today],
  );
  const showAgenda = useCallback(
    (day: EpochDay) => {
      showDay(day, view);
      setView('agenda');
    },
    [showDay, setView, view],
  );
  const setVisibleDays = useCallback(
    (days: DayRange) => setViewport((previous) => replaceEqualDeep(previous, { viewKey, days })),
    [viewKey],
  );

  const showView = useCallback(
    (nextView: CalendarViewName) => {
      showDay(selectedDay);
      setView(nextView);
    },
    [showDay, selectedDay, setView],
  );

  return {
    view,
    viewKey,
    initialDay,
    selectedDay,
    today,
    isTodayVisible: visibleDays ? isDayInRange(today, visibleDays) : true,
    previousView: target.previousView,
    showDay,
    showView,
    showAgenda,
    setVisibleDays,
  };
}
