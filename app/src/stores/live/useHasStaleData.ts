import { useStore } from 'zustand';

import { isRetryableError } from '../../data/errors';
import { useStores } from '../storesContext';

/** Whether a listener has data that the server has failed to confirm, as on a captive Wi-Fi. */
export function useHasStaleData(): boolean {
  return useStore(useStores().live.statesByKey, (statesByKey) =>
    Object.values(statesByKey).some(
      (state) => state?.errorCode && isRetryableError(state.errorCode) && state.data !== undefined,
    ),
  );
}
