import {
  BADGE_CODES,
  BADGE_RULES,
  getBadgeProgress,
  type BadgeCode,
  type RatedPlayer,
} from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BadgeEmblem } from './BadgeEmblem';
import { formatBadgeRule, isBadgeMetricVisible } from './badgeTexts';
import { badgeTints, colors, emblemColors, spacing } from '../../../theme';
import { useEarnedBadges } from '../../stores/profile/useEarnedBadges';
import { useCurrentTeam, useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatShortDate } from '../../translations/formats';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { FractionBar } from '../base/FractionBar';
import { Card } from '../layout/Card';
import { Fill, Row } from '../layout/Row';

interface BadgeProps {
  badgeCode: BadgeCode;
  player: RatedPlayer;
}

function BadgeProgress({ badgeCode, player }: BadgeProps): ReactElement {
  const { threshold } = BADGE_RULES[badgeCode];
  const value = getBadgeProgress(badgeCode, player.stats, useSeasonNow());
  return (
    <Row style={styles.progress}>
      <Fill>
        <FractionBar fraction={value / threshold} color={emblemColors[badgeCode].face} />
      </Fill>
      <AppText variant="chip">{getText('badges.progress', { value, threshold })}</AppText>
    </Row>
  );
}

function BadgeRow({ badgeCode, player }: BadgeProps): ReactElement {
  const { tier } = useCurrentTeam().team;
  const badge = useEarnedBadges(player.membershipId).data?.find(
    (candidate) => candidate.badgeCode === badgeCode,
  );
  const isLocked = !player.stats.badgeCodes.includes(badgeCode);
  const statusColor = isLocked ? colors.mutedText : badgeTints[badgeCode].text;
  const earnedText = badge
    ? getText('badges.earnedOn', { date: formatShortDate(badge.earnedAt) })
    : getText('badges.earned');

  return (
    <Row accessible gap={spacing.md}>
      <BadgeEmblem badgeCode={badgeCode} size={52} isLocked={isLocked} />
      <Fill>
        <Row isWrapping style={styles.titleLine}>
          <AppText variant="rowTitle">{getText(`badgeNames.${badgeCode}`)}</AppText>
          <Row gap={spacing.xs}>
            <AppIcon name={isLocked ? 'lock' : 'check-circle'} size={14} color={statusColor} />
            <AppText variant="chip" color={statusColor}>
              {isLocked ? getText('badges.locked') : earnedText}
            </AppText>
          </Row>
        </Row>
        <AppText variant="helper">{formatBadgeRule(badgeCode, tier)}</AppText>
        {isLocked && isBadgeMetricVisible(badgeCode, tier) && (
          <BadgeProgress badgeCode={badgeCode} player={player} />
        )}
      </Fill>
    </Row>
  );
}

export function BadgesCard({ player }: { player: RatedPlayer }): ReactElement {
  return (
    <Card title={getText('badges.title')}>
      {BADGE_CODES.map((badgeCode) => (
        <BadgeRow key={badgeCode} badgeCode={badgeCode} player={player} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: { justifyContent: 'space-between' },
  progress: { marginTop: spacing.xs },
});
