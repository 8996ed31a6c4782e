import type { ReactElement } from 'react';

import { WaysToEarnScreen } from '../screens/awards/WaysToEarnScreen';
import { PlayerProfileScreen } from '../screens/player/PlayerProfileScreen';
import { SeasonsScreen } from '../screens/seasons/SeasonsScreen';
import { TutorialScreen } from '../screens/tutorial/TutorialScreen';
import { getText } from '../translations';
import { HomeTabs } from './HomeTabs';
import { RootStack } from './routes';

export function renderMemberScreens(teamName: string): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Home" component={HomeTabs} options={{ title: teamName }} />
      <RootStack.Screen
        name="PlayerProfile"
        component={PlayerProfileScreen}
        options={{ title: getText('profile.title') }}
      />
      <RootStack.Screen
        name="WaysToEarn"
        component={WaysToEarnScreen}
        options={{ title: getText('waysToEarn.title') }}
      />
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
  );
}
