import { getTimeZoneCity, US_TIME_ZONES, type PlayerDetails } from '@varsity99/core';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getText } from '.';

const countFormat = new Intl.NumberFormat('en');

/** An instant in epoch milliseconds, or a 'YYYY-MM-DD' date. */
type DateValue = number | string;

function parseDateValue(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Formats as "Oct 8, 2026". */
export function formatLongDate(value: DateValue): string {
  return format(parseDateValue(value), 'MMM d, yyyy');
}

/** Formats as "Oct 8". */
export function formatShortDate(value: DateValue): string {
  return format(parseDateValue(value), 'MMM d');
}

/** Formats the device's local date as 'YYYY-MM-DD'. */
export function formatIsoDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatElapsedTime(instant: number, now: number): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return getText('time.justNow');
  if (minuteCount < minutesInHour) return getText('time.minutesAgo', { count: minuteCount });
  if (minuteCount >= minutesInDay) return formatShortDate(instant);
  return getText('time.hoursAgo', { count: Math.floor(minuteCount / minutesInHour) });
}

/** Formats as "#12 · Class of 2028", omitting null fields. */
export function formatPlayerDetails({
  jerseyNumber,
  gradYear,
}: Omit<PlayerDetails, 'displayName'>): string {
  const parts = [
    jerseyNumber !== null && `#${jerseyNumber}`,
    gradYear !== null && getText('common.classOf', { year: gradYear }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function formatInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return outerInitials.join('').toUpperCase();
}

/** Formats as "20,000". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Formats as "1,250 points". */
export function formatPointCount(count: number): string {
  return getText('insights.pointCount', { count, formattedCount: formatCount(count) });
}

/** Formats a `fraction` of 0.25 as "25%". */
export function formatPercent(fraction: number): `${number}%` {
  return `${Math.round(fraction * 100)}%`;
}

export function formatTimeZone(timeZone: string): string {
  const usTimeZone = US_TIME_ZONES.find((candidate) => candidate === timeZone);
  return usTimeZone ? getText(`timeZonePicker.names.${usTimeZone}`) : getTimeZoneCity(timeZone);
}
