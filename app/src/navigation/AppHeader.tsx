import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { getContrastTextColor, LIGHT_TEXT_COLOR } from '@varsity99/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, getTranslucentColor, pillRadius, spacing, touchTargetSize } from '../../theme';
import { AppText } from '../components/base/AppText';
import { BrandMark } from '../components/base/BrandMark';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { SquareIconButton } from '../components/base/SquareIconButton';
import { Touchable } from '../components/base/Touchable';
import { OfflineBanner } from '../components/feedback/OfflineBanner';
import { Fill, Row } from '../components/layout/Row';
import { HeaderGradient } from '../components/team/HeaderGradient';
import { TeamLogo } from '../components/team/TeamLogo';
import { useOptionalTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';

const LOGO_SIZE = 36;

export function AppHeader({ navigation, options, back }: NativeStackHeaderProps): ReactElement {
  const currentTeam = useOptionalTeam();
  const { top } = useSafeAreaInsets();
  const primaryColor = currentTeam?.team.primaryColor;
  const color = getContrastTextColor(primaryColor ?? colors.brand);
  const buttonColors = { color, backgroundColor: getTranslucentColor(color) };

  function openSettings(): void {
    navigation.navigate('Settings');
  }

  return (
    <View>
      <StatusBar style={color === LIGHT_TEXT_COLOR ? 'light' : 'dark'} />
      <HeaderGradient testID="header" primaryColor={primaryColor} style={{ paddingTop: top }}>
        <Row gap={spacing.md} style={styles.bar}>
          {back && (
            <SquareIconButton
              icon="arrow-left"
              label={getText('common.back')}
              onPress={navigation.goBack}
              {...buttonColors}
            />
          )}
          {currentTeam ? (
            <TeamLogo
              teamName={currentTeam.team.name}
              logoUrl={currentTeam.logoUrl}
              size={LOGO_SIZE}
              textColor={color}
            />
          ) : (
            <BrandMark size={LOGO_SIZE} />
          )}
          <Fill>
            <AppText
              variant="subheading"
              role="heading"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {options.title}
            </AppText>
            {currentTeam && !back && (
              <AppText variant="helper" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {currentTeam.season.name}
              </AppText>
            )}
          </Fill>
          {!back && !currentTeam && (
            <SquareIconButton
              icon="cog-outline"
              label={getText('common.settings')}
              onPress={openSettings}
              {...buttonColors}
            />
          )}
          {!back && currentTeam && (
            <Touchable
              aria-label={getText('common.settings')}
              onPress={openSettings}
              style={[styles.avatarButton, { backgroundColor: buttonColors.backgroundColor }]}
            >
              <MemberAvatar member={currentTeam.viewer} size={LOGO_SIZE} />
            </Touchable>
          )}
        </Row>
      </HeaderGradient>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: touchTargetSize + 2 * spacing.sm, paddingHorizontal: spacing.md },
  avatarButton: { alignItems: 'center', justifyContent: 'center', borderRadius: pillRadius },
});
