import { useStores } from './storesContext';
import { eraseCache } from '../data/offlineCache';

/** Returns a function that discards all loaded and saved data. The user stays signed in. */
export function useCacheReset(): () => Promise<void> {
  const { live, session } = useStores();
  return async () => {
    live.discard();
    await eraseCache();
    // This change also saves the session again.
    session.setState({ teamEntry: 'returned', viewedSeasonId: null });
  };
}
