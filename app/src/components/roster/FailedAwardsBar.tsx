import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tints } from '../../../theme';
import { FailedAwardsDialog } from '../../modals/FailedAwardsDialog';
import type { FailedAward } from '../../stores/awards/quickAward';
import type { QuickAwardActions } from '../../stores/awards/useQuickAwards';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

interface FailedAwardsBarProps {
  failedAwards: readonly FailedAward[];
  actions: QuickAwardActions;
}

/** Counts failed taps, whose rows may be out of view. It is below the list, so it moves no row. */
export function FailedAwardsBar(props: FailedAwardsBarProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Row style={styles.bar}>
      <AppIcon name="alert-circle" color={tints.error.text} />
      <Fill>
        <AppText variant="bodyBold" color={tints.error.text}>
          {getText('quickAward.failedCount', { count: props.failedAwards.length })}
        </AppText>
      </Fill>
      <AppButton
        variant="secondary"
        label={getText('quickAward.review')}
        accessibilityLabel={getText('quickAward.reviewLabel')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <FailedAwardsDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: tints.error.fill,
    borderTopColor: tints.error.border,
    borderTopWidth: 1,
  },
});
