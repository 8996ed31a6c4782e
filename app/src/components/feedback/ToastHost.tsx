import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { cornerRadius, touchTargetSize, typography } from '../../../theme';
import { useToastState, type Toast } from '../../stores/toastStore';
import { getText } from '../../translations';
import { KeyboardSafeOverlay } from '../layout/KeyboardSafeOverlay';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Avoids the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 68;

function getDurationMs({ isPersistent, action }: Toast): number {
  if (isPersistent) return Infinity;
  return action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
}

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
          duration={getDurationMs(toast)}
          action={
            toast.action && {
              ...toast.action,
              contentStyle: styles.action,
              labelStyle: typography.bodyBold,
            }
          }
          onDismiss={() => dismissToast(toast)}
          onIconPress={toast.isPersistent ? () => dismissToast(toast) : undefined}
          iconAccessibilityLabel={getText('common.dismissMessage')}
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
