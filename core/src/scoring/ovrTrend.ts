import { shiftDate } from './calendar';
import type { OvrSnapshot } from '../records/stats';

const AXIS_STEP = 10;

export type DailyOvr = Pick<OvrSnapshot, 'date' | 'ovr'>;

/**
 * Expands one player's `snapshots`, in any order, to one value per date. The series starts at 0 on
 * the day before the first snapshot, and ends on `endDate` or the last snapshot, whichever is later.
 */
export function listDailyOvrs(snapshots: readonly DailyOvr[], endDate: string): DailyOvr[] {
  const ovrByDate = new Map(snapshots.map(({ date, ovr }) => [date, ovr]));
  const dates = [...ovrByDate.keys()].sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];

  const series: DailyOvr[] = [];
  let date = shiftDate(firstDate, -1);
  let ovr = 0;
  while (date <= lastDate || date <= endDate) {
    ovr = ovrByDate.get(date) ?? ovr;
    series.push({ date, ovr });
    date = shiftDate(date, 1);
  }
  return series;
}

/** Returns the smallest positive multiple of `AXIS_STEP` that no OVR in `series` exceeds. */
export function computeOvrAxisMax(series: readonly DailyOvr[]): number {
  return AXIS_STEP * Math.ceil(Math.max(1, ...series.map(({ ovr }) => ovr)) / AXIS_STEP);
}
