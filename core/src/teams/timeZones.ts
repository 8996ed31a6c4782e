import { normalizeName } from '../text';

export const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
] as const;

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function normalizeZoneText(text: string): string {
  return normalizeName(text.replace(/[_/]/g, ' '));
}

/** Keeps the zones whose identifier or label contains every word of `searchText`. */
export function searchTimeZones(
  timeZones: readonly string[],
  searchText: string,
  getLabel: (timeZone: string) => string,
): string[] {
  const searchWords = normalizeZoneText(searchText).split(' ');
  return timeZones.filter((timeZone) => {
    const zoneText = normalizeZoneText(`${timeZone} ${getLabel(timeZone)}`);
    return searchWords.every((word) => zoneText.includes(word));
  });
}
