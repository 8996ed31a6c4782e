import { listDates, shiftDate } from './calendar';
import type { PlayerStats } from '../records/stats';

/**
 * Encodes ascending `awardDates` as one character per date from the first to the last: 1 with an
 * award and 0 without. Every member downloads all stats, and a list of dates is ten times larger.
 */
export function encodeAwardDates(awardDates: readonly string[]): string {
  const [startDate] = awardDates;
  const endDate = awardDates.at(-1);
  if (!startDate || !endDate) return '';
  const awardDateSet = new Set(awardDates);
  return listDates({ startDate, endDate })
    .map((date) => (awardDateSet.has(date) ? '1' : '0'))
    .join('');
}

/** Lists the team dates that have an award, ascending. It needs no time zone. */
export function listAwardDates({ awardDateBitmap, lastAwardDate }: PlayerStats): string[] {
  if (lastAwardDate === null) return [];
  const startDate = shiftDate(lastAwardDate, 1 - awardDateBitmap.length);
  return listDates({ startDate, endDate: lastAwardDate }).filter(
    (_, index) => awardDateBitmap[index] === '1',
  );
}
