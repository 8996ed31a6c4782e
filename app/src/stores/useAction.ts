import { useEffect, useRef, useState } from 'react';

import { getErrorCode, isRetryableError, RequestError, type ErrorCode } from '../data/errors';
import { getText } from '../translations';
import { useStores, type Stores } from './storesContext';
import type { Toast } from './toastStore';

export type { ErrorCode };

/** Runs a change that needs the server. Returns why it failed, or null. Offline, it never starts. */
export async function attemptRequest(
  { device }: Stores,
  sendRequest: () => Promise<unknown>,
): Promise<ErrorCode | null> {
  try {
    if (device.getState().isOffline) throw new RequestError('offline');
    await sendRequest();
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}

/** The toast offers `onRetry` only for an error that a second attempt can fix. */
export function createErrorToast(errorCode: ErrorCode, onRetry?: () => void): Toast {
  const message = getText(`errors.${errorCode}`);
  if (!onRetry || !isRetryableError(errorCode)) return { message };
  return {
    message,
    action: { label: getText('common.retry'), onPress: onRetry },
    isPersistent: true,
  };
}

export interface Action<TArgs extends unknown[]> {
  /** Never rejects. A call is ignored while another is pending. */
  run: (...args: TArgs) => Promise<void>;
  isPending: boolean;
}

/**
 * Runs `performAction` for a control and tracks it. A failure shows a toast whose Retry calls the
 * latest `performAction`, unless `showInlineError` handles the error and returns true.
 */
export function useAction<TArgs extends unknown[]>(
  performAction: (...args: TArgs) => Promise<unknown>,
  showInlineError?: (errorCode: ErrorCode) => boolean,
): Action<TArgs> {
  const stores = useStores();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const errorToastRef = useRef<Toast>(null);
  const latestRunRef = useRef<Action<TArgs>['run']>(null);

  async function runAction(...args: TArgs): Promise<void> {
    if (isPendingRef.current) return;
    const { showToast, dismissToast } = stores.toast.getState();
    if (errorToastRef.current) dismissToast(errorToastRef.current);

    isPendingRef.current = true;
    setIsPending(true);
    const errorCode = await attemptRequest(stores, () => performAction(...args));
    isPendingRef.current = false;
    setIsPending(false);
    if (errorCode === null || showInlineError?.(errorCode)) return;

    const isMounted = latestRunRef.current !== null;
    errorToastRef.current = createErrorToast(
      errorCode,
      isMounted ? () => latestRunRef.current?.(...args) : undefined,
    );
    showToast(errorToastRef.current);
  }

  useEffect(() => {
    latestRunRef.current = runAction;
  });
  // Retry must not submit a form that the user has left.
  useEffect(
    () => () => {
      latestRunRef.current = null;
      if (errorToastRef.current?.action)
        stores.toast.getState().dismissToast(errorToastRef.current);
    },
    [stores],
  );

  return { run: runAction, isPending };
}
