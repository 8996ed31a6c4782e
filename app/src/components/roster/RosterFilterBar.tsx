import { isHeadCoachRole, isStaffRole } from '@varsity99/core';
import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import type { RosterFilter } from '../../stores/roster/useRosterFilter';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { ActionChip } from '../base/ActionChip';
import { ChoiceChip } from '../forms/ChoiceChip';
import { ChipScroller } from '../layout/ChipScroller';
import { Fill, Row } from '../layout/Row';

/** The group filter, and the sort order for staff. */
export function RosterFilterBar({ filter }: { filter: RosterFilter }): ReactElement | null {
  const navigation = useRootNavigation();
  const { role } = useCurrentTeam().viewer;
  const { groups, group, sortKey } = filter;
  if (groups.length === 0 && !isStaffRole(role)) return null;

  return (
    <Row>
      <Fill>
        <ChipScroller>
          <ChoiceChip
            label={getText('roster.allPlayers')}
            isSelected={!group}
            onPress={() => filter.setGroupId(null)}
          />
          {groups.map(({ id, name }) => (
            <ChoiceChip
              key={id}
              label={name}
              isSelected={id === group?.id}
              onPress={() => filter.setGroupId(id)}
            />
          ))}
          {isHeadCoachRole(role) && (
            <ActionChip
              icon="pencil-outline"
              label={getText('roster.editGroups')}
              onPress={() => navigation.navigate('Groups')}
            />
          )}
        </ChipScroller>
      </Fill>
      {isStaffRole(role) && (
        <ActionChip
          icon="swap-vertical"
          label={getText(`roster.sortKeys.${sortKey}`)}
          accessibilityLabel={getText(`roster.sortLabels.${sortKey}`)}
          onPress={() => filter.setSortKey(sortKey === 'name' ? 'ovr' : 'name')}
        />
      )}
    </Row>
  );
}
