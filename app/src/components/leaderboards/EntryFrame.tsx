import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useRootNavigation } from '../../navigation/routes';
import type { LeaderboardEntry } from '../../stores/leaderboards/useLeaderboard';
import { Touchable } from '../base/Touchable';

interface EntryFrameProps {
  entry: LeaderboardEntry;
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One accessible element per entry. A player's opens their profile. */
export function EntryFrame({ entry, label, ...props }: EntryFrameProps): ReactElement {
  const navigation = useRootNavigation();
  if (entry.entryType === 'group') return <View accessible aria-label={label} {...props} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PlayerProfile', { membershipId: entry.id })}
      {...props}
    />
  );
}
