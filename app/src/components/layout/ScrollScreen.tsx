import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenFooter } from './ScreenFooter';
import { spacing } from '../../../theme';

interface ScrollScreenProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A page of cards that stays clear of the keyboard and the home indicator. */
export function ScrollScreen({ children, footer }: ScrollScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + spacing.md }]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.md } });
