import { getRootPath, isWellFormedJoinCode, type JoinCode } from '@varsity99/core';

import { getAccountLimitsReference, INITIAL_ACCOUNT_LIMITS } from '../accounts/accountLimits';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { createRefusal } from '../common/errors';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 15 * 60 * 1000;

async function findValidJoinCode({ db, now }: CallContext, code: string): Promise<JoinCode | null> {
  if (!isWellFormedJoinCode(code)) return null;
  const joinCode = (await getCollection(db, getRootPath('joinCodes')).doc(code).get()).data();
  return joinCode && now < joinCode.expiresAt ? joinCode : null;
}

/** Uses a transaction, so that parallel guesses cannot exceed `MAX_FAILURE_COUNT`. */
function recordAttempt({ db, userId, now }: CallContext, isFailure: boolean): Promise<void> {
  const reference = getAccountLimitsReference(db, userId);
  return db.runTransaction(async (transaction) => {
    const limits = (await transaction.get(reference)).data() ?? INITIAL_ACCOUNT_LIMITS;
    const recentFailures = limits.failedJoinInstants.filter(
      (instant) => now - instant < FAILURE_WINDOW_MS,
    );
    if (recentFailures.length >= MAX_FAILURE_COUNT) {
      throw createRefusal(
        'tooManyAttempts',
        `${MAX_FAILURE_COUNT} unknown codes within 15 minutes`,
      );
    }
    if (isFailure) {
      transaction.set(reference, { ...limits, failedJoinInstants: [...recentFailures, now] });
    }
  });
}

/** Returns the record of an unexpired `code`, and limits how many wrong codes an account tries. */
export async function verifyJoinCode(context: CallContext, code: string): Promise<JoinCode> {
  const joinCode = await findValidJoinCode(context, code);
  await recordAttempt(context, joinCode === null);
  if (!joinCode) throw createRefusal('codeNotFound', 'Code not found');
  return joinCode;
}

/** Refuses a verified `joinCode` that `regenerateCodes` or `deleteTeam` has deleted since. */
export async function requireCurrentJoinCode(
  context: CallContext,
  joinCode: JoinCode,
): Promise<void> {
  const currentJoinCode = await findValidJoinCode(context, joinCode.code);
  if (currentJoinCode?.teamId !== joinCode.teamId)
    throw createRefusal('codeNotFound', 'Code not found');
}
