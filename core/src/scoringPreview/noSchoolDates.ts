import { getNextSchoolDay, isWeekday, listDates, type DateInterval } from '../scoring/calendar';

const NO_DATES: ReadonlySet<string> = new Set();

/** Adds the weekdays of `interval`. The result is distinct and ascending. */
export function addNoSchoolDates(
  noSchoolDates: readonly string[],
  interval: DateInterval,
): string[] {
  return [...new Set([...noSchoolDates, ...listDates(interval).filter(isWeekday)])].sort();
}

export function removeNoSchoolDates(
  noSchoolDates: readonly string[],
  { startDate, endDate }: DateInterval,
): string[] {
  return noSchoolDates.filter((date) => date < startDate || date > endDate);
}

/** Merges ascending `noSchoolDates` into intervals. A weekend does not end one. */
export function listNoSchoolIntervals(noSchoolDates: readonly string[]): DateInterval[] {
  const intervals: DateInterval[] = [];
  for (const date of noSchoolDates) {
    const interval = intervals.at(-1);
    if (interval && date <= getNextSchoolDay(interval.endDate, NO_DATES)) interval.endDate = date;
    else intervals.push({ startDate: date, endDate: date });
  }
  return intervals;
}
