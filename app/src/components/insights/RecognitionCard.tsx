import { summarizeSeason, summarizeWeek, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, cornerRadius, getTranslucentColor, spacing } from '../../../theme';
import { useCurrentTeam, useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatCount, formatPercent } from '../../translations/formats';
import { AppText } from '../base/AppText';
import { Card } from '../layout/Card';
import { Fill, Row } from '../layout/Row';

const RING_SIZE = 96;
const RING_STROKE_WIDTH = 10;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};
const TRACK_COLOR = getTranslucentColor(colors.onPrimary);

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={TRACK_COLOR} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.gold}
            strokeLinecap="round"
            strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="heading" color={colors.onPrimary} allowFontScaling={false}>
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

function Metric({ label, value }: { label: string; value: number }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.metric}>
      <AppText variant="heading" color={colors.onPrimary}>
        {formatCount(value)}
      </AppText>
      <AppText variant="helper" color={colors.border}>
        {label}
      </AppText>
    </View>
  );
}

/** Summarizes the current week, or all of a closed season. `players` must not be empty. */
export function RecognitionCard({ players }: { players: readonly RatedPlayer[] }): ReactElement {
  const isActive = useCurrentTeam().season.status === 'active';
  const week = summarizeWeek(players, useSeasonNow());
  const season = summarizeSeason(players);
  const count = (isActive ? week : season).recognizedCount;
  const total = players.length;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.lg}>
        <ProgressRing fraction={count / total} />
        <Fill style={styles.headline}>
          <AppText variant="heading" role="heading" color={colors.onPrimary}>
            {getText(`insights.${isActive ? 'week' : 'season'}.headline`, { count, total })}
          </AppText>
          {isActive && (
            <AppText color={colors.border}>
              {getText('insights.week.remaining', { count: total - count })}
            </AppText>
          )}
        </Fill>
      </Row>
      <Row isWrapping gap={0} style={styles.metrics}>
        {isActive ? (
          <>
            <Metric label={getText('insights.week.points')} value={week.points} />
            <Metric label={getText('insights.week.improved')} value={week.improvedCount} />
          </>
        ) : (
          <>
            <Metric label={getText('insights.season.points')} value={season.points} />
            <Metric label={getText('insights.season.awards')} value={season.awardCount} />
          </>
        )}
        <Metric label={getText('insights.season.averageOvr')} value={season.averageOvr} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, backgroundColor: colors.text, borderColor: colors.text },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  headline: { gap: spacing.xs },
  metrics: { padding: spacing.xs, borderRadius: cornerRadius, backgroundColor: TRACK_COLOR },
  metric: { flexGrow: 1, alignItems: 'center', padding: spacing.xs },
});
