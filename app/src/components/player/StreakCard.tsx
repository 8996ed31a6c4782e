import { getCurrentStreak, type StreakStats } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { streakTint, tints, type Tint } from '../../../theme';
import { useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import type { IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { IconCircle } from '../base/IconCircle';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

interface StreakValueProps {
  label: string;
  dayCount: number;
  icon: IconName;
  tint: Tint;
}

function StreakValue({ label, dayCount, icon, tint }: StreakValueProps): ReactElement {
  const valueText = getText('profile.dayCount', { count: dayCount });
  return (
    <Row accessible aria-label={`${label}: ${valueText}`} style={styles.value}>
      <IconCircle icon={icon} size={44} tint={dayCount > 0 ? tint : tints.neutral} />
      <View>
        <AppText variant="heading">{valueText}</AppText>
        <AppText variant="helper">{label}</AppText>
      </View>
    </Row>
  );
}

export function StreakCard({ stats }: { stats: StreakStats }): ReactElement {
  const now = useSeasonNow();
  return (
    <Card style={styles.card}>
      <StreakValue
        label={getText('profile.currentStreak')}
        dayCount={getCurrentStreak(stats, now)}
        icon="fire"
        tint={streakTint}
      />
      <StreakValue
        label={getText('profile.bestStreak')}
        dayCount={stats.bestStreak}
        icon="trophy"
        tint={tints.warning}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  value: { flexGrow: 1 },
});
