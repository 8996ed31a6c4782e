import {
  BADGE_CODES,
  CATEGORIES,
  getContrastTextColor,
  getGradientShade,
  type BadgeCode,
  type RatedPlayer,
} from '@varsity99/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CARD_STRIPES, getOvrCardColors } from './ovrCardArtwork';
import { colors, cornerRadius, getTranslucentColor, pillRadius, spacing } from '../../../theme';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';
import { BadgeEmblem } from '../badges/BadgeEmblem';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';
import { TeamLogo } from '../team/TeamLogo';

function CornerStripes({ color }: { color: string }): ReactElement {
  const { width, height, layers } = CARD_STRIPES;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.stripes}
      aria-hidden
    >
      {layers.map(({ path, opacity }) => (
        <Path key={path} d={path} fill={color} opacity={opacity} />
      ))}
    </Svg>
  );
}

function EarnedBadges({ badgeCodes }: { badgeCodes: readonly BadgeCode[] }): ReactElement {
  return (
    <Row isWrapping gap={spacing.xs} style={styles.badges}>
      {BADGE_CODES.filter((badgeCode) => badgeCodes.includes(badgeCode)).map((badgeCode) => (
        <Row key={badgeCode} gap={spacing.xs} style={styles.badge}>
          <BadgeEmblem badgeCode={badgeCode} size={20} />
          <AppText variant="chip">{getText(`badgeNames.${badgeCode}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

export function OvrCard({ player }: { player: RatedPlayer }): ReactElement {
  const { team, season, logoUrl } = useCurrentTeam();
  const { stats } = player;
  const { primaryColor, secondaryColor } = getOvrCardColors(team, stats.badgeCodes);
  const color = getContrastTextColor(primaryColor);

  return (
    <LinearGradient
      colors={[getGradientShade(primaryColor), primaryColor]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.card}
    >
      <CornerStripes color={secondaryColor} />
      <Row style={styles.teamLine}>
        <TeamLogo teamName={team.name} logoUrl={logoUrl} size={40} textColor={color} />
        <Fill>
          <AppText variant="sectionLabel" color={color}>
            {team.name}
          </AppText>
          <AppText variant="helper" color={color}>
            {season.name}
          </AppText>
        </Fill>
      </Row>
      <Row
        accessible
        aria-label={getText('profile.ovrLabel', { ovr: stats.ovr })}
        style={styles.ovrLine}
      >
        <AppText color={color} allowFontScaling={false} style={styles.ovr}>
          {stats.ovr}
        </AppText>
        <AppText variant="title" color={color}>
          {getText('common.ovr')}
        </AppText>
      </Row>
      <View>
        <AppText variant="title" color={color} role="heading">
          {player.displayName}
        </AppText>
        <AppText color={color}>{formatPlayerDetails(player) || team.sport}</AppText>
      </View>
      <View style={[styles.ratings, { backgroundColor: getTranslucentColor(color) }]}>
        {CATEGORIES.map((category) => {
          const values = {
            category: getText(`categories.${category}`),
            rating: stats.categoryRatings[category],
          };
          return (
            <View
              key={category}
              accessible
              aria-label={getText('profile.ratingLabel', values)}
              style={styles.rating}
            >
              <AppText variant="title" color={color}>
                {values.rating}
              </AppText>
              <AppText variant="helper" color={color}>
                {values.category}
              </AppText>
            </View>
          );
        })}
      </View>
      {stats.badgeCodes.length > 0 && <EarnedBadges badgeCodes={stats.badgeCodes} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: cornerRadius, overflow: 'hidden' },
  stripes: { position: 'absolute', top: 0, right: 0 },
  teamLine: { marginRight: 100 },
  ovrLine: { alignItems: 'baseline' },
  ovr: { fontSize: 104, lineHeight: 108, fontWeight: '900', letterSpacing: -2 },
  ratings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: cornerRadius,
  },
  rating: { flexGrow: 1, alignItems: 'center', padding: spacing.xs },
  badges: { rowGap: spacing.xs },
  badge: {
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: pillRadius,
  },
});
