import type { Member } from '@varsity99/core';
import { memo, type ReactElement } from 'react';

import { AppButton } from '../components/base/AppButton';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { ListRow } from '../components/layout/ListRow';
import { RowCard } from '../components/layout/RowCard';
import { OvrValue } from '../components/player/OvrValue';
import { getText } from '../translations';
import { formatPlayerDetails } from '../translations/formats';

/** Only primitives and stable callbacks, so that an award renders no other row. */
interface RosterItemProps extends Pick<
  Member,
  'membershipId' | 'displayName' | 'jerseyNumber' | 'gradYear'
> {
  ovr: number;
  /** Null on the Awards tier. */
  streak: number | null;
  onOpen: (membershipId: string) => void;
  onAward: ((membershipId: string) => void) | null;
}

export const RosterItem = memo(function RosterItem({
  ovr,
  streak,
  onOpen,
  onAward,
  ...player
}: RosterItemProps): ReactElement {
  const { membershipId, displayName: name } = player;
  const streakText = streak !== null && getText('roster.streak', { count: streak });
  return (
    <RowCard>
      <ListRow
        title={name}
        subtitle={[formatPlayerDetails(player), streakText].filter(Boolean).join(' · ')}
        accessibilityLabel={[getText('roster.rowLabel', { name, ovr }), streakText]
          .filter(Boolean)
          .join(', ')}
        leading={<MemberAvatar member={player} />}
        trailing={<OvrValue ovr={ovr} />}
        onPress={() => onOpen(membershipId)}
        action={
          onAward && (
            <AppButton
              variant="secondary"
              label={getText('roster.award')}
              accessibilityLabel={getText('roster.awardPlayer', { name })}
              onPress={() => onAward(membershipId)}
            />
          )
        }
      />
    </RowCard>
  );
});
