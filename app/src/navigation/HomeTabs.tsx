import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { hasCompetitionFeatures, isCoachRole, isStaffRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, typography } from '../../theme';
import { AppIcon, type IconName } from '../components/base/AppIcon';
import { ClosedSeasonBanner } from '../components/seasons/ClosedSeasonBanner';
import { BadgeCelebrationDialog } from '../modals/BadgeCelebrationDialog';
import { FeedScreen } from '../screens/home/FeedScreen';
import { InsightsScreen } from '../screens/home/InsightsScreen';
import { LeaderboardsScreen } from '../screens/home/LeaderboardsScreen';
import { MeScreen } from '../screens/home/MeScreen';
import { RosterScreen } from '../screens/home/RosterScreen';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof HomeTabParams, { active: IconName; inactive: IconName }> = {
  Feed: { active: 'bullhorn', inactive: 'bullhorn-outline' },
  Leaderboards: { active: 'trophy', inactive: 'trophy-outline' },
  Roster: { active: 'account-group', inactive: 'account-group-outline' },
  Insights: { active: 'chart-box', inactive: 'chart-box-outline' },
  Me: { active: 'card-account-details', inactive: 'card-account-details-outline' },
};

export function HomeTabs(): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ClosedSeasonBanner />
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: getText(`tabs.${route.name}`),
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.mutedText,
          tabBarLabelStyle: typography.tabLabel,
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarIcon: ({ focused, color }) => (
            <AppIcon
              name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
              size={24}
              color={color}
            />
          ),
        })}
      >
        <Tabs.Screen name="Feed" component={FeedScreen} />
        {hasCompetitionFeatures(team.tier) && (
          <Tabs.Screen name="Leaderboards" component={LeaderboardsScreen} />
        )}
        <Tabs.Screen name="Roster" component={RosterScreen} />
        {isCoachRole(viewer.role) && <Tabs.Screen name="Insights" component={InsightsScreen} />}
        {!isStaffRole(viewer.role) && <Tabs.Screen name="Me" component={MeScreen} />}
      </Tabs.Navigator>
      {!isStaffRole(viewer.role) && <BadgeCelebrationDialog />}
    </>
  );
}
