import * as v from 'valibot';

import { SIGNED_OUT_SESSION, type SessionState } from './sessionStore';
import { signOutAccount, watchAccount, type Account } from '../../data/auth';
import { readDeviceValue, writeDeviceValue } from '../../data/deviceStorage';
import { eraseCache, readCache, writeCache } from '../../data/offlineCache';
import { deleteSharedFiles } from '../../services/sharedFiles';
import type { Stores } from '../storesContext';

const SESSION_CACHE_KEY = 'session';

/** Holds the id of a user who has signed out, until Auth has signed them out too. */
const PENDING_SIGN_OUT_KEY = 'pendingSignOut';

const savedSessionSchema = v.object({
  account: v.object({ userId: v.string(), email: v.string() }),
  teamId: v.optional(v.string()),
  hadNoTeam: v.boolean(),
  knownTeamIds: v.array(v.string()),
});

function saveSession({ account, teamId, hadNoTeam, knownTeamIds }: SessionState): void {
  if (!account) return;
  // "No team" is saved as unknown: a coach may accept a claim request while the app is closed.
  void writeCache(SESSION_CACHE_KEY, {
    account,
    teamId: teamId ?? undefined,
    hadNoTeam,
    knownTeamIds,
  });
}

function readPendingSignOut(): Promise<string | null> {
  return readDeviceValue(PENDING_SIGN_OUT_KEY, v.string());
}

function requestAuthSignOut({ services }: Stores): void {
  // After a failure, PENDING_SIGN_OUT_KEY remains and the next start repeats the request.
  signOutAccount(services.firebase.auth).catch(() => undefined);
}

/** Erases all that an account left in memory, in the offline cache and in exported files. */
function eraseAccountData({ session, live, toast }: Stores): Promise<void> {
  if (session.getState().account) toast.setState({ toast: null });
  session.setState(SIGNED_OUT_SESSION);
  live.discard();
  deleteSharedFiles();
  return eraseCache();
}

async function restoreSession(stores: Stores): Promise<void> {
  const [savedSession, signedOutUserId] = await Promise.all([
    readCache(SESSION_CACHE_KEY),
    readPendingSignOut(),
  ]);
  if (signedOutUserId !== null) {
    requestAuthSignOut(stores);
    stores.session.setState({ isRestoring: false });
    return;
  }
  const result = v.safeParse(savedSessionSchema, savedSession);
  if (result.success) stores.session.setState({ ...result.output, isRestoring: false });
}

async function applyAccount(stores: Stores, account: Account | null): Promise<void> {
  const { session } = stores;
  if (account && account.userId === session.getState().account?.userId) return;
  if (account && account.userId === (await readPendingSignOut())) return;
  try {
    await eraseAccountData(stores);
    await writeDeviceValue(PENDING_SIGN_OUT_KEY, null);
  } finally {
    session.setState({ account, isRestoring: false });
  }
}

/** Signs out without waiting for Auth, which handles no sign-out while its start is stalled. */
export async function endSession(stores: Stores): Promise<void> {
  const { account } = stores.session.getState();
  if (!account) return;
  const storageWrites = [
    writeDeviceValue(PENDING_SIGN_OUT_KEY, account.userId),
    eraseAccountData(stores),
  ];
  requestAuthSignOut(stores);
  await Promise.allSettled(storageWrites);
}

/**
 * Restores the saved session, then follows Auth until the returned function is called. Auth can
 * take a minute to answer on a bad connection, so Home does not wait for it.
 */
export function syncSession(stores: Stores): () => void {
  const { session, services } = stores;
  let pendingUpdate = restoreSession(stores);

  const unsubscribeSession = session.subscribe(saveSession);
  const unsubscribeAccount = watchAccount(services.firebase.auth, (account) => {
    pendingUpdate = pendingUpdate.finally(() => applyAccount(stores, account));
  });
  return () => {
    unsubscribeSession();
    unsubscribeAccount();
  };
}
