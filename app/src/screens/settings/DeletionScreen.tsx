import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing, tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { useDeletionRunner, type PendingDeletion } from '../../stores/session/useDeletion';
import { useSignOut } from '../../stores/session/useSignOut';
import { getText } from '../../translations';

interface DeletionScreenProps {
  userId: string;
  deletion: PendingDeletion;
}

export function DeletionScreen({ userId, deletion }: DeletionScreenProps): ReactElement {
  const { hasFailed, retry } = useDeletionRunner(userId, deletion);
  const signOut = useSignOut();
  const name = deletion.target === 'team' ? deletion.teamName : getText('deletion.account');
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView aria-live="polite" contentContainerStyle={styles.content}>
        {hasFailed ? (
          <EmptyCard
            icon="alert-outline"
            tint={tints.warning}
            title={getText('deletion.stalledTitle', { name })}
            message={getText('deletion.stalledBody')}
          >
            <AppButton label={getText('common.retry')} onPress={retry} />
            <AppButton variant="text" label={getText('deletion.signOut')} onPress={signOut} />
          </EmptyCard>
        ) : (
          <EmptyCard
            icon="trash-can-outline"
            tint={tints.error}
            title={getText('deletion.pendingTitle', { name })}
            message={getText('deletion.pendingBody')}
          >
            <ActivityIndicator aria-label={getText('common.loading')} color={colors.mutedText} />
          </EmptyCard>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
