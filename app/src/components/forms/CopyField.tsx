import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, cornerRadius, spacing } from '../../../theme';
import { getText } from '../../translations';
import { AppText } from '../base/AppText';
import { SquareIconButton } from '../base/SquareIconButton';
import { Row } from '../layout/Row';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyFieldProps {
  label: string;
  value: string;
}

export function CopyField({ label, value }: CopyFieldProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Row style={styles.field}>
      <AppText
        variant="title"
        selectable
        aria-label={`${label}: ${[...value].join(' ')}`}
        style={styles.value}
      >
        {value}
      </AppText>
      <SquareIconButton
        icon={isCopied ? 'check' : 'content-copy'}
        label={isCopied ? getText('common.copied') : getText('common.copy', { label })}
        color={colors.onPrimary}
        backgroundColor={colors.primary}
        onPress={async () => setIsCopied(await setStringAsync(value))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.page,
    borderColor: colors.controlBorder,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  value: { flex: 1, letterSpacing: 4 },
});
