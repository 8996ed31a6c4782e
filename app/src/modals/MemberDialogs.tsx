import { isStaffRole, STAFF_ROLES, type Member, type StaffRole } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequestDialog } from './RequestDialog';
import { CheckboxRow } from '../components/forms/CheckboxRow';
import { RadioRow } from '../components/forms/RadioRow';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { membershipId, displayName: name } = member;
  const { team } = useCurrentTeam();
  const removeMember = useCallable('removeMember');
  const [shouldRevokeAwards, setShouldRevokeAwards] = useState(false);
  const isStaff = isStaffRole(member.role);
  return (
    <RequestDialog
      title={getText('members.removeTitle', { name })}
      message={getText(isStaff ? 'members.removeStaffMessage' : 'members.removePlayerMessage')}
      confirmLabel={getText('common.remove')}
      isDestructive
      sendRequest={() => removeMember({ teamId: team.id, membershipId, shouldRevokeAwards })}
      successMessage={getText('members.removed', { name })}
      onClose={onClose}
    >
      {isStaff && team.activeSeasonId !== null && (
        <CheckboxRow
          label={getText('members.revokeOption')}
          helperText={getText('members.revokeHelper')}
          isChecked={shouldRevokeAwards}
          onChange={setShouldRevokeAwards}
        />
      )}
    </RequestDialog>
  );
}

/** For a staff member who is already removed. A repeated `removeMember` only revokes. */
export function RevokeGiverDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { membershipId, displayName: name } = member;
  const teamId = useCurrentTeam().team.id;
  const removeMember = useCallable('removeMember');
  return (
    <RequestDialog
      title={getText('members.revokeLabel', { name })}
      message={getText('members.revokeMessage', { name })}
      confirmLabel={getText('members.revokeConfirm')}
      isDestructive
      sendRequest={() => removeMember({ teamId, membershipId, shouldRevokeAwards: true })}
      successMessage={getText('members.revoked', { name })}
      onClose={onClose}
    />
  );
}

export function RestoreMemberDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { membershipId, displayName: name } = member;
  const teamId = useCurrentTeam().team.id;
  const restoreMember = useCallable('restoreMember');
  return (
    <RequestDialog
      title={getText('members.restoreTitle', { name })}
      message={getText('members.restoreMessage')}
      confirmLabel={getText('members.restoreConfirm')}
      sendRequest={() => restoreMember({ teamId, membershipId })}
      successMessage={getText('members.restored', { name })}
      onClose={onClose}
    />
  );
}

export function DeletePlayerDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { membershipId, displayName: name } = member;
  const teamId = useCurrentTeam().team.id;
  const deleteUnclaimedPlayer = useCallable('deleteUnclaimedPlayer');
  return (
    <RequestDialog
      title={getText('members.deleteTitle', { name })}
      message={getText('members.deleteMessage')}
      confirmLabel={getText('members.deleteConfirm')}
      isDestructive
      sendRequest={() => deleteUnclaimedPlayer({ teamId, membershipId })}
      successMessage={getText('members.deleted', { name })}
      onClose={onClose}
    />
  );
}

export function StaffRoleDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const teamId = useCurrentTeam().team.id;
  const changeRole = useCallable('changeRole');
  const [role, setRole] = useState<StaffRole>(member.role === 'teacher' ? 'teacher' : 'assistant');
  return (
    <RequestDialog
      title={member.displayName}
      message={getText('members.roleMessage')}
      confirmLabel={getText('common.save')}
      isConfirmDisabled={role === member.role}
      sendRequest={() => changeRole({ teamId, membershipId: member.membershipId, role })}
      successMessage={getText('members.roleSaved')}
      onClose={onClose}
    >
      <View role="radiogroup">
        {STAFF_ROLES.map((staffRole) => (
          <RadioRow
            key={staffRole}
            title={getText(`roles.${staffRole}`)}
            subtitle={getText(`members.roleHelpers.${staffRole}`)}
            isSelected={staffRole === role}
            onSelect={() => setRole(staffRole)}
          />
        ))}
      </View>
    </RequestDialog>
  );
}
