import { useStore } from 'zustand';

import type { SessionState } from './sessionStore';
import { useStores } from '../storesContext';

export function useSession<T>(selectValue: (session: SessionState) => T): T {
  return useStore(useStores().session, selectValue);
}

/** Returns undefined while no user is signed in. */
export function useUserId(): string | undefined {
  return useSession((session) => session.account?.userId);
}
