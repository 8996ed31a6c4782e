import type { ReactElement } from 'react';

import { ClaimWaitingScreen } from '../screens/claims/ClaimWaitingScreen';
import { CreateTeamScreen } from '../screens/onboarding/CreateTeamScreen';
import { JoinTeamScreen } from '../screens/onboarding/JoinTeamScreen';
import { RoleChoiceScreen } from '../screens/onboarding/RoleChoiceScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SwitchTeamScreen } from '../screens/settings/SwitchTeamScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderAccountScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="RoleChoice"
        component={RoleChoiceScreen}
        options={{ title: getText('common.appName') }}
      />
      <RootStack.Screen
        name="CreateTeam"
        component={CreateTeamScreen}
        options={{ title: getText('createTeam.title') }}
      />
      <RootStack.Screen
        name="JoinTeam"
        component={JoinTeamScreen}
        options={{ title: getText('joinTeam.title') }}
      />
      <RootStack.Screen
        name="ClaimWaiting"
        component={ClaimWaitingScreen}
        options={{ title: getText('claimWaiting.title') }}
      />
      <RootStack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: getText('common.settings') }}
      />
      <RootStack.Screen
        name="SwitchTeam"
        component={SwitchTeamScreen}
        options={{ title: getText('switchTeam.title') }}
      />
      <RootStack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: getText('deleteAccount.title') }}
      />
    </RootStack.Group>
  );
}
