import { useStore } from 'zustand';

import { useStores } from '../storesContext';
import type { SessionState } from './sessionStore';

export function useSession<T>(selectValue: (session: SessionState) => T): T {
  return useStore(useStores().session, selectValue);
}
