import { computePlayerStats } from '@varsity99/core';

export const SCORING_SETTINGS = {
  ratingScale: 100,
  timeZone: 'America/Chicago',
  noSchoolDates: [],
};

/** Parses an ISO time. A date alone means midday in America/Chicago. */
export function parseInstant(time) {
  return Date.parse(time.includes('T') ? time : `${time}T18:00Z`);
}

export function createScoredAward(time, points = 1, overrides = {}) {
  return {
    category: 'performance',
    points,
    createdAt: parseInstant(time),
    batchSize: 1,
    ...overrides,
  };
}

export function computeStatsAt(time, awards, settings = {}) {
  return computePlayerStats({ ...SCORING_SETTINGS, ...settings, awards, now: parseInstant(time) });
}
