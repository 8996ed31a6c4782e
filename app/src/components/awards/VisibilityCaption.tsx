import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatVisibility } from './awardTexts';
import { colors, spacing } from '../../../theme';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Row } from '../layout/Row';

/** Says who will see an award, beside the button that gives it. */
export function VisibilityCaption({ isPublic }: { isPublic: boolean }): ReactElement {
  return (
    <Row gap={spacing.xs} aria-live="polite" style={styles.caption}>
      <AppIcon
        name={isPublic ? 'bullhorn-outline' : 'lock'}
        size={14}
        color={colors.secondaryText}
      />
      <AppText variant="helper" color={colors.secondaryText}>
        {formatVisibility(isPublic)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { justifyContent: 'center' } });
