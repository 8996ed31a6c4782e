import { findMember, type FeedPost } from '@varsity99/core';
import type { ReactElement } from 'react';

import { categoryTints, tints } from '../../theme';
import { AppText } from '../components/base/AppText';
import { CategoryChip } from '../components/base/CategoryChip';
import { IconCircle } from '../components/base/IconCircle';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { TintedChip } from '../components/base/TintedChip';
import { Card } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { Row } from '../components/layout/Row';
import { useNow } from '../stores/deviceStore';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import { formatElapsedTime } from '../translations/formats';

export function FeedPostItem({ post }: { post: FeedPost }): ReactElement {
  const { team } = useCurrentTeam();
  const elapsedTime = formatElapsedTime(post.createdAt, useNow());
  const players = post.playerMembershipIds.flatMap((id) => findMember(team, id) ?? []);
  const player = players.length === 1 ? players[0] : undefined;
  const title = player?.displayName ?? getText('common.playerCount', { count: players.length });
  const leading = player ? <MemberAvatar member={player} /> : <IconCircle icon="account-group" />;

  if (post.postType === 'badge') {
    return (
      <Card>
        <ListRow title={title} subtitle={elapsedTime} leading={leading} />
        <AppText variant="bodyBold">
          {getText('feed.badgeUnlocked', { badge: getText(`badgeNames.${post.badgeCode}`) })}
        </AppText>
      </Card>
    );
  }

  const giver = findMember(team, post.giverMembershipId);
  const giverText = giver
    ? `${giver.displayName} · ${getText(`roles.${giver.role}`)}`
    : getText('common.formerStaff');
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={`${giverText} · ${elapsedTime}`}
        leading={leading}
        trailing={
          <AppText variant="title" color={categoryTints[post.category].text}>
            +{post.points}
          </AppText>
        }
      />
      {post.note !== null && <AppText>{post.note}</AppText>}
      <Row isWrapping>
        <CategoryChip category={post.category} />
        {!post.isPublic && (
          <TintedChip icon="lock" label={getText('feed.private')} tint={tints.neutral} />
        )}
      </Row>
    </Card>
  );
}
