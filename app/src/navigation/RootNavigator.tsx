import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { isCoachRole, isHeadCoachRole, isStaffRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { renderAccountScreens } from './accountScreens';
import { AppHeader } from './AppHeader';
import { renderCoachScreens } from './coachScreens';
import { ExternalNavigation } from './ExternalNavigation';
import { renderHeadCoachScreens } from './headCoachScreens';
import { renderMemberScreens } from './memberScreens';
import { RootStack } from './routes';
import { renderStaffScreens } from './staffScreens';
import { colors } from '../../theme';
import { TeamLossDialog } from '../modals/TeamLossDialog';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import type { TeamEntry } from '../stores/session/sessionStore';
import { useSession } from '../stores/session/useSession';
import { useOptionalTeam } from '../stores/team/currentTeam';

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
  const role = currentTeam?.viewer.role;

  return (
    <Portal.Host>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        initialState={currentTeam ? INITIAL_STATE_BY_ENTRY[teamEntry] : undefined}
      >
        <RootStack.Navigator screenOptions={{ header: (props) => <AppHeader {...props} /> }}>
          {currentTeam && renderMemberScreens(currentTeam.team.name)}
          {role && isStaffRole(role) && renderStaffScreens()}
          {role && isCoachRole(role) && renderCoachScreens()}
          {role && isHeadCoachRole(role) && renderHeadCoachScreens()}
          {isSignedIn ? (
            renderAccountScreens()
          ) : (
            <RootStack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ headerShown: false }}
            />
          )}
        </RootStack.Navigator>
        <ExternalNavigation />
      </NavigationContainer>
      <TeamLossDialog />
    </Portal.Host>
  );
}
