import type { AwardContent } from '@varsity99/core';
import type { ReactElement } from 'react';

import { categoryTints } from '../../../theme';
import { AppText } from '../base/AppText';

export function PointsValue({ award }: { award: AwardContent }): ReactElement {
  return (
    <AppText variant="title" color={categoryTints[award.category].text}>
      +{award.points}
    </AppText>
  );
}
