import type { CalendarContent } from '../../lib/calendar/calendarItems';
import type { DayRange, EpochDay } from '../../lib/calendar/epochDays';

export interface CalendarViewProps {
  content: CalendarContent;
  /** The day that the view opens on. The screen remounts the view to move it. */
  initialDay: EpochDay;
  onVisibleDaysChange: (days: DayRange) => void;
  onPressDay: (day: EpochDay) => void;
}
