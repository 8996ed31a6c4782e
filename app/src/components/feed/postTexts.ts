import {
  compareByName,
  findMember,
  type AwardPost,
  type FeedPost,
  type NamedMember,
  type TeamMembers,
} from '@varsity99/core';

import { getText } from '../../translations';
import { formatElapsedTime } from '../../translations/formats';

/** Lists the players of `post` by name. */
export function listPostPlayers(team: TeamMembers, post: FeedPost): NamedMember[] {
  return post.playerMembershipIds
    .map(
      (membershipId) =>
        findMember(team, membershipId) ?? {
          membershipId,
          displayName: getText('common.formerPlayer'),
        },
    )
    .sort(compareByName);
}

/** Formats as "Coach Rivera · Head coach". */
export function formatGiver(team: TeamMembers, post: AwardPost): string {
  const giver = findMember(team, post.giverMembershipId);
  return giver
    ? `${giver.displayName} · ${getText(`roles.${giver.role}`)}`
    : getText('common.formerStaff');
}

/** Formats as "Coach Rivera · Head coach · 2h ago". A badge post has no giver. */
export function formatPostByline(team: TeamMembers, post: FeedPost, now: number): string {
  const elapsedTime = formatElapsedTime(post.createdAt, now);
  return post.postType === 'award' ? `${formatGiver(team, post)} · ${elapsedTime}` : elapsedTime;
}

/** Formats as "+5 Citizen to Jordan Lee" or "Jordan Lee · Alpha". */
export function formatPostSummary(team: TeamMembers, post: FeedPost): string {
  const players = listPostPlayers(team, post);
  const name = players[0]?.displayName ?? '';
  if (post.postType === 'badge') return `${name} · ${getText(`badgeNames.${post.badgeCode}`)}`;
  return getText('award.summary', {
    count: players.length,
    points: post.points,
    category: getText(`categories.${post.category}`),
    name,
  });
}
