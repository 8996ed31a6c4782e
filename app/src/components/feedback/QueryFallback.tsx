import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyCard } from './EmptyCard';
import { colors, spacing, tints } from '../../../theme';
import { useIsOffline } from '../../stores/deviceStore';
import type { LiveResult } from '../../stores/live/useLiveQuery';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ result }: { result: LiveResult<unknown> }): ReactElement {
  if (useIsOffline()) {
    return (
      <EmptyCard
        icon="cloud-off-outline"
        tint={tints.warning}
        title={getText('common.offlineTitle')}
        message={getText('common.offlineBody')}
      />
    );
  }
  if (result.errorCode) {
    return (
      <EmptyCard
        icon="alert-circle-outline"
        tint={tints.error}
        title={getText('common.loadFailedTitle')}
        message={getText(`errors.${result.errorCode}`)}
      >
        <AppButton label={getText('common.retry')} onPress={result.retry} />
      </EmptyCard>
    );
  }
  return (
    <ActivityIndicator
      aria-label={getText('common.loading')}
      size="large"
      color={colors.mutedText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
