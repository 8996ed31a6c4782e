import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from './Notice';
import { spacing } from '../../../theme';
import { useIsOffline } from '../../stores/deviceStore';
import { getText } from '../../translations';

export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={getText('common.offlineBanner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
});
