import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill, Row } from './Row';
import { colors, spacing, touchTargetSize } from '../../../theme';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Part of the row's touch target. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** A separate control beside the row. */
  action?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="helper" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {trailing ?? (onPress && <AppIcon name="chevron-right" color={colors.mutedText} />)}
    </>
  );
  return (
    <Row gap={spacing.md}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargetSize,
  },
});
