import {
  BADGE_CODES,
  CATEGORIES,
  computeCategoryRating,
  computeOvr,
  DEFAULT_RATING_SCALE,
  isStaffRole,
  mapCategories,
  ZERO_STATS,
  type Category,
  type StatsWithBadges,
  type TutorialCardName,
} from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryTints, colors, spacing, tints } from '../../../theme';
import { BadgeEmblem } from '../../components/badges/BadgeEmblem';
import { AppIcon } from '../../components/base/AppIcon';
import { AppText } from '../../components/base/AppText';
import { CATEGORY_ICONS, CategoryChip } from '../../components/base/CategoryChip';
import { IconCircle } from '../../components/base/IconCircle';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { TintedChip } from '../../components/base/TintedChip';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { RowCard } from '../../components/layout/RowCard';
import { OvrCard } from '../../components/player/OvrCard';
import { OvrValue } from '../../components/player/OvrValue';
import { TeamBanner } from '../../components/team/TeamBanner';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const SAMPLE_PLAYERS = [
  { nameKey: 'first', ovr: 84 },
  { nameKey: 'second', ovr: 79 },
  { nameKey: 'third', ovr: 72 },
] as const;

const SAMPLE_POINTS = { performance: 520, classroom: 310, program: 240, citizen: 400 };

const SAMPLE_STATS: StatsWithBadges = {
  ...ZERO_STATS,
  categoryRatings: mapCategories((category) =>
    computeCategoryRating(SAMPLE_POINTS[category], DEFAULT_RATING_SCALE),
  ),
  ovr: computeOvr(SAMPLE_POINTS, DEFAULT_RATING_SCALE),
};

interface SamplePlayerRowProps {
  nameKey?: (typeof SAMPLE_PLAYERS)[number]['nameKey'];
  rank?: number;
  trailing?: ReactElement;
}

function SamplePlayerRow({
  nameKey = 'first',
  rank,
  trailing,
}: SamplePlayerRowProps): ReactElement {
  const displayName = getText(`tutorial.samples.${nameKey}`);
  return (
    <ListRow
      title={displayName}
      leading={
        <>
          {rank !== undefined && <AppText variant="heading">{rank}</AppText>}
          <MemberAvatar member={{ membershipId: displayName, displayName }} />
        </>
      }
      trailing={trailing}
    />
  );
}

function InviteIllustration(): ReactElement {
  return (
    <Card style={styles.centered}>
      <AppText variant="sectionLabel">{getText('settings.codes')}</AppText>
      <AppIcon name="qrcode" size={120} />
      <Row>
        {SAMPLE_PLAYERS.map(({ nameKey }) => getText(`tutorial.samples.${nameKey}`)).map(
          (displayName) => (
            <MemberAvatar key={displayName} member={{ membershipId: displayName, displayName }} />
          ),
        )}
        <IconCircle icon="plus" tint={tints.neutral} />
      </Row>
    </Card>
  );
}

function AwardIllustration({ category }: { category: Category }): ReactElement {
  return (
    <Card>
      <SamplePlayerRow />
      <View style={styles.centered}>
        <CategoryChip category={category} />
        <Row gap={spacing.xl}>
          <IconCircle icon="minus" tint={tints.neutral} />
          <AppText
            color={categoryTints[category].text}
            allowFontScaling={false}
            style={styles.points}
          >
            +8
          </AppText>
          <IconCircle icon="plus" tint={tints.neutral} />
        </Row>
      </View>
    </Card>
  );
}

function PostIllustration({ isPublic }: { isPublic: boolean }): ReactElement {
  const category = isPublic ? 'performance' : 'classroom';
  return (
    <Card>
      <SamplePlayerRow
        trailing={
          <AppText variant="title" color={categoryTints[category].text}>
            +8
          </AppText>
        }
      />
      <AppText>
        {getText(isPublic ? 'tutorial.samples.publicNote' : 'tutorial.samples.privateNote')}
      </AppText>
      <Row isWrapping>
        <CategoryChip category={category} />
        {isPublic ? (
          <TintedChip icon="hand-clap" label="14" tint={tints.warning} />
        ) : (
          <TintedChip icon="lock" label={getText('feed.private')} tint={tints.neutral} />
        )}
      </Row>
    </Card>
  );
}

function RatingIllustration(): ReactElement {
  const { viewer } = useCurrentTeam();
  const displayName = isStaffRole(viewer.role)
    ? getText('tutorial.samples.first')
    : viewer.displayName;
  return (
    <Card style={styles.cardFrame}>
      <OvrCard player={{ ...viewer, displayName, stats: SAMPLE_STATS }} />
    </Card>
  );
}

function CategoriesIllustration(): ReactElement {
  return (
    <Card>
      {CATEGORIES.map((category) => (
        <ListRow
          key={category}
          title={getText(`categories.${category}`)}
          subtitle={getText(`categoryDescriptions.${category}`)}
          leading={<IconCircle icon={CATEGORY_ICONS[category]} tint={categoryTints[category]} />}
        />
      ))}
    </Card>
  );
}

function PlayerListIllustration({ isRanked }: { isRanked: boolean }): ReactElement {
  return (
    <>
      {SAMPLE_PLAYERS.map(({ nameKey, ovr }, index) => (
        <RowCard key={nameKey} style={isRanked && index === 0 && styles.leader}>
          <SamplePlayerRow
            nameKey={nameKey}
            rank={isRanked ? index + 1 : undefined}
            trailing={<OvrValue ovr={ovr} />}
          />
        </RowCard>
      ))}
    </>
  );
}

function BadgesIllustration(): ReactElement {
  return (
    <Card>
      {BADGE_CODES.map((badgeCode) => (
        <ListRow
          key={badgeCode}
          title={getText(`badgeNames.${badgeCode}`)}
          subtitle={getText(`tutorial.samples.badges.${badgeCode}`)}
          leading={<BadgeEmblem badgeCode={badgeCode} size={68} />}
        />
      ))}
    </Card>
  );
}

function BrandingIllustration(): ReactElement {
  const { team, logoUrl } = useCurrentTeam();
  return (
    <Card>
      <TeamBanner teamName={team.name} subtitle={team.sport} logoUrl={logoUrl} teamColors={team} />
      <ListRow
        title={getText('teamSettings.branding')}
        leading={<IconCircle icon="palette-outline" tint={tints.warning} />}
      />
      <ListRow
        title={getText('seasons.title')}
        leading={<IconCircle icon="calendar-range" tint={tints.success} />}
      />
    </Card>
  );
}

export const ILLUSTRATION_BY_CARD: Record<TutorialCardName, ReactElement> = {
  invite: <InviteIllustration />,
  award: <AwardIllustration category="performance" />,
  classroom: <AwardIllustration category="classroom" />,
  ratings: <RatingIllustration />,
  ownRating: <RatingIllustration />,
  categories: <CategoriesIllustration />,
  feed: <PostIllustration isPublic />,
  privacy: <PostIllustration isPublic={false} />,
  leaderboards: <PlayerListIllustration isRanked />,
  roster: <PlayerListIllustration isRanked={false} />,
  badges: <BadgesIllustration />,
  branding: <BrandingIllustration />,
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  points: { fontSize: 72, lineHeight: 96, fontWeight: '900' },
  cardFrame: { padding: 2, marginHorizontal: -spacing.md },
  leader: { backgroundColor: tints.warning.fill, borderColor: colors.gold, borderWidth: 2 },
});
