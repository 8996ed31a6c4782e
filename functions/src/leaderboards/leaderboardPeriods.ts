import {
  getDayStart,
  getWeekStartDate,
  shiftDate,
  sumPoints,
  type LeaderboardScore,
  type ScoredAward,
  type StoredLeaderboard,
} from '@varsity99/core';

export type LeaderboardPeriod = Omit<StoredLeaderboard, 'scoresByMembershipId'>;

const DAY_COUNT_BY_TYPE = { daily: 1, weekly: 7 } as const;

function createPeriod(
  leaderboardType: LeaderboardPeriod['leaderboardType'],
  startDate: string,
  timeZone: string,
): LeaderboardPeriod {
  const dayCount = DAY_COUNT_BY_TYPE[leaderboardType];
  return {
    id: `${leaderboardType}_${startDate}`,
    leaderboardType,
    startDate,
    startsAt: getDayStart(startDate, timeZone),
    endsAt: getDayStart(shiftDate(startDate, dayCount), timeZone),
    expiresAt: getDayStart(shiftDate(startDate, 2 * dayCount), timeZone),
  };
}

/** Lists the day and the week that contain `date`. */
export function listPeriodsOfDate(date: string, timeZone: string): LeaderboardPeriod[] {
  return [
    createPeriod('daily', date, timeZone),
    createPeriod('weekly', getWeekStartDate(date), timeZone),
  ];
}

/** Returns undefined when none of one player's `awards` falls in the period. */
export function computePeriodScore(
  awards: readonly ScoredAward[],
  { startsAt, endsAt }: LeaderboardPeriod,
): LeaderboardScore | undefined {
  const periodAwards = awards.filter(
    ({ createdAt }) => createdAt >= startsAt && createdAt < endsAt,
  );
  if (periodAwards.length === 0) return undefined;
  return {
    value: sumPoints(periodAwards),
    reachedAt: Math.max(...periodAwards.map((award) => award.createdAt)),
  };
}
