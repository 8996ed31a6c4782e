import { useState, type ReactElement } from 'react';

import { AppButton } from '../../components/base/AppButton';
import { APPEARANCE_BY_CLAIM_STATUS } from '../../components/claims/OwnClaimLinks';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { PlayerDetailsItem } from '../../listitems/PlayerDetailsItem';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnClaimRequests } from '../../stores/claims/useClaimRequests';
import { useOpenTeamOnMembership } from '../../stores/session/useNewTeam';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

export function ClaimWaitingScreen({
  navigation,
  route,
}: ScreenProps<'ClaimWaiting'>): ReactElement {
  const { teamId } = route.params;
  const leaveTeam = useCallable('leaveTeam');
  const requests = useOwnClaimRequests();
  const request = requests.data?.find((candidate) => candidate.teamId === teamId);
  const [isConfirming, setIsConfirming] = useState(false);
  useOpenTeamOnMembership(teamId, 'joined');

  // The listener can deliver a new request after joinTeam has replied.
  const [hasLoadedRequest, setHasLoadedRequest] = useState(false);
  if (request && !hasLoadedRequest) setHasLoadedRequest(true);

  const withdrawAction = useAction(async () => {
    await leaveTeam({ teamId });
    if (navigation.isFocused()) navigation.goBack();
  });

  const joinAgainButton = (
    <AppButton
      label={getText('claimWaiting.joinAgain')}
      onPress={() => navigation.replace('JoinTeam')}
    />
  );

  if (!request) {
    return (
      <ScrollScreen>
        {hasLoadedRequest && !withdrawAction.isPending ? (
          <EmptyCard
            icon="account-off-outline"
            title={getText('claimWaiting.closed.title')}
            message={getText('claimWaiting.closed.message')}
          >
            {joinAgainButton}
          </EmptyCard>
        ) : (
          <QueryFallback result={requests} />
        )}
      </ScrollScreen>
    );
  }

  const isDeclined = request.status === 'declined';
  return (
    <ScrollScreen
      footer={
        <AppButton
          variant={isDeclined ? 'secondary' : 'destructive'}
          label={getText(`claimWaiting.${request.status}.withdraw`)}
          isLoading={withdrawAction.isPending}
          onPress={isDeclined ? withdrawAction.run : () => setIsConfirming(true)}
        />
      }
    >
      <EmptyCard
        {...APPEARANCE_BY_CLAIM_STATUS[request.status]}
        title={getText(`claimWaiting.${request.status}.title`)}
        message={getText(`claimWaiting.${request.status}.message`)}
      >
        {isDeclined && joinAgainButton}
      </EmptyCard>
      <Card title={getText('claimWaiting.sentAs')}>
        <PlayerDetailsItem player={request} />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={getText('claimWaiting.withdrawal.title')}
          message={getText('claimWaiting.withdrawal.message')}
          confirmLabel={getText('claimWaiting.withdrawal.confirm')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            void withdrawAction.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
