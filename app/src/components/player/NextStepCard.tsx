import {
  computeNextOvrStep,
  getWeekOvrGain,
  MAX_RATING,
  type NextOvrStep,
  type RatedPlayer,
} from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { categoryTints, cornerRadius, spacing, tints } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { usePresets } from '../../stores/awards/usePresets';
import { useCurrentTeam, useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatPointCount } from '../../translations/formats';
import { AppButton } from '../base/AppButton';
import { AppText } from '../base/AppText';
import { CATEGORY_ICONS } from '../base/CategoryChip';
import { IconCircle } from '../base/IconCircle';
import { TintedChip } from '../base/TintedChip';
import { Card } from '../layout/Card';
import { Fill, Row } from '../layout/Row';

const MAX_PRESET_ROW_COUNT = 4;

function StepDetails({ category, points, ovr }: NextOvrStep): ReactElement {
  const presets = (usePresets().data ?? [])
    .filter((preset) => preset.category === category)
    .slice(0, MAX_PRESET_ROW_COUNT);
  const tint = categoryTints[category];
  const categoryName = getText(`categories.${category}`);
  return (
    <>
      <Row gap={spacing.md} style={styles.step}>
        <IconCircle icon={CATEGORY_ICONS[category]} size={52} tint={tint} />
        <Fill>
          <AppText variant="subheading">
            {getText('nextStep.headline', { count: points, category: categoryName, ovr })}
          </AppText>
          <AppText variant="helper">{getText(`categoryDescriptions.${category}`)}</AppText>
        </Fill>
      </Row>
      {presets.map((preset) => (
        <Row
          key={preset.id}
          accessible
          aria-label={getText('nextStep.presetLabel', {
            name: preset.name,
            points: formatPointCount(preset.points),
          })}
          style={[styles.preset, { backgroundColor: tint.fill }]}
        >
          <Fill>
            <AppText>{preset.name}</AppText>
          </Fill>
          <AppText variant="bodyBold" color={tint.text}>
            +{preset.points}
          </AppText>
        </Row>
      ))}
    </>
  );
}

/** Renders nothing in a closed season, in which no points can be earned. */
export function NextStepCard({ player: { stats } }: { player: RatedPlayer }): ReactElement | null {
  const navigation = useRootNavigation();
  const { team, season } = useCurrentTeam();
  const weekGain = getWeekOvrGain(stats, useSeasonNow());
  if (season.status === 'closed') return null;

  const step = computeNextOvrStep({
    categoryPoints: stats.categoryPoints,
    ratingScale: team.ratingScale,
  });
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.header}>
        <AppText variant="sectionLabel" role="heading">
          {getText('nextStep.title')}
        </AppText>
        <TintedChip
          label={getText('nextStep.weekGain', { count: weekGain })}
          icon={weekGain > 0 ? 'trending-up' : undefined}
          tint={weekGain > 0 ? tints.success : tints.neutral}
        />
      </Row>
      {step ? (
        <StepDetails {...step} />
      ) : (
        <AppText variant="subheading">
          {getText(stats.ovr === MAX_RATING ? 'nextStep.maximum' : 'nextStep.severalCategories')}
        </AppText>
      )}
      <AppButton
        variant="text"
        label={getText('nextStep.waysToEarn')}
        onPress={() => navigation.navigate('WaysToEarn')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  header: { justifyContent: 'space-between' },
  step: { paddingVertical: spacing.xs },
  preset: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius,
  },
});
