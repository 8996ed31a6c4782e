import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from './useSession';
import { closeLostTeams } from './useTeamSelection';
import { signOutAccount } from '../../data/auth';
import {
  readPendingDeletion,
  writePendingDeletion,
  type PendingDeletion,
} from '../../data/pendingDeletion';
import { invokeCallable } from '../../data/requests';
import { getText } from '../../translations';
import { useStores, type Stores } from '../storesContext';
import { createErrorToast, useAction, type ErrorCode } from '../useAction';

export type { PendingDeletion };

/** The refusals that a retry cannot fix. They cancel the deletion. */
const CANCELING_ERROR_CODES: readonly ErrorCode[] = ['ownsTeam', 'notAllowed'];

async function setPendingDeletion(
  { session }: Stores,
  pendingDeletion: PendingDeletion | null,
): Promise<void> {
  const { account } = session.getState();
  if (!account) return;
  session.setState({ pendingDeletion });
  await writePendingDeletion(account.userId, pendingDeletion);
}

async function completeDeletion(
  stores: Stores,
  userId: string,
  deletion: PendingDeletion,
): Promise<void> {
  const { auth, functions } = stores.services.firebase;
  // Data from before the deletion must not reach the screens that mount after it.
  stores.live.discard();
  if (deletion.target === 'account') {
    await invokeCallable(functions, 'deleteAccount', {});
    await signOutAccount(auth);
    return;
  }
  const { teamId, teamName } = deletion;
  await invokeCallable(functions, 'deleteTeam', { teamId });
  const remainingTeamIds = stores.session.getState().knownTeamIds.filter((id) => id !== teamId);
  closeLostTeams(stores, userId, remainingTeamIds);
  stores.toast.getState().showToast({ message: getText('deletion.done', { name: teamName }) });
  await setPendingDeletion(stores, null);
}

/** Yields the deletion in progress, which may date from before a restart. Undefined while loading. */
export function usePendingDeletion(userId: string): PendingDeletion | null | undefined {
  const { session } = useStores();
  useEffect(() => {
    void readPendingDeletion(userId).then((pendingDeletion) => {
      if (session.getState().account?.userId === userId) session.setState({ pendingDeletion });
    });
  }, [session, userId]);
  return useSession((state) => state.pendingDeletion);
}

/** Returns a function that records a confirmed deletion. `useDeletionRunner` then performs it. */
export function useStartDeletion(): (deletion: PendingDeletion) => Promise<void> {
  const stores = useStores();
  return (deletion) => setPendingDeletion(stores, deletion);
}

/** Runs `deletion` on mount. Both callables complete an interrupted run when called again. */
export function useDeletionRunner(
  userId: string,
  deletion: PendingDeletion,
): { hasFailed: boolean; retry: () => void } {
  const stores = useStores();
  const [hasError, setHasError] = useState(false);
  const { run, isPending } = useAction(
    () => completeDeletion(stores, userId, deletion),
    (errorCode) => {
      setHasError(true);
      if (CANCELING_ERROR_CODES.includes(errorCode)) {
        stores.toast.getState().showToast(createErrorToast(errorCode));
        void setPendingDeletion(stores, null);
      }
      return true;
    },
  );
  const startDeletion = useEffectEvent(run);
  useEffect(() => void startDeletion(), []);
  return { hasFailed: hasError && !isPending, retry: run };
}
