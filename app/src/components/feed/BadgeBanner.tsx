import type { BadgeCode } from '@varsity99/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { badgeTints, cornerRadius, spacing } from '../../../theme';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { BadgeEmblem } from '../badges/BadgeEmblem';
import { formatBadgeRule } from '../badges/badgeTexts';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

export function BadgeBanner({ badgeCode }: { badgeCode: BadgeCode }): ReactElement {
  const { tier } = useCurrentTeam().team;
  const tint = badgeTints[badgeCode];
  return (
    <LinearGradient
      colors={[tint.border, tint.fill]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <Row gap={spacing.md}>
        <BadgeEmblem badgeCode={badgeCode} size={64} />
        <Fill>
          <AppText variant="subheading" color={tint.text}>
            {getText('feed.badgeUnlocked', { badge: getText(`badgeNames.${badgeCode}`) })}
          </AppText>
          <AppText color={tint.text}>{formatBadgeRule(badgeCode, tier)}</AppText>
        </Fill>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: cornerRadius } });
