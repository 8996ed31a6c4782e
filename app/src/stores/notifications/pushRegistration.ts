import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { updatePreferences } from './notificationPreferences';
import { createDeviceToken, deleteDeviceTokens, updateDeviceToken } from '../../data/deviceTokens';
import type { Stores } from '../storesContext';
import { attemptRequest } from '../useAction';

function markTokenStale(stores: Stores, userId: string, tokenId: string): void {
  updatePreferences(stores, userId, ({ staleTokenIds }) => ({
    registration: null,
    staleTokenIds: [...staleTokenIds, tokenId],
  }));
}

async function deleteStaleTokens(stores: Stores): Promise<void> {
  const preferences = stores.device.getState().notificationPreferences;
  if (!preferences?.staleTokenIds.length) return;
  const { userId, staleTokenIds: tokenIds } = preferences;
  await attemptRequest(stores, async () => {
    await deleteDeviceTokens(stores.services.firebase.db, userId, tokenIds);
    updatePreferences(stores, userId, ({ staleTokenIds }) => ({
      staleTokenIds: staleTokenIds.filter((tokenId) => !tokenIds.includes(tokenId)),
    }));
  });
}

export function disablePushService({ services }: Stores): void {
  // Unregistering needs a connection on Android. The reminders are canceled regardless.
  services.push.setEnabled(false).catch(() => undefined);
}

/** Returns false if the user refuses permission. After a rejection, notifications are off. */
export async function enableNotifications(stores: Stores, userId: string): Promise<boolean> {
  const { push, firebase } = stores.services;
  const token = await push.register();
  if (token === null) return false;

  const tokenId = randomUUID();
  try {
    await createDeviceToken(firebase, { userId, tokenId }, { token, platform: Platform.OS });
    await push.setEnabled(true);
  } catch (error) {
    // The write may have succeeded without a reply.
    markTokenStale(stores, userId, tokenId);
    throw error;
  }
  updatePreferences(stores, userId, () => ({ registration: { tokenId, token } }));
  return true;
}

/** Takes effect on the device at once, also offline. Resolves after one attempt at the server. */
export async function disableNotifications(stores: Stores): Promise<void> {
  const preferences = stores.device.getState().notificationPreferences;
  if (preferences?.registration) {
    markTokenStale(stores, preferences.userId, preferences.registration.tokenId);
    disablePushService(stores);
  }
  await deleteStaleTokens(stores);
}

/** Saves `token` if notifications are on and the server holds a different one. */
export async function saveChangedToken(stores: Stores, token: string): Promise<void> {
  const preferences = stores.device.getState().notificationPreferences;
  if (!preferences?.registration || preferences.registration.token === token) return;
  const { userId } = preferences;
  const { tokenId } = preferences.registration;
  await attemptRequest(stores, async () => {
    await updateDeviceToken(stores.services.firebase.db, { userId, tokenId }, token);
    updatePreferences(stores, userId, ({ registration }) =>
      registration?.tokenId === tokenId ? { registration: { tokenId, token } } : {},
    );
  });
}

async function refreshToken(stores: Stores): Promise<void> {
  const { push } = stores.services;
  const hasPermission = await push.hasPermission();
  if (!stores.device.getState().notificationPreferences?.registration) return;
  if (!hasPermission) return disableNotifications(stores);

  await push.setEnabled(true);
  const token = await push.register();
  if (token !== null) await saveChangedToken(stores, token);
}

/** Applies a revoked permission, a new token and pending deletions. The next call retries failures. */
export async function refreshRegistration(stores: Stores): Promise<void> {
  await Promise.allSettled([deleteStaleTokens(stores), refreshToken(stores)]);
}
