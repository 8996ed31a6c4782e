import { isStaffRole, listMembershipIds } from '@varsity99/core';
import type { ReactElement } from 'react';

import { colors } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import type { RosterFilter } from '../../stores/roster/useRosterFilter';
import type { RosterMode } from '../../stores/roster/useRosterMode';
import { useRosterPermissions } from '../../stores/roster/useRosterPermissions';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { SquareIconButton } from '../base/SquareIconButton';
import { SearchField } from '../forms/SearchField';
import { Fill, Row } from '../layout/Row';

interface RosterSearchBarProps {
  filter: RosterFilter;
  mode: RosterMode;
}

/** The search field, and the buttons that the viewer's role has beside it. */
export function RosterSearchBar({ filter, mode }: RosterSearchBarProps): ReactElement {
  const navigation = useRootNavigation();
  const { viewer } = useCurrentTeam();
  const { canAward, canAddPlayers } = useRosterPermissions();

  /** A filtered group starts fully selected, so only absent players need deselecting. */
  function startSelection(): void {
    mode.setSelectedIds(filter.group ? listMembershipIds(filter.visiblePlayers) : []);
  }

  return (
    <Row>
      <Fill>
        <SearchField
          label={getText('common.searchPlayers')}
          value={filter.searchText}
          onChange={filter.setSearchText}
        />
      </Fill>
      {canAward && (
        <AppButton
          variant="secondary"
          label={getText(mode.selectedIds ? 'common.cancel' : 'roster.select')}
          onPress={mode.selectedIds ? mode.resetMode : startSelection}
        />
      )}
      {canAddPlayers && (
        <SquareIconButton
          icon="account-plus-outline"
          label={getText('roster.addPlayers')}
          color={colors.onPrimary}
          backgroundColor={colors.primary}
          onPress={() => navigation.navigate('ImportPlayers')}
        />
      )}
      {!isStaffRole(viewer.role) && (
        <AppButton
          variant="secondary"
          label={getText('waysToEarn.title')}
          onPress={() => navigation.navigate('WaysToEarn')}
        />
      )}
    </Row>
  );
}
