import type { Member } from '@varsity99/core';
import type { ReactElement } from 'react';

import { colors } from '../../theme';
import { AppIcon } from '../components/base/AppIcon';
import { IconCircle } from '../components/base/IconCircle';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { ListRow } from '../components/layout/ListRow';
import { Row } from '../components/layout/Row';
import { RowCard } from '../components/layout/RowCard';
import { getText } from '../translations';

const MAX_AVATAR_COUNT = 3;

interface GroupItemProps {
  name: string;
  players: readonly Member[];
  onPress: () => void;
}

export function GroupItem({ name, players, onPress }: GroupItemProps): ReactElement {
  const countText = getText('common.playerCount', { count: players.length });
  return (
    <RowCard>
      <ListRow
        title={name}
        subtitle={countText}
        accessibilityLabel={`${name}, ${countText}`}
        leading={<IconCircle icon="account-multiple" />}
        trailing={
          <Row gap={2}>
            {players.slice(0, MAX_AVATAR_COUNT).map((player) => (
              <MemberAvatar key={player.membershipId} member={player} size={26} />
            ))}
            <AppIcon name="chevron-right" color={colors.mutedText} />
          </Row>
        }
        onPress={onPress}
      />
    </RowCard>
  );
}
