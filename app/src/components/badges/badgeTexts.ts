import { BADGE_RULES, hasCompetitionFeatures, type BadgeCode, type Tier } from '@varsity99/core';

import { getText } from '../../translations';

/** The Awards tier hides streak counts, including a streak badge's threshold and progress. */
export function isBadgeMetricVisible(badgeCode: BadgeCode, tier: Tier): boolean {
  return BADGE_RULES[badgeCode].metric !== 'streak' || hasCompetitionFeatures(tier);
}

export function formatBadgeRule(badgeCode: BadgeCode, tier: Tier): string {
  const { metric, threshold } = BADGE_RULES[badgeCode];
  return isBadgeMetricVisible(badgeCode, tier)
    ? getText(`badges.rules.${metric}`, { threshold })
    : getText(`badges.descriptions.${badgeCode}`);
}
