import {
  cleanSingleLine,
  findLikelyDuplicates,
  listActivePlayers,
  type LikelyDuplicate,
  type PlayerDetails,
} from '@varsity99/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { formatDuplicate } from './importDraft';
import { RosterCapacityCard } from './RosterCapacityCard';
import { AppButton } from '../../components/base/AppButton';
import {
  PlayerDetailFields,
  type PlayerFormValues,
} from '../../components/forms/PlayerDetailFields';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

interface ManualSourceProps {
  form: UseFormReturn<PlayerFormValues, unknown, PlayerDetails>;
}

interface DuplicateWarning {
  player: PlayerDetails;
  duplicate: LikelyDuplicate;
}

/** Adds one player, then clears the form for the next. */
export function ManualSource({ form }: ManualSourceProps): ReactElement {
  const { team } = useCurrentTeam();
  const importPlayers = useCallable('importPlayers');
  const showToast = useShowToast();
  const [warning, setWarning] = useState<DuplicateWarning | null>(null);
  // A retry keeps its id. Edited details get a new one, since the server skips an id that exists.
  const idsByDetailsRef = useRef(new Map<string, string>());

  const submitAction = useAction(async (player: PlayerDetails) => {
    const detailsKey = JSON.stringify(player);
    const membershipId = idsByDetailsRef.current.get(detailsKey) ?? randomUUID();
    idsByDetailsRef.current.set(detailsKey, membershipId);
    await importPlayers({ teamId: team.id, players: [{ membershipId, ...player }] });
    idsByDetailsRef.current.delete(detailsKey);
    const isNextNameTyped = cleanSingleLine(form.getValues('displayName')) !== player.displayName;
    if (!isNextNameTyped) form.reset();
    showToast({ message: getText('rosterImport.manual.added', { name: player.displayName }) });
  });

  function addUnlessDuplicate(player: PlayerDetails): void {
    const [duplicate] = findLikelyDuplicates([player], listActivePlayers(team));
    if (duplicate) setWarning({ player, duplicate });
    else void submitAction.run(player);
  }

  return (
    <ScrollScreen
      footer={
        <AppButton
          label={getText('rosterImport.manual.submit')}
          isLoading={submitAction.isPending}
          onPress={form.handleSubmit(addUnlessDuplicate)}
        />
      }
    >
      <Card>
        <PlayerDetailFields control={form.control} />
      </Card>
      <RosterCapacityCard />
      {warning && (
        <ConfirmDialog
          title={getText('rosterImport.manual.duplicateTitle')}
          message={formatDuplicate(warning.duplicate)}
          confirmLabel={getText('rosterImport.manual.addAnyway')}
          onConfirm={() => {
            setWarning(null);
            void submitAction.run(warning.player);
          }}
          onCancel={() => setWarning(null)}
        />
      )}
    </ScrollScreen>
  );
}
