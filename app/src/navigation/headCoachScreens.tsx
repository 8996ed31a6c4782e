import type { ReactElement } from 'react';

import { RootStack } from './routes';
import { EditGroupScreen } from '../screens/awards/EditGroupScreen';
import { EditPresetScreen } from '../screens/awards/EditPresetScreen';
import { GroupsScreen } from '../screens/awards/GroupsScreen';
import { PresetsScreen } from '../screens/awards/PresetsScreen';
import { ManageMembersScreen } from '../screens/members/ManageMembersScreen';
import { ScoringSettingsScreen } from '../screens/scoring/ScoringSettingsScreen';
import { StartSeasonScreen } from '../screens/seasons/StartSeasonScreen';
import { BrandingScreen } from '../screens/teamSettings/BrandingScreen';
import { PostReportsScreen } from '../screens/teamSettings/PostReportsScreen';
import { TeamSettingsScreen } from '../screens/teamSettings/TeamSettingsScreen';
import { getText } from '../translations';

export function renderHeadCoachScreens(): ReactElement {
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
        options={{ title: getText('postReports.title') }}
      />
      <RootStack.Screen
        name="Presets"
        component={PresetsScreen}
        options={{ title: getText('presets.title') }}
      />
      <RootStack.Screen
        name="EditPreset"
        component={EditPresetScreen}
        options={({ route }) => ({
          title: getText(route.params.presetId ? 'presets.editTitle' : 'presets.newTitle'),
        })}
      />
      <RootStack.Screen
        name="Groups"
        component={GroupsScreen}
        options={{ title: getText('groups.title') }}
      />
      <RootStack.Screen
        name="EditGroup"
        component={EditGroupScreen}
        options={({ route }) => ({
          title: getText(route.params.groupId ? 'groups.editTitle' : 'groups.newTitle'),
        })}
      />
      <RootStack.Screen
        name="ScoringSettings"
        component={ScoringSettingsScreen}
        options={{ title: getText('scoringSettings.title') }}
      />
    </RootStack.Group>
  );
}
