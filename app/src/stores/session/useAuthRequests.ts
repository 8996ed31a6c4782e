import {
  createAccount,
  requestPasswordReset,
  signInAccount,
  verifyPassword,
  type Credentials,
} from '../../data/auth';
import { useServices } from '../storesContext';

export type AuthMode = 'signIn' | 'signUp' | 'resetPassword';

export function useAuthRequests(): Record<AuthMode, (credentials: Credentials) => Promise<void>> {
  const { auth } = useServices().firebase;
  return {
    signIn: (credentials) => signInAccount(auth, credentials),
    signUp: (credentials) => createAccount(auth, credentials),
    resetPassword: ({ email }) => requestPasswordReset(auth, email),
  };
}

export function useVerifyPassword(): (password: string) => Promise<void> {
  const { auth } = useServices().firebase;
  return (password) => verifyPassword(auth, password);
}
