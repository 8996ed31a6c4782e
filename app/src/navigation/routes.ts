import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type HomeTabParams = {
  Feed: undefined;
  Leaderboards: undefined;
  Roster: undefined;
  Insights: undefined;
  Me: undefined;
};

type RootStackParams = {
  Welcome: undefined;

  RoleChoice: undefined;
  CreateTeam: undefined;
  JoinTeam: { code?: string } | undefined;
  ClaimWaiting: { teamId: string };
  Settings: undefined;
  SwitchTeam: undefined;
  DeleteAccount: undefined;

  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Tutorial: undefined;
  TeamCodes: { isNewTeam?: boolean } | undefined;
  PlayerProfile: { membershipId: string };
  AwardPoints: { membershipIds: string[] };
  WaysToEarn: undefined;

  EditPlayer: { membershipId: string };
  ImportPlayers: undefined;
  ClaimRequests: undefined;
  Reports: { membershipId?: string } | undefined;

  TeamSettings: undefined;
  Branding: undefined;
  ManageStaff: undefined;
  ManagePlayers: undefined;
  Seasons: undefined;
  StartSeason: undefined;
  PostReports: undefined;
  Presets: undefined;
  EditPreset: { presetId?: string };
  Groups: undefined;
  EditGroup: { groupId?: string };
  ScoringSettings: undefined;
};

export type ScreenProps<TName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  TName
>;

export const RootStack = createNativeStackNavigator<RootStackParams>();

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
