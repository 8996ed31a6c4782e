import { computeGoldCardPoints, DEFAULT_RATING_SCALE } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { RadioRow } from '../../components/forms/RadioRow';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { RowCard } from '../../components/layout/RowCard';
import { getText } from '../../translations';
import { formatCount } from '../../translations/formats';

const RATING_SCALES = [10, 25, 50, DEFAULT_RATING_SCALE, 200];
/** A sport's season, a semester and a school year. */
const WEEK_COUNTS = ['12', '18', '36'] as const;

interface RatingScaleCardProps {
  value: number;
  /** It stays among the choices, even if it is not a standard one. */
  savedValue: number;
  onChange: (ratingScale: number) => void;
}

function formatEstimate(points: number): string {
  return formatCount(Math.round(Number(points.toPrecision(2))));
}

export function RatingScaleCard({
  value,
  savedValue,
  onChange,
}: RatingScaleCardProps): ReactElement {
  const [weekCount, setWeekCount] = useState<(typeof WEEK_COUNTS)[number]>('12');
  const ratingScales = [...new Set([...RATING_SCALES, savedValue])].sort(
    (left, right) => left - right,
  );

  function renderChoice(ratingScale: number): ReactElement {
    const points = computeGoldCardPoints(ratingScale);
    const isDefault = ratingScale === DEFAULT_RATING_SCALE;
    return (
      <RowCard key={ratingScale} style={ratingScale === value && styles.selectedChoice}>
        <RadioRow
          title={getText(isDefault ? 'scoringSettings.defaultScale' : 'scoringSettings.scale', {
            ratingScale,
          })}
          subtitle={getText('scoringSettings.goldCardPoints', { points: formatEstimate(points) })}
          leading={
            <View style={styles.weeklyPoints}>
              <AppText variant="subheading">{formatEstimate(points / Number(weekCount))}</AppText>
              <AppText variant="helper">{getText('scoringSettings.pointsPerWeek')}</AppText>
            </View>
          }
          isSelected={ratingScale === value}
          onSelect={() => onChange(ratingScale)}
        />
      </RowCard>
    );
  }

  return (
    <Card title={getText('scoringSettings.scaleTitle')}>
      <AppText variant="secondary">{getText('scoringSettings.scaleBody')}</AppText>
      <FieldFrame label={getText('scoringSettings.seasonLength')}>
        <SegmentedControl
          options={WEEK_COUNTS}
          value={weekCount}
          getLabel={(option) => getText('scoringSettings.weeks', { weekCount: option })}
          onChange={setWeekCount}
        />
      </FieldFrame>
      <View role="radiogroup" style={styles.choices}>
        {ratingScales.map(renderChoice)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  selectedChoice: { borderColor: colors.primary },
  weeklyPoints: { alignItems: 'center' },
});
