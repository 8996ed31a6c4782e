import { signOutAccount } from '../../data/auth';
import { getErrorCode } from '../../data/errors';
import { useServices } from '../storesContext';
import { useShowToast } from '../toastStore';
import { createErrorToast } from '../useAction';

/** Returns a function that signs out. It works offline, and never rejects. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices().firebase;
  const showToast = useShowToast();
  return () =>
    signOutAccount(auth).catch((error) => showToast(createErrorToast(getErrorCode(error))));
}
