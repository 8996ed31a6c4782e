import type { ReactElement } from 'react';

import { ClaimRequestsScreen } from '../screens/claims/ClaimRequestsScreen';
import { EditPlayerScreen } from '../screens/members/EditPlayerScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ImportPlayersScreen } from '../screens/rosterImport/ImportPlayersScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderCoachScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="EditPlayer"
        component={EditPlayerScreen}
        options={{ title: getText('editPlayer.title') }}
      />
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
      <RootStack.Screen
        name="Reports"
        component={ReportsScreen}
        options={{ title: getText('reports.title') }}
      />
    </RootStack.Group>
  );
}
