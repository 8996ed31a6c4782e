import { isCoachRole, isHeadCoachRole, type Role } from '@varsity99/core';
import type { ReactElement } from 'react';

import { EditPlayerScreen } from '../screens/members/EditPlayerScreen';
import { ManageMembersScreen } from '../screens/members/ManageMembersScreen';
import { SeasonsScreen } from '../screens/seasons/SeasonsScreen';
import { StartSeasonScreen } from '../screens/seasons/StartSeasonScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SwitchTeamScreen } from '../screens/settings/SwitchTeamScreen';
import { BrandingScreen } from '../screens/teamSettings/BrandingScreen';
import { PostReportsScreen } from '../screens/teamSettings/PostReportsScreen';
import { TeamSettingsScreen } from '../screens/teamSettings/TeamSettingsScreen';
import { TutorialScreen } from '../screens/tutorial/TutorialScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

function renderHeadCoachScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="TeamSettings"
        component={TeamSettingsScreen}
        options={{ title: getText('teamSettings.title') }}
      />
      <RootStack.Screen
        name="Branding"
        component={BrandingScreen}
        options={{ title: getText('branding.title') }}
      />
      <RootStack.Screen
        name="ManageStaff"
        component={ManageMembersScreen}
        options={{ title: getText('teamSettings.staff') }}
      />
      <RootStack.Screen
        name="ManagePlayers"
        component={ManageMembersScreen}
        options={{ title: getText('teamSettings.players') }}
      />
      <RootStack.Screen
        name="StartSeason"
        component={StartSeasonScreen}
        options={{ title: getText('startSeason.title') }}
      />
      <RootStack.Screen
        name="PostReports"
        component={PostReportsScreen}
        options={{ title: getText('reportReview.title') }}
      />
    </RootStack.Group>
  );
}

export function renderProgramScreens(role: Role | null): ReactElement {
  return (
    <RootStack.Group>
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
      {role && (
        <RootStack.Group>
          <RootStack.Screen
            name="Tutorial"
            component={TutorialScreen}
            options={{ title: getText('tutorial.title'), gestureEnabled: false }}
          />
          <RootStack.Screen
            name="Seasons"
            component={SeasonsScreen}
            options={{ title: getText('seasons.title') }}
          />
        </RootStack.Group>
      )}
      {role && isCoachRole(role) && (
        <RootStack.Screen
          name="EditPlayer"
          component={EditPlayerScreen}
          options={{ title: getText('editPlayer.title') }}
        />
      )}
      {role && isHeadCoachRole(role) && renderHeadCoachScreens()}
    </RootStack.Group>
  );
}
