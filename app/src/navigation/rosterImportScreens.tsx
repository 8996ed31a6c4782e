import { isCoachRole, isHeadCoachRole, type Role } from '@varsity99/core';
import type { ReactElement } from 'react';

import { ClaimRequestsScreen } from '../screens/claims/ClaimRequestsScreen';
import { ClaimWaitingScreen } from '../screens/claims/ClaimWaitingScreen';
import { ImportPlayersScreen } from '../screens/rosterImport/ImportPlayersScreen';
import { ScoringSettingsScreen } from '../screens/scoring/ScoringSettingsScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderRosterImportScreens(role: Role | null): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="ClaimWaiting"
        component={ClaimWaitingScreen}
        options={{ title: getText('claimWaiting.title') }}
      />
      {role && isCoachRole(role) && (
        <>
          <RootStack.Screen
            name="ImportPlayers"
            component={ImportPlayersScreen}
            options={{ title: getText('rosterImport.title') }}
          />
          <RootStack.Screen
            name="ClaimRequests"
            component={ClaimRequestsScreen}
            options={{ title: getText('claimRequests.title') }}
          />
        </>
      )}
      {role && isHeadCoachRole(role) && (
        <RootStack.Screen
          name="ScoringSettings"
          component={ScoringSettingsScreen}
          options={{ title: getText('scoringSettings.title') }}
        />
      )}
    </RootStack.Group>
  );
}
