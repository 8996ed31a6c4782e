import { getContrastTextColor, type TeamColors } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { cornerRadius, spacing } from '../../../theme';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';
import { HeaderGradient } from '../team/HeaderGradient';
import { TeamLogo } from '../team/TeamLogo';

const STRIPES_SIZE = 72;

interface TeamBannerProps {
  teamName: string;
  title?: string;
  subtitle: string;
  logoUrl: string | null;
  teamColors: TeamColors;
}

/** A team's name, logo and both colors. */
export function TeamBanner({
  teamName,
  title = teamName,
  subtitle,
  logoUrl,
  teamColors: { primaryColor, secondaryColor },
}: TeamBannerProps): ReactElement {
  const color = getContrastTextColor(primaryColor);
  return (
    <HeaderGradient testID="team-banner" primaryColor={primaryColor} style={styles.banner}>
      <Svg width={STRIPES_SIZE} height={STRIPES_SIZE} style={styles.stripes} aria-hidden>
        <Path d="M28 0h24l20 20v24z" fill={secondaryColor} />
        <Path d="M10 0h9l53 53v9z" fill={secondaryColor} opacity={0.55} />
      </Svg>
      <Row gap={spacing.md}>
        <TeamLogo teamName={teamName} logoUrl={logoUrl} size={64} textColor={color} />
        <Fill style={styles.names}>
          <AppText variant="heading" color={color} numberOfLines={2}>
            {title}
          </AppText>
          <AppText color={color} numberOfLines={2}>
            {subtitle}
          </AppText>
        </Fill>
      </Row>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: cornerRadius, overflow: 'hidden' },
  stripes: { position: 'absolute', top: 0, right: 0 },
  names: { marginRight: spacing.xl },
});
