import { addEventListener, getInitialURL } from 'expo-linking';

import { parseJoinLink } from '../../services/joinLinks';
import type { Stores } from '../storesContext';

/**
 * Stores the code of each invitation link that opens the app, until the returned function is
 * called.
 */
export function syncJoinLinks({ session }: Stores): () => void {
  function handleUrl(url: string | null): void {
    const code = url && parseJoinLink(url);
    if (code) session.getState().setPendingJoinCode(code);
  }
  void getInitialURL().then(handleUrl);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
