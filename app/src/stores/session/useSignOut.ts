import { enforceTimeout } from '../../data/requests';
import { disableNotifications } from '../notifications/pushRegistration';
import { useStores } from '../storesContext';
import { endSession } from './syncSession';

const TOKEN_DELETION_TIMEOUT_MS = 2000;

/** Returns a function that signs out. It works offline, and never rejects. */
export function useSignOut(): () => Promise<void> {
  const stores = useStores();
  return async () => {
    // Only a signed-in user may delete their device token.
    await enforceTimeout(disableNotifications(stores), TOKEN_DELETION_TIMEOUT_MS).catch(
      () => undefined,
    );
    await endSession(stores);
  };
}
