import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing, tints } from '../../../theme';
import { EmptyCard } from '../../components/feedback/EmptyCard';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the whole app. It needs no store and no navigator. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyCard icon="alert-circle-outline" tint={tints.error} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
