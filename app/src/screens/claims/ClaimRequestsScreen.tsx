import {
  countOpenSlots,
  listUnclaimedPlayers,
  suggestClaimMatches,
  type CallableInput,
  type ClaimRequest,
  type Member,
} from '@varsity99/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CardList } from '../../components/layout/CardList';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ClaimRequestItem, type ClaimCommand } from '../../listitems/ClaimRequestItem';
import { ConfirmMatchesDialog, LinkClaimDialog, type ClaimMatch } from '../../modals/ClaimDialogs';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import type { ScreenProps } from '../../navigation/routes';
import { usePendingClaimRequests } from '../../stores/claims/useClaimRequests';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

type Decisions = CallableInput<'resolveClaimRequests'>['decisions'];

/** A dialog holds its own records, so that a request that arrives meanwhile is not confirmed. */
type DialogState =
  | { type: 'confirmAll'; matches: ClaimMatch[] }
  | { type: 'pick'; request: ClaimRequest }
  | { type: 'admit' | 'decline'; request: ClaimRequest };

interface Suggestion {
  request: ClaimRequest;
  player: Member | null;
}

/** Oldest first, so that a new request moves no button. */
function listSuggestions(
  requests: readonly ClaimRequest[],
  unclaimedPlayers: readonly Member[],
): Suggestion[] {
  const players = suggestClaimMatches(requests, unclaimedPlayers);
  return requests
    .map((request, index) => ({ request, player: players[index] ?? null }))
    .sort((left, right) => left.request.createdAt - right.request.createdAt);
}

/** Whether a request in `dialog` was withdrawn, changed or resolved by another coach. */
function isDialogStale(dialog: DialogState, pendingRequests: readonly ClaimRequest[]): boolean {
  const entries = dialog.type === 'confirmAll' ? dialog.matches : [dialog];
  return entries.some(({ request }) => !pendingRequests.includes(request));
}

export function ClaimRequestsScreen({ navigation }: ScreenProps<'ClaimRequests'>): ReactElement {
  const { team } = useCurrentTeam();
  const requests = usePendingClaimRequests();
  const resolveClaimRequests = useCallable('resolveClaimRequests');
  const showToast = useShowToast();
  const [dialog, setDialog] = useState<DialogState | null>(null);
  if (dialog && isDialogStale(dialog, requests.data ?? [])) setDialog(null);

  const unclaimedPlayers = useMemo(() => listUnclaimedPlayers(team), [team]);
  const suggestions = useMemo(
    () => listSuggestions(requests.data ?? [], unclaimedPlayers),
    [requests.data, unclaimedPlayers],
  );
  const suggestedMatches = suggestions.flatMap(({ request, player }) =>
    player ? [{ request, player }] : [],
  );
  const canAdmit = countOpenSlots(team, 'player') > 0;

  const resolveAction = useAction(async (decisions: Decisions, successMessage: string) => {
    await resolveClaimRequests({ teamId: team.id, decisions });
    showToast({ message: successMessage });
  });

  function closeDialog(): void {
    setDialog(null);
  }

  function linkMatches(matches: ClaimMatch[]): void {
    closeDialog();
    void resolveAction.run(
      matches.map(({ request: { userId }, player: { membershipId } }) => ({
        action: 'link',
        userId,
        membershipId,
      })),
      getText('claimRequests.linked', { count: matches.length }),
    );
  }

  function submitDecision(
    action: 'admit' | 'decline',
    { userId, displayName }: ClaimRequest,
  ): void {
    closeDialog();
    void resolveAction.run(
      [{ action, userId }],
      getText(`claimRequests.${action}.success`, { name: displayName }),
    );
  }

  function handleCommand(command: ClaimCommand, { request, player }: Suggestion): void {
    if (command !== 'confirm') setDialog({ type: command, request });
    else if (player) linkMatches([{ request, player }]);
  }

  if (suggestions.length === 0) {
    return (
      <ScrollScreen>
        {requests.data ? (
          <EmptyCard
            icon="account-check-outline"
            title={getText('claimRequests.emptyTitle')}
            message={getText('claimRequests.emptyBody')}
          >
            <AppButton label={getText('common.done')} onPress={navigation.goBack} />
          </EmptyCard>
        ) : (
          <QueryFallback result={requests} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <>
      <CardList
        data={suggestions}
        keyExtractor={({ request }) => request.userId}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="secondary">{getText('claimRequests.introduction')}</AppText>
            {!canAdmit && <Notice tone="warning" message={getText('claimRequests.teamFull')} />}
          </View>
        }
        renderItem={({ item: suggestion }) => (
          <ClaimRequestItem
            request={suggestion.request}
            suggestedPlayer={suggestion.player}
            canPick={unclaimedPlayers.length > 0}
            canAdmit={canAdmit}
            isDisabled={resolveAction.isPending}
            onCommand={(command) => handleCommand(command, suggestion)}
          />
        )}
      />
      {suggestedMatches.length > 1 && (
        <ScreenFooter>
          <AppButton
            icon="check-all"
            label={getText('claimRequests.confirmAll.open', { count: suggestedMatches.length })}
            isLoading={resolveAction.isPending}
            onPress={() => setDialog({ type: 'confirmAll', matches: suggestedMatches })}
          />
        </ScreenFooter>
      )}
      {dialog?.type === 'confirmAll' && (
        <ConfirmMatchesDialog
          matches={dialog.matches}
          onLink={linkMatches}
          onCancel={closeDialog}
        />
      )}
      {dialog?.type === 'pick' && (
        <LinkClaimDialog
          request={dialog.request}
          players={unclaimedPlayers}
          onLink={linkMatches}
          onCancel={closeDialog}
        />
      )}
      {(dialog?.type === 'admit' || dialog?.type === 'decline') && (
        <ConfirmDialog
          title={getText(`claimRequests.${dialog.type}.title`, {
            name: dialog.request.displayName,
          })}
          message={getText(`claimRequests.${dialog.type}.message`)}
          confirmLabel={getText(`claimRequests.${dialog.type}.confirm`)}
          isDestructive={dialog.type === 'decline'}
          onConfirm={() => submitDecision(dialog.type, dialog.request)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.md } });
