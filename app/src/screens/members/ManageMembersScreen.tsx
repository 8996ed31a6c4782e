import { isStaffRole, listMembers, searchPlayers, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { SquareIconButton } from '../../components/base/SquareIconButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { SearchField } from '../../components/forms/SearchField';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { CardList } from '../../components/layout/CardList';
import { KeyboardSafeView } from '../../components/layout/KeyboardSafeView';
import { Fill, Row } from '../../components/layout/Row';
import { ManagedMemberItem, type MemberAction } from '../../listitems/ManagedMemberItem';
import {
  DeletePlayerDialog,
  RemoveMemberDialog,
  RestoreMemberDialog,
  RevokeGiverDialog,
  StaffRoleDialog,
} from '../../modals/MemberDialogs';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const MEMBER_STATUSES = ['active', 'removed'] as const;

const DIALOG_BY_ACTION = {
  edit: StaffRoleDialog,
  remove: RemoveMemberDialog,
  restore: RestoreMemberDialog,
  revoke: RevokeGiverDialog,
  delete: DeletePlayerDialog,
};

/** Lists the staff or the players, according to its route. */
export function ManageMembersScreen({
  navigation,
  route,
}: ScreenProps<'ManageStaff' | 'ManagePlayers'>): ReactElement {
  const { team } = useCurrentTeam();
  const [status, setStatus] = useState<Member['status']>('active');
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<{ action: MemberAction; member: Member } | null>(null);

  const isStaffList = route.name === 'ManageStaff';
  const members = listMembers(team).filter(({ role }) => isStaffRole(role) === isStaffList);
  const emptyReason = searchText.trim() ? 'search' : status;
  const Dialog = dialog && DIALOG_BY_ACTION[dialog.action];

  function filterByStatus(memberStatus: Member['status']): Member[] {
    return members.filter((member) => member.status === memberStatus);
  }

  function handleAction(action: MemberAction, member: Member): void {
    if (action === 'edit' && !isStaffList)
      navigation.navigate('EditPlayer', { membershipId: member.membershipId });
    else setDialog({ action, member });
  }

  return (
    <KeyboardSafeView>
      <View style={styles.toolbar}>
        <Row>
          <Fill>
            <SearchField
              label={getText(isStaffList ? 'members.searchStaff' : 'common.searchPlayers')}
              value={searchText}
              onChange={setSearchText}
            />
          </Fill>
          <SquareIconButton
            icon="account-plus-outline"
            label={getText(isStaffList ? 'members.inviteStaff' : 'teamSettings.addPlayers')}
            color={colors.onPrimary}
            backgroundColor={colors.primary}
            onPress={() => navigation.navigate(isStaffList ? 'TeamCodes' : 'ImportPlayers')}
          />
        </Row>
        <SegmentedControl
          options={MEMBER_STATUSES}
          value={status}
          getLabel={(option) =>
            getText(`members.statusFilter.${option}`, { count: filterByStatus(option).length })
          }
          onChange={setStatus}
        />
      </View>
      <CardList
        key={status}
        data={searchPlayers(filterByStatus(status), searchText)}
        keyExtractor={(member) => member.membershipId}
        renderItem={({ item: member }) => (
          <ManagedMemberItem member={member} onAction={(action) => handleAction(action, member)} />
        )}
        ListEmptyComponent={
          <EmptyCard
            icon="account-search-outline"
            title={getText(`members.empty.${emptyReason}.title`)}
            message={getText(`members.empty.${emptyReason}.body`)}
          />
        }
      />
      {dialog && Dialog && <Dialog member={dialog.member} onClose={() => setDialog(null)} />}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
});
