import { useState } from 'react';

import { useShowToast } from '../toastStore';
import { useAwardConfirmation } from './useAwardConfirmation';
import { useAwardLimit } from './useAwardLimit';
import { createAwardAttempts, useSaveAward, type AwardValues } from './useSaveAward';

/**
 * Returns a function that saves an award, confirms it with a toast and calls `onSaved`. The calling
 * component gives one award while it is mounted: every further call is a retry.
 */
export function useAwardSubmission(onSaved: () => void): (values: AwardValues) => Promise<void> {
  const [attempts] = useState(createAwardAttempts);
  const getLimitText = useAwardLimit();
  const saveAward = useSaveAward();
  const confirmAward = useAwardConfirmation();
  const showToast = useShowToast();

  return async (values) => {
    const limitText = getLimitText(values.membershipIds);
    if (limitText) {
      showToast({ message: limitText });
      return;
    }
    confirmAward(await saveAward(attempts, values));
    onSaved();
  };
}
