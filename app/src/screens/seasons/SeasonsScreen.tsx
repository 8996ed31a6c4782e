import { isHeadCoachRole, type Season } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { IconCircle } from '../../components/base/IconCircle';
import { TintedChip } from '../../components/base/TintedChip';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TeamBanner } from '../../components/team/TeamBanner';
import { RequestDialog } from '../../modals/RequestDialog';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../stores/session/useSession';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { formatLongDate } from '../../translations/formats';

function formatSeasonDates({ startDate, endDate }: Season): string {
  const start = formatLongDate(startDate);
  return endDate === null
    ? getText('seasons.since', { date: start })
    : getText('seasons.dateRange', { start, end: formatLongDate(endDate) });
}

export function SeasonsScreen({ navigation }: ScreenProps<'Seasons'>): ReactElement {
  const { team, logoUrl, viewer, seasons, season: viewedSeason } = useCurrentTeam();
  const viewSeason = useSession((session) => session.viewSeason);
  const endSeason = useCallable('endSeason');
  const [seasonToEnd, setSeasonToEnd] = useState<Season | null>(null);
  const isHeadCoach = isHeadCoachRole(viewer.role);
  const activeSeason = seasons.find(({ status }) => status === 'active');
  const closedSeasons = seasons.filter(({ status }) => status === 'closed');

  function openSeason({ id }: Season): void {
    // Null follows the newest season, so that Home moves on when the next one starts.
    viewSeason(id === seasons[0]?.id ? null : id);
    navigation.popToTop();
  }

  return (
    <ScrollScreen>
      {activeSeason ? (
        <Card title={getText('seasons.active')}>
          <TeamBanner
            teamName={team.name}
            title={activeSeason.name}
            subtitle={formatSeasonDates(activeSeason)}
            logoUrl={logoUrl}
            teamColors={team}
          />
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={getText('seasons.open')}
              onPress={() => openSeason(activeSeason)}
            />
            {isHeadCoach && (
              <AppButton
                variant="destructive"
                label={getText('seasons.end')}
                onPress={() => setSeasonToEnd(activeSeason)}
              />
            )}
          </ButtonRow>
        </Card>
      ) : (
        <EmptyCard
          icon="flag-checkered"
          title={getText('seasons.betweenTitle')}
          message={getText(isHeadCoach ? 'seasons.betweenHead' : 'seasons.betweenMember')}
        >
          {isHeadCoach && (
            <AppButton
              label={getText('seasons.startNext')}
              onPress={() => navigation.navigate('StartSeason')}
            />
          )}
        </EmptyCard>
      )}
      <Card title={getText('seasons.pastSection')}>
        {closedSeasons.length === 0 && (
          <AppText variant="secondary">{getText('seasons.noPastSeasons')}</AppText>
        )}
        {closedSeasons.map((season) => (
          <ListRow
            key={season.id}
            title={season.name}
            subtitle={formatSeasonDates(season)}
            leading={<IconCircle icon="history" tint={tints.neutral} />}
            trailing={
              season.id === viewedSeason.id ? (
                <TintedChip label={getText('seasons.viewing')} />
              ) : undefined
            }
            onPress={() => openSeason(season)}
          />
        ))}
      </Card>
      {seasonToEnd && (
        <RequestDialog
          title={getText('seasons.endTitle', { season: seasonToEnd.name })}
          message={getText('seasons.endMessage')}
          confirmLabel={getText('seasons.endConfirm')}
          isDestructive
          sendRequest={() => endSeason({ teamId: team.id, seasonId: seasonToEnd.id })}
          successMessage={getText('seasons.ended', { season: seasonToEnd.name })}
          onClose={() => setSeasonToEnd(null)}
        />
      )}
    </ScrollScreen>
  );
}
