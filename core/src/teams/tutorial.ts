import { hasCompetitionFeatures } from './permissions';
import type { Role, Tier } from '../records/team';

const CARD_NAMES_BY_ROLE = {
  head: ['invite', 'award', 'ratings', 'leaderboards', 'branding'],
  assistant: ['award', 'ratings', 'feed', 'leaderboards', 'roster'],
  teacher: ['classroom', 'privacy', 'ratings'],
  player: ['ownRating', 'categories', 'feed', 'leaderboards', 'badges'],
} as const;

export type TutorialCardName = (typeof CARD_NAMES_BY_ROLE)[Role][number];

export function listTutorialCards(role: Role, tier: Tier): TutorialCardName[] {
  return CARD_NAMES_BY_ROLE[role].filter(
    (cardName) => cardName !== 'leaderboards' || hasCompetitionFeatures(tier),
  );
}
