import { CATEGORIES, type Category } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { categoryTints, colors, cornerRadius, spacing } from '../../../theme';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { CATEGORY_ICONS } from '../base/CategoryChip';
import { Touchable } from '../base/Touchable';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  return (
    <FieldFrame
      label={getText('award.category')}
      helperText={getText(`categoryDescriptions.${value}`)}
    >
      <View role="radiogroup" style={styles.grid}>
        {CATEGORIES.map((category) => {
          const isSelected = category === value;
          const tint = categoryTints[category];
          const textColor = isSelected ? colors.onPrimary : tint.text;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                if (!isSelected) onChange(category);
              }}
              style={[
                styles.option,
                { backgroundColor: isSelected ? tint.text : tint.fill, borderColor: tint.border },
              ]}
            >
              <AppIcon
                name={isSelected ? 'check' : CATEGORY_ICONS[category]}
                size={18}
                color={textColor}
              />
              <AppText variant="bodyBold" color={textColor}>
                {getText(`categories.${category}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
});
