import type { ClaimRequest, Member } from '@varsity99/core';
import type { ReactElement, ReactNode } from 'react';

import { formatPlayerDetails } from '../../translations/formats';
import { MemberAvatar } from '../base/MemberAvatar';
import { ListRow } from '../layout/ListRow';

interface PlayerSummaryProps {
  player: Member | ClaimRequest;
  trailing?: ReactNode;
}

/** Shows a roster player and a requester alike, so that a coach can compare them. */
export function PlayerSummary({ player, trailing }: PlayerSummaryProps): ReactElement {
  const { displayName } = player;
  const avatarId = 'membershipId' in player ? player.membershipId : player.userId;
  return (
    <ListRow
      title={displayName}
      subtitle={formatPlayerDetails(player)}
      leading={<MemberAvatar member={{ membershipId: avatarId, displayName }} />}
      trailing={trailing}
    />
  );
}
