import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/**
 * Fills a screen, and shrinks to stay above the keyboard. It needs no `keyboardVerticalOffset`: the
 * navigator renders `AppHeader` as its sibling, so its own position includes the header's height.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
