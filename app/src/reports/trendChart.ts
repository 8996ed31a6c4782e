import {
  computeOvrAxisMax,
  listDailyOvrs,
  renderHtml,
  type Handout,
  type HandoutPlayer,
  type Html,
} from '@varsity99/core';

import { getAccentColor } from './handoutParts';
import { colors } from '../../theme';
import { getText } from '../translations';
import { formatIsoDate, formatShortDate } from '../translations/formats';

/** The chart shares its row with the badges, if the player has any. */
const WIDTH_WITH_BADGES = 436;
const FULL_WIDTH = 702;
const HEIGHT = 160;
const PLOT = { left: 28, top: 8, bottom: 140, rightMargin: 6 };

/** Renders nothing for a player whose OVR never changed. */
export function renderTrendChart(
  { team, season, now }: Handout,
  { snapshots, stats }: HandoutPlayer,
): Html | false {
  const series = listDailyOvrs(snapshots, season.endDate ?? formatIsoDate(now));
  const [firstDay] = series;
  const lastDay = series.at(-1);
  if (!firstDay || !lastDay) return false;

  const width = stats.badgeCodes.length > 0 ? WIDTH_WITH_BADGES : FULL_WIDTH;
  const right = width - PLOT.rightMargin;
  const dayWidth = (right - PLOT.left) / (series.length - 1);
  const axisMax = computeOvrAxisMax(series);
  const color = getAccentColor(team);

  function getY(ovr: number): number {
    return PLOT.bottom - ((PLOT.bottom - PLOT.top) * ovr) / axisMax;
  }
  const coordinates = series.map(
    ({ ovr }, index) => `${(PLOT.left + index * dayWidth).toFixed(1)} ${getY(ovr).toFixed(1)}`,
  );
  const linePath = `M${coordinates.join('L')}`;
  const gridLines = [0, axisMax / 2, axisMax].map(
    (ovr) => renderHtml`
      <path d="M${PLOT.left} ${getY(ovr)}H${right}" stroke="${colors.border}"/>
      <text x="${PLOT.left}" y="${getY(ovr)}" dx="-6" dy="4" text-anchor="end">${ovr}</text>`,
  );

  return renderHtml`
    <div class="panel trend">
      <h2>${getText('handout.trend')}</h2>
      <svg width="${width}" height="${HEIGHT}">
        ${gridLines}
        <path d="${linePath}V${PLOT.bottom}z" fill="${color}" fill-opacity="0.12"/>
        <path d="${linePath}" fill="none" stroke="${color}" stroke-width="2.5"/>
        <circle cx="${right}" cy="${getY(lastDay.ovr)}" r="4.5" fill="${color}"/>
        <text x="${PLOT.left}" y="${HEIGHT}" dy="-3">${formatShortDate(firstDay.date)}</text>
        <text x="${right}" y="${HEIGHT}" dy="-3" text-anchor="end">
          ${formatShortDate(lastDay.date)}
        </text>
      </svg>
    </div>`;
}
