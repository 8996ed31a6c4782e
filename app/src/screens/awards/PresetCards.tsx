import { CATEGORIES, type Preset } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryTints, colors, spacing } from '../../../theme';
import { formatVisibility } from '../../components/awards/awardTexts';
import { PresetPoints } from '../../components/awards/PresetPoints';
import { AppIcon } from '../../components/base/AppIcon';
import { AppText } from '../../components/base/AppText';
import { CATEGORY_ICONS } from '../../components/base/CategoryChip';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Fill, Row } from '../../components/layout/Row';
import { getText } from '../../translations';

interface PresetCardsProps {
  presets: readonly Preset[];
  onOpen?: (presetId: string) => void;
}

/** One card for each category that has presets. */
export function PresetCards({ presets, onOpen }: PresetCardsProps): ReactElement[] {
  return CATEGORIES.flatMap((category) => {
    const categoryPresets = presets.filter((preset) => preset.category === category);
    if (categoryPresets.length === 0) return [];
    const tint = categoryTints[category];
    return (
      <Card key={category} style={styles.card}>
        <Row gap={spacing.md} style={[styles.header, { backgroundColor: tint.fill }]}>
          <AppIcon name={CATEGORY_ICONS[category]} size={28} color={tint.text} />
          <Fill>
            <AppText variant="subheading" role="heading" color={tint.text}>
              {getText(`categories.${category}`)}
            </AppText>
            <AppText variant="helper" color={tint.text}>
              {getText(`categoryDescriptions.${category}`)}
            </AppText>
          </Fill>
        </Row>
        {categoryPresets.map((preset) => (
          <View key={preset.id} style={styles.row}>
            <ListRow
              title={preset.name}
              subtitle={formatVisibility(preset.isPublic)}
              leading={<PresetPoints preset={preset} />}
              onPress={onOpen && (() => onOpen(preset.id))}
            />
          </View>
        ))}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { padding: spacing.md },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
