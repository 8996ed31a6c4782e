import * as v from 'valibot';

import { readCache, writeCache } from './offlineCache';

const pendingDeletionSchema = v.variant('target', [
  v.object({ target: v.literal('account') }),
  v.object({ target: v.literal('team'), teamId: v.string(), teamName: v.string() }),
]);

export type PendingDeletion = v.InferOutput<typeof pendingDeletionSchema>;

function getCacheKey(userId: string): string {
  return `${userId}:pendingDeletion`;
}

export async function readPendingDeletion(userId: string): Promise<PendingDeletion | null> {
  const storedValue = await readCache(getCacheKey(userId));
  return v.is(pendingDeletionSchema, storedValue) ? storedValue : null;
}

/** Saves `deletion` on the device, so that it resumes after a restart. Sign-out erases it. */
export function writePendingDeletion(
  userId: string,
  deletion: PendingDeletion | null,
): Promise<void> {
  return writeCache(getCacheKey(userId), deletion);
}
