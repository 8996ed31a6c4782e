import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { cornerRadius, spacing, tints } from '../../../theme';
import { AppIcon, type IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

const ICON_BY_TONE = {
  info: 'information-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  message: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  message,
  icon = ICON_BY_TONE[tone],
  style,
}: NoticeProps): ReactElement {
  const tint = tints[tone];
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint.fill, borderColor: tint.border }, style]}
    >
      <AppIcon name={icon} size={18} color={tint.text} />
      <Fill>
        <AppText color={tint.text}>{message}</AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: cornerRadius, borderWidth: 1 },
});
