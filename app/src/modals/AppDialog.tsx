import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { colors, cornerRadius, spacing } from '../../theme';
import { AppText } from '../components/base/AppText';
import { KeyboardSafeOverlay } from '../components/layout/KeyboardSafeOverlay';
import { getText } from '../translations';

interface AppDialogProps {
  title: string;
  /** Called for Android's back button and a tap outside. */
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** Shows while it is mounted. Its content has the stores and the team, but no navigation context. */
export function AppDialog({ title, onDismiss, actions, children }: AppDialogProps): ReactElement {
  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardSafeOverlay>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={getText('common.dismissDialog')}
          style={styles.frame}
          contentContainerStyle={styles.dialog}
        >
          <AppText variant="subheading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </Modal>
      </KeyboardSafeOverlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.xl },
  dialog: {
    // On iOS, Paper resolves a smaller percentage against the dialog's own height, and clips it.
    maxHeight: '100%',
    marginHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: cornerRadius,
  },
  title: { padding: spacing.lg, borderBottomColor: colors.border, borderBottomWidth: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
