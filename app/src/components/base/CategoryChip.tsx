import type { Category } from '@varsity99/core';
import type { ReactElement } from 'react';

import type { IconName } from './AppIcon';
import { TintedChip } from './TintedChip';
import { categoryTints } from '../../../theme';
import { getText } from '../../translations';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  performance: 'weight-lifter',
  classroom: 'school',
  program: 'account-group',
  citizen: 'hand-heart',
};

export function CategoryChip({ category }: { category: Category }): ReactElement {
  return (
    <TintedChip
      label={getText(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      tint={categoryTints[category]}
    />
  );
}
