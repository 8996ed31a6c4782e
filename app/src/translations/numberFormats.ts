import { getText } from '.';

const countFormat = new Intl.NumberFormat('en');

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
