import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { BrandMark } from '../../components/base/BrandMark';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { useIsOffline } from '../../stores/deviceStore';
import type { LiveResult } from '../../stores/live/useLiveQuery';
import { useSignOut } from '../../stores/session/useSignOut';
import { getText } from '../../translations';

/** Shows while the session is restored, and while `result` has no data. */
export function StartupScreen({ result }: { result?: LiveResult<unknown> }): ReactElement {
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <View style={styles.logo}>
        <BrandMark size={96} />
      </View>
      {result && <QueryFallback result={result} />}
      {result && (isOffline || result.errorCode !== null) && (
        <AppButton variant="text" label={getText('common.signOut')} onPress={signOut} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.page,
  },
  logo: { alignItems: 'center' },
});
