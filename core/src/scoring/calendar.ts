/**
 * Team dates, as 'YYYY-MM-DD'. Functions that take a `timeZone` run on the server only: Hermes
 * lacks the Intl features that they need.
 */
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const SCHOOL_DAYS_PER_WEEK = 5;

function formatUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Returns 0 for Monday through 6 for Sunday. */
function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function shiftDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Includes both ends. */
export interface DateInterval {
  startDate: string;
  endDate: string;
}

export function listDates({ startDate, endDate }: DateInterval): string[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

export function getWeekStartDate(date: string): string {
  return shiftDate(date, -getWeekdayIndex(date));
}

export function isWeekday(date: string): boolean {
  return getWeekdayIndex(date) < SCHOOL_DAYS_PER_WEEK;
}

export function isSchoolDay(date: string, noSchoolDates: ReadonlySet<string>): boolean {
  return isWeekday(date) && !noSchoolDates.has(date);
}

export function getNextSchoolDay(date: string, noSchoolDates: ReadonlySet<string>): string {
  let nextDate = shiftDate(date, 1);
  while (!isSchoolDay(nextDate, noSchoolDates)) nextDate = shiftDate(nextDate, 1);
  return nextDate;
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant)) * millisecondsInMinute;
}

export function getTeamDate(instant: number, timeZone: string): string {
  return formatUtcDate(instant + getUtcOffsetMs(instant, timeZone));
}

/**
 * Returns the first instant of `date`. A daylight-saving change can skip or repeat midnight, so it
 * tries the offsets before and after. TZDate's result on such days depends on the system time zone.
 */
export function getDayStart(date: string, timeZone: string): number {
  const utcMidnight = Date.parse(date);
  const candidates = [utcMidnight - millisecondsInDay, utcMidnight + millisecondsInDay].map(
    (instant) => utcMidnight - getUtcOffsetMs(instant, timeZone),
  );
  return Math.min(...candidates.filter((instant) => getTeamDate(instant, timeZone) >= date));
}

/** Returns the first instant after `date`. */
export function getDayEnd(date: string, timeZone: string): number {
  return getDayStart(shiftDate(date, 1), timeZone);
}
