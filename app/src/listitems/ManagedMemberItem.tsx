import { hasAccount, isHeadCoachRole, isStaffRole, type Member } from '@varsity99/core';
import type { ReactElement } from 'react';

import { colors, tints } from '../../theme';
import { AppButton } from '../components/base/AppButton';
import { AppIcon } from '../components/base/AppIcon';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { SquareIconButton } from '../components/base/SquareIconButton';
import { ButtonRow } from '../components/layout/ButtonRow';
import { ListRow } from '../components/layout/ListRow';
import { RowCard } from '../components/layout/RowCard';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import { formatPlayerDetails } from '../translations/formats';

export type MemberAction = 'edit' | 'remove' | 'restore' | 'revoke' | 'delete';

interface ManagedMemberItemProps {
  member: Member;
  onAction: (action: MemberAction) => void;
}

function RemovedMemberActions({ member, onAction }: ManagedMemberItemProps): ReactElement {
  const { team } = useCurrentTeam();
  const name = member.displayName;
  const canRejoin = member.removalReason === 'left';
  return (
    <ButtonRow>
      <AppButton
        variant="secondary"
        icon="restore"
        label={getText('members.restore')}
        accessibilityLabel={getText('members.restoreLabel', { name })}
        onPress={() => onAction('restore')}
      />
      {canRejoin && (
        <AppButton
          variant="destructive"
          label={getText('members.block')}
          accessibilityLabel={getText('members.blockLabel', { name })}
          onPress={() => onAction('remove')}
        />
      )}
      {!canRejoin && isStaffRole(member.role) && team.activeSeasonId !== null && (
        <AppButton
          variant="destructive"
          label={getText('members.revoke')}
          accessibilityLabel={getText('members.revokeLabel', { name })}
          onPress={() => onAction('revoke')}
        />
      )}
      {!hasAccount(team, member) && (
        <AppButton
          variant="destructive"
          label={getText('common.delete')}
          accessibilityLabel={getText('members.deleteLabel', { name })}
          onPress={() => onAction('delete')}
        />
      )}
    </ButtonRow>
  );
}

function formatMemberDetails(member: Member): string {
  const parts = [
    isStaffRole(member.role) ? getText(`roles.${member.role}`) : formatPlayerDetails(member),
    member.removalReason && getText(`members.removalReason.${member.removalReason}`),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ManagedMemberItem({ member, onAction }: ManagedMemberItemProps): ReactElement {
  const name = member.displayName;
  const details = formatMemberDetails(member);
  const rowContent = { title: name, subtitle: details, leading: <MemberAvatar member={member} /> };
  const isEditable = member.status === 'active' && !isHeadCoachRole(member.role);
  return (
    <RowCard>
      {isEditable ? (
        <ListRow
          {...rowContent}
          accessibilityLabel={[getText('members.editLabel', { name }), details]
            .filter(Boolean)
            .join(', ')}
          trailing={<AppIcon name="pencil-outline" color={colors.mutedText} />}
          onPress={() => onAction('edit')}
          action={
            <SquareIconButton
              icon="account-minus-outline"
              label={getText('members.removeLabel', { name })}
              color={colors.danger}
              backgroundColor={tints.error.fill}
              onPress={() => onAction('remove')}
            />
          }
        />
      ) : (
        <ListRow {...rowContent} />
      )}
      {member.status === 'removed' && <RemovedMemberActions member={member} onAction={onAction} />}
    </RowCard>
  );
}
