import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { cornerRadius, getTranslucentColor } from '../../../theme';
import { getText } from '../../translations';
import { formatInitials } from '../../translations/formats';
import { AppText } from '../base/AppText';

interface TeamLogoProps {
  teamName: string;
  logoUrl: string | null;
  size: number;
  /** The color of the initials that replace a missing logo. */
  textColor: string;
}

/** A logo has no backdrop, so that the team's color shows through its transparent parts. */
export function TeamLogo({ teamName, logoUrl, size, textColor }: TeamLogoProps): ReactElement {
  const frame = { width: size, height: size, borderRadius: cornerRadius };
  if (logoUrl) {
    return (
      <Image
        accessible
        role="img"
        aria-label={getText('common.teamLogo', { team: teamName })}
        source={{ uri: logoUrl }}
        style={frame}
      />
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.tile, frame, { backgroundColor: getTranslucentColor(textColor) }]}
    >
      <AppText
        variant="title"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size }}
      >
        {formatInitials(teamName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
