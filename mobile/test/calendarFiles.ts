/** Returns an iCalendar file with one VEVENT for each list of property lines. */
export function buildCalendarFile(...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Hillside Primary', ...eventLines, 'END:VCALENDAR'].join(
    '\r\n',
  );
}
