import { computeOvrByDate, computePlayerStats, listQualifiedBadges } from '@varsity99/core';

import { createScoredAward, parseInstant, SCORING_SETTINGS } from './scoringFixtures';

export function createMemberEntry(displayName, overrides = {}) {
  return {
    displayName,
    jerseyNumber: null,
    gradYear: null,
    role: 'player',
    status: 'active',
    removalReason: null,
    ...overrides,
  };
}

/** Returns the scope of a whole-team report on Friday 2026-10-09. */
export function createReportScope(playersById, teamOverrides = {}) {
  return {
    team: {
      ...SCORING_SETTINGS,
      name: 'Eagles Football',
      sport: 'Football',
      tier: 'full',
      primaryColor: '#0B3D91',
      secondaryColor: '#F2A900',
      membersById: { coach: createMemberEntry('Coach Rivera', { role: 'head' }), ...playersById },
      ...teamOverrides,
    },
    season: {
      name: 'Fall 2026',
      startDate: '2026-08-10',
      endDate: null,
      endedAt: null,
      rosterMembershipIds: null,
    },
    membershipId: null,
    now: parseInstant('2026-10-09'),
  };
}

export function createReportAward(playerMembershipId, overrides = {}) {
  return createScoredAward('2026-10-08', 5, {
    playerMembershipId,
    giverMembershipId: 'coach',
    note: null,
    isPublic: true,
    revokedAt: null,
    ...overrides,
  });
}

/** Computes the stats and snapshots that the server would store for `awards`. */
export function deriveSeasonRecords({ team, now }, awards) {
  const records = { awards, seasonStats: [], snapshots: [] };
  for (const membershipId of new Set(awards.map((award) => award.playerMembershipId))) {
    const playerAwards = awards.filter(
      (award) => award.playerMembershipId === membershipId && award.revokedAt === null,
    );
    const stats = computePlayerStats({ ...team, awards: playerAwards, now });
    records.seasonStats.push({ ...stats, membershipId, badgeCodes: listQualifiedBadges(stats) });
    for (const [date, ovr] of Object.entries(computeOvrByDate(playerAwards, team))) {
      records.snapshots.push({ membershipId, date, ovr });
    }
  }
  return records;
}
