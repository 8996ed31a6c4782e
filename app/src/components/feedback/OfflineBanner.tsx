import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from './Notice';
import { spacing } from '../../../theme';
import { useIsOffline } from '../../stores/deviceStore';
import { useHasStaleData } from '../../stores/live/useHasStaleData';
import { getText } from '../../translations';

export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const hasStaleData = useHasStaleData();
  if (!isOffline && !hasStaleData) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={getText(isOffline ? 'common.offlineBanner' : 'common.staleDataBanner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
});
