import { previewNewBadges, type ScoringSettings, type Season } from '@varsity99/core';
import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { BadgeEmblem } from '../components/badges/BadgeEmblem';
import { Notice } from '../components/feedback/Notice';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { Row } from '../components/layout/Row';
import { PlayerDetailsItem } from '../listitems/PlayerDetailsItem';
import { useScoredPlayers } from '../stores/team/useScoredPlayers';
import { getText } from '../translations';

interface BadgePreviewDialogProps {
  season: Season;
  settings: Omit<ScoringSettings, 'timeZone'>;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Lists the badges that saving `settings` grants. Saving stays disabled until they are known. */
export function BadgePreviewDialog({
  season,
  settings,
  ...handlers
}: BadgePreviewDialogProps): ReactElement {
  const players = useScoredPlayers(season.id);
  const earners = (players.data ?? [])
    .map((player) => ({ player, badgeCodes: previewNewBadges(player.stats, settings) }))
    .filter(({ badgeCodes }) => badgeCodes.length > 0);

  return (
    <ConfirmDialog
      title={getText('scoringSettings.preview.title')}
      message={getText('scoringSettings.preview.message', { season: season.name })}
      confirmLabel={getText('common.save')}
      isConfirmDisabled={!players.data}
      {...handlers}
    >
      {players.data ? (
        <Notice
          tone={earners.length > 0 ? 'warning' : 'info'}
          icon="medal-outline"
          message={getText('scoringSettings.preview.earners', { count: earners.length })}
        />
      ) : (
        <QueryFallback result={players} />
      )}
      {earners.map(({ player, badgeCodes }) => (
        <PlayerDetailsItem
          key={player.membershipId}
          player={player}
          subtitle={[
            ...badgeCodes.map((badgeCode) => getText(`badgeNames.${badgeCode}`)),
            ...(player.status === 'removed' ? [getText('common.formerPlayer')] : []),
          ].join(' · ')}

          trailing={
            <Row gap={0}>
              {badgeCodes.map((badgeCode) => (
                <BadgeEmblem key={badgeCode} badgeCode={badgeCode} size={32} />
              ))}
            </Row>
          }
        />
      ))}
    </ConfirmDialog>
  );
}
