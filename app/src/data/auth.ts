import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type Unsubscribe,
} from 'firebase/auth';

import { getErrorCode, RequestError } from './errors';
import { enforceTimeout } from './requests';

export interface Account {
  userId: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export function watchAccount(auth: Auth, onChange: (account: Account | null) => void): Unsubscribe {
  return onAuthStateChanged(auth, (user) =>
    onChange(user && { userId: user.uid, email: user.email ?? '' }),
  );
}

export async function signInAccount(auth: Auth, { email, password }: Credentials): Promise<void> {
  await enforceTimeout(signInWithEmailAndPassword(auth, email, password));
}

export async function createAccount(auth: Auth, { email, password }: Credentials): Promise<void> {
  await enforceTimeout(createUserWithEmailAndPassword(auth, email, password));
}

/** Succeeds for an unknown `email` too, so that it does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await enforceTimeout(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'wrongCredentials') throw error;
  }
}

export function signOutAccount(auth: Auth): Promise<void> {
  return enforceTimeout(signOut(auth));
}

/** Rejects unless `password` is the signed-in user's. */
export async function verifyPassword({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser?.email) throw new RequestError('signedOut');
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  await enforceTimeout(reauthenticateWithCredential(currentUser, credential));
}
