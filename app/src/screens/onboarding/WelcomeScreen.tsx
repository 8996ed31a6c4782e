import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AuthCard } from './AuthCard';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { BrandMark } from '../../components/base/BrandMark';
import { KeyboardSafeView } from '../../components/layout/KeyboardSafeView';
import { HeaderGradient } from '../../components/team/HeaderGradient';
import { getText } from '../../translations';

export function WelcomeScreen(): ReactElement {
  return (
    <HeaderGradient style={styles.screen}>
      <StatusBar style="light" />
      <KeyboardSafeView>
        <SafeAreaView style={styles.screen}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <BrandMark size={88} />
              <AppText
                role="heading"
                color={colors.onPrimary}
                maxFontSizeMultiplier={1.4}
                style={styles.name}
              >
                {getText('common.appName')}
              </AppText>
              <AppText color={colors.onPrimary} isCentered>
                {getText('welcome.tagline')}
              </AppText>
            </View>
            <AuthCard />
          </ScrollView>
        </SafeAreaView>
      </KeyboardSafeView>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 * spacing.xl },
  name: { fontSize: 36, lineHeight: 44, fontWeight: '900' },
});
