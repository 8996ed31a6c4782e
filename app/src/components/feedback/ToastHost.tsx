import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { cornerRadius, touchTargetSize, typography } from '../../../theme';
import { useToastState } from '../../stores/toastStore';
import { KeyboardSafeOverlay } from '../layout/KeyboardSafeOverlay';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Avoids the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 68;

export function ToastHost(): ReactElement | null {
  const { toast, toastId, dismissToast } = useToastState();

  // The snackbar is a live region, which only Android announces.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <KeyboardSafeOverlay>
      {toast && (
        <Snackbar
          key={toastId}
          visible
          duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            toast.action && {
              ...toast.action,
              contentStyle: styles.action,
              labelStyle: typography.bodyBold,
            }
          }
          onDismiss={() => dismissToast(toast)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </KeyboardSafeOverlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: cornerRadius },
  action: { minHeight: touchTargetSize },
});
