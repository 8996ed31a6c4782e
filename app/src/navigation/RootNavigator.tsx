import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { isStaffRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { colors } from '../../theme';
import { TeamLossDialog } from '../modals/TeamLossDialog';
import { AwardPointsScreen } from '../screens/awards/AwardPointsScreen';
import { CreateTeamScreen } from '../screens/onboarding/CreateTeamScreen';
import { JoinTeamScreen } from '../screens/onboarding/JoinTeamScreen';
import { RoleChoiceScreen } from '../screens/onboarding/RoleChoiceScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PlayerProfileScreen } from '../screens/player/PlayerProfileScreen';
import { TeamCodesScreen } from '../screens/team/TeamCodesScreen';
import type { TeamEntry } from '../stores/session/sessionStore';
import { useSession } from '../stores/session/useSession';
import { useOptionalTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import { AppHeader } from './AppHeader';
import { HomeTabs } from './HomeTabs';
import { renderAwardingScreens } from './awardingScreens';
import { ExternalNavigation } from './ExternalNavigation';
import { renderProgramScreens } from './programScreens';
import { renderReportScreens } from './reportScreens';
import { renderRosterImportScreens } from './rosterImportScreens';
import { RootStack } from './routes';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, border: colors.border },
};

const INITIAL_STATE_BY_ENTRY: Record<TeamEntry, InitialState> = {
  created: {
    index: 1,
    routes: [{ name: 'Home' }, { name: 'TeamCodes', params: { isNewTeam: true } }],
  },
  joined: { index: 1, routes: [{ name: 'Home' }, { name: 'Tutorial' }] },
  returned: { routes: [{ name: 'Home' }] },
};

/** A screen is registered only while the user may see it, so a change of role closes it. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSession((session) => session.account !== null);
  const teamEntry = useSession((session) => session.teamEntry);
  const currentTeam = useOptionalTeam();
  const role = currentTeam?.viewer.role ?? null;

  return (
    <Portal.Host>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        initialState={currentTeam ? INITIAL_STATE_BY_ENTRY[teamEntry] : undefined}
      >
        <RootStack.Navigator screenOptions={{ header: (props) => <AppHeader {...props} /> }}>
          {currentTeam && (
            <RootStack.Group>
              <RootStack.Screen
                name="Home"
                component={HomeTabs}
                options={{ title: currentTeam.team.name }}
              />
              <RootStack.Screen
                name="PlayerProfile"
                component={PlayerProfileScreen}
                options={{ title: getText('profile.title') }}
              />
            </RootStack.Group>
          )}
          {currentTeam && isStaffRole(currentTeam.viewer.role) && (
            <RootStack.Group>
              <RootStack.Screen
                name="TeamCodes"
                component={TeamCodesScreen}
                options={{ title: getText('codes.title') }}
              />
              <RootStack.Screen
                name="AwardPoints"
                component={AwardPointsScreen}
                options={{ title: getText('award.title') }}
              />
            </RootStack.Group>
          )}
          {isSignedIn ? (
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
            </RootStack.Group>
          ) : (
            <RootStack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ headerShown: false }}
            />
          )}
          {isSignedIn && renderAwardingScreens(role)}
          {isSignedIn && renderProgramScreens(role)}
          {isSignedIn && renderRosterImportScreens(role)}
          {isSignedIn && renderReportScreens(role)}
        </RootStack.Navigator>
        <ExternalNavigation />
      </NavigationContainer>
      <TeamLossDialog />
    </Portal.Host>
  );
}
