import * as v from 'valibot';

import { watchAccount, type Account } from '../../data/auth';
import { eraseCache, readCache, writeCache } from '../../data/offlineCache';
import type { Stores } from '../storesContext';
import { SIGNED_OUT_SESSION, type SessionState } from './sessionStore';

const SESSION_CACHE_KEY = 'session';

const savedSessionSchema = v.object({
  account: v.object({ userId: v.string(), email: v.string() }),
  teamId: v.optional(v.string()),
  knownTeamIds: v.array(v.string()),
});

function saveSession({ account, teamId, knownTeamIds }: SessionState): void {
  // "No team" is saved as unknown: a coach may accept a claim request while the app is closed.
  if (account)
    void writeCache(SESSION_CACHE_KEY, { account, teamId: teamId ?? undefined, knownTeamIds });
}

/** Erases all that the previous account left in memory and storage before `account` is shown. */
async function applyAccount(
  { session, live, toast }: Stores,
  account: Account | null,
): Promise<void> {
  if (account && account.userId === session.getState().account?.userId) return;
  session.setState(SIGNED_OUT_SESSION);
  toast.setState({ toast: null });
  live.discard();
  try {
    await eraseCache();
  } finally {
    session.setState({ account, isRestoring: false });
  }
}

/**
 * Restores the saved session, then follows Auth until the result is called. Auth can take a minute
 * to answer on a bad connection, so Home does not wait for it.
 */
export function syncSession(stores: Stores): () => void {
  const { session, services } = stores;
  let pendingUpdate = readCache(SESSION_CACHE_KEY).then((savedSession) => {
    const result = v.safeParse(savedSessionSchema, savedSession);
    if (result.success) session.setState({ ...result.output, isRestoring: false });
  });

  const unsubscribeSession = session.subscribe(saveSession);
  const unsubscribeAccount = watchAccount(services.firebase.auth, (account) => {
    pendingUpdate = pendingUpdate.finally(() => applyAccount(stores, account));
  });
  return () => {
    unsubscribeSession();
    unsubscribeAccount();
  };
}
