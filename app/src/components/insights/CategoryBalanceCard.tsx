import {
  computeCategoryBalance,
  findUnderusedCategory,
  sumPoints,
  type CategoryShare,
  type RatedPlayer,
} from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryTints, spacing, tints } from '../../../theme';
import { getText } from '../../translations';
import { formatPercent, formatPointCount } from '../../translations/formats';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { CATEGORY_ICONS } from '../base/CategoryChip';
import { FractionBar } from '../base/FractionBar';
import { IconHeaderCard } from '../layout/IconHeaderCard';
import { Row } from '../layout/Row';

function formatBalance(balance: readonly CategoryShare[]): string {
  if (sumPoints(balance) === 0) return getText('insights.balance.empty');
  const category = findUnderusedCategory(balance);
  if (category === null) return getText('insights.balance.even');
  return getText('insights.balance.underused', { category: getText(`categories.${category}`) });
}

function CategoryShareRow({ category, points, share }: CategoryShare): ReactElement {
  const color = categoryTints[category].text;
  const texts = {
    category: getText(`categories.${category}`),
    points: formatPointCount(points),
    percent: formatPercent(share),
  };
  return (
    <View accessible aria-label={getText('insights.balance.rowLabel', texts)} style={styles.row}>
      <Row isWrapping>
        <AppIcon name={CATEGORY_ICONS[category]} size={18} color={color} />
        <AppText variant="bodyBold" style={styles.name}>
          {texts.category}
        </AppText>
        <AppText variant="helper">{texts.points}</AppText>
        <AppText variant="bodyBold">{texts.percent}</AppText>
      </Row>
      <FractionBar fraction={share} color={color} />
    </View>
  );
}

export function CategoryBalanceCard({
  players,
}: {
  players: readonly RatedPlayer[];
}): ReactElement {
  const balance = computeCategoryBalance(players);
  return (
    <IconHeaderCard
      icon="scale-balance"
      tint={tints.neutral}
      title={getText('insights.balance.title')}
      subtitle={formatBalance(balance)}
    >
      {balance.map((categoryShare) => (
        <CategoryShareRow key={categoryShare.category} {...categoryShare} />
      ))}
    </IconHeaderCard>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs }, name: { flexGrow: 1 } });
