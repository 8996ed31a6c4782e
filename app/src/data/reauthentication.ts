import { EmailAuthProvider, reauthenticateWithCredential, type Auth } from 'firebase/auth';

import { RequestError } from './errors';
import { enforceTimeout } from './requests';

/** Rejects unless `password` is the signed-in user's. */
export async function verifyPassword({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser?.email) throw new RequestError('signedOut');
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  await enforceTimeout(reauthenticateWithCredential(currentUser, credential));
}
