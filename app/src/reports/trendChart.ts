import {
  compareText,
  MAX_RATING,
  renderHtml,
  shiftDate,
  type Handout,
  type HandoutPlayer,
  type Html,
} from '@varsity99/core';

import { colors } from '../../theme';
import { formatIsoDate, formatShortDate } from '../translations/formats';
import { getAccentColor } from './handoutParts';

const WIDTH_BY_LAYOUT = { narrow: 436, wide: 702 };
const HEIGHT = 160;
const PLOT = { left: 24, top: 8, bottom: 140, rightMargin: 6 };

export function renderTrendChart(
  { team, season, now }: Handout,
  { snapshots, stats }: HandoutPlayer,
  layout: keyof typeof WIDTH_BY_LAYOUT,
): Html {
  const width = WIDTH_BY_LAYOUT[layout];
  const right = width - PLOT.rightMargin;
  const points = [
    ...snapshots,
    { date: season.endDate ?? formatIsoDate(now), ovr: stats.ovr },
  ].sort((left, other) => compareText(left.date, other.date));
  const firstDate = points[0]?.date ?? season.startDate;
  const startDate = season.startDate < firstDate ? season.startDate : shiftDate(firstDate, -1);
  const endDate = points.at(-1)?.date ?? firstDate;
  const maxOvr = Math.min(MAX_RATING, (Math.floor(stats.ovr / 10) + 1) * 10);
  const getX = (date: string): number =>
    PLOT.left +
    ((right - PLOT.left) * (Date.parse(date) - Date.parse(startDate))) /
      (Date.parse(endDate) - Date.parse(startDate));
  const getY = (ovr: number): number => PLOT.bottom - ((PLOT.bottom - PLOT.top) * ovr) / maxOvr;
  const line =
    `M${PLOT.left} ${PLOT.bottom}` +
    points.map(({ date, ovr }) => `L${getX(date).toFixed(1)} ${getY(ovr).toFixed(1)}`).join('');
  const color = getAccentColor(team);
  const gridLines = [0, Math.round(maxOvr / 2), maxOvr].map(
    (ovr) => renderHtml`
      <path d="M${PLOT.left} ${getY(ovr)}H${right}" stroke="${colors.border}"/>
      <text x="${PLOT.left - 6}" y="${getY(ovr) + 4}" text-anchor="end">${ovr}</text>`,
  );
  return renderHtml`
    <svg width="${width}" height="${HEIGHT}">
      ${gridLines}
      <path d="${line}V${PLOT.bottom}z" fill="${color}" fill-opacity="0.12"/>
      <path d="${line}" fill="none" stroke="${color}" stroke-width="2.5" stroke-linejoin="round"/>
      <circle cx="${right}" cy="${getY(stats.ovr)}" r="4.5" fill="${color}"/>
      <text x="${PLOT.left}" y="${HEIGHT - 3}">${formatShortDate(startDate)}</text>
      <text x="${right}" y="${HEIGHT - 3}" text-anchor="end">${formatShortDate(endDate)}</text>
    </svg>`;
}
