import type { ReactElement } from 'react';

import { RootNavigator } from './RootNavigator';
import { StartupScreen } from '../screens/onboarding/StartupScreen';
import { DeletionScreen } from '../screens/settings/DeletionScreen';
import { usePendingDeletion } from '../stores/session/useDeletion';
import { useSession, useUserId } from '../stores/session/useSession';
import { useTeamSelection } from '../stores/session/useTeamSelection';
import { CurrentTeamContext } from '../stores/team/currentTeam';
import { useTeamLoader } from '../stores/team/useTeamLoader';

function TeamGate({ userId, teamId }: { userId: string; teamId: string }): ReactElement {
  const result = useTeamLoader(userId, teamId);
  if (!result.data) return <StartupScreen result={result} />;
  return (
    <CurrentTeamContext value={result.data}>
      <RootNavigator />
    </CurrentTeamContext>
  );
}

function SelectionGate({ userId }: { userId: string }): ReactElement {
  const selection = useTeamSelection(userId);
  const openTeamCallCount = useSession((session) => session.openTeamCallCount);
  if (selection.data === undefined) return <StartupScreen result={selection} />;
  if (selection.data === null) return <RootNavigator />;
  return <TeamGate key={openTeamCallCount} userId={userId} teamId={selection.data} />;
}

/** A deletion replaces the navigator, so that no screen or effect writes to the data being deleted. */
function AccountGate({ userId }: { userId: string }): ReactElement {
  const pendingDeletion = usePendingDeletion(userId);
  if (pendingDeletion === undefined) return <StartupScreen />;
  if (pendingDeletion) return <DeletionScreen userId={userId} deletion={pendingDeletion} />;
  return <SelectionGate userId={userId} />;
}

/** Mounts a new navigator for each account and team, once their data has loaded. */
export function SessionGate(): ReactElement {
  const isRestoring = useSession((session) => session.isRestoring);
  const userId = useUserId();
  if (isRestoring) return <StartupScreen />;
  return userId ? <AccountGate key={userId} userId={userId} /> : <RootNavigator />;
}
