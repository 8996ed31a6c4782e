import type { ClaimRequest, Member } from '@varsity99/core';
import type { ComponentProps, ReactElement } from 'react';

import { MemberAvatar } from '../components/base/MemberAvatar';
import { ListRow } from '../components/layout/ListRow';
import { formatPlayerDetails } from '../translations/formats';

interface PlayerDetailsItemProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> {
  player: Member | ClaimRequest;
  avatarSize?: number;
}

/** A player's avatar and name. `subtitle` defaults to their jersey number and graduation year. */
export function PlayerDetailsItem({
  player,
  avatarSize,
  subtitle = formatPlayerDetails(player),
  ...rowProps
}: PlayerDetailsItemProps): ReactElement {
  const { displayName } = player;
  const avatarId = 'membershipId' in player ? player.membershipId : player.userId;
  return (
    <ListRow
      title={displayName}
      subtitle={subtitle}
      leading={<MemberAvatar member={{ membershipId: avatarId, displayName }} size={avatarSize} />}
      {...rowProps}
    />
  );
}
