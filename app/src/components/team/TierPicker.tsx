import { hasCompetitionFeatures, TIERS, type Tier } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, cornerRadius, spacing, tints } from '../../../theme';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';
import { Fill, Row } from '../layout/Row';

const BASE_FEATURES = ['points', 'feed', 'roster', 'badges'] as const;
const COMPETITION_FEATURES = ['leaderboards', 'streaks'] as const;

function FeatureLine({
  feature,
  isIncluded,
}: {
  feature: string;
  isIncluded: boolean;
}): ReactElement {
  return (
    <Row gap={spacing.xs}>
      <AppIcon
        name={isIncluded ? 'check' : 'close'}
        size={16}
        color={isIncluded ? tints.success.text : colors.mutedText}
      />
      <Fill>
        <AppText
          variant="helper"
          aria-label={getText(isIncluded ? 'tiers.included' : 'tiers.notIncluded', { feature })}
          style={isIncluded ? styles.included : styles.excluded}
        >
          {feature}
        </AppText>
      </Fill>
    </Row>
  );
}

interface TierPickerProps {
  value: Tier;
  onChange: (tier: Tier) => void;
}

export function TierPicker({ value, onChange }: TierPickerProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.options}>
      {TIERS.map((tier) => (
        <Touchable
          key={tier}
          role="radio"
          aria-checked={tier === value}
          onPress={() => onChange(tier)}
          style={[styles.option, tier === value && styles.selectedOption]}
        >
          <Row gap={spacing.xs} style={styles.title}>
            <AppIcon name={tier === value ? 'radiobox-marked' : 'radiobox-blank'} size={18} />
            <Fill>
              <AppText variant="rowTitle">{getText(`tiers.${tier}`)}</AppText>
            </Fill>
          </Row>
          {BASE_FEATURES.map((feature) => (
            <FeatureLine key={feature} feature={getText(`tiers.features.${feature}`)} isIncluded />
          ))}
          {COMPETITION_FEATURES.map((feature) => (
            <FeatureLine
              key={feature}
              feature={getText(`tiers.features.${feature}`)}
              isIncluded={hasCompetitionFeatures(tier)}
            />
          ))}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderColor: colors.border,
    borderRadius: cornerRadius,
    borderWidth: 2,
  },
  selectedOption: { borderColor: colors.primary },
  title: { marginBottom: spacing.xs },
  included: { color: colors.text },
  excluded: { textDecorationLine: 'line-through' },
});
