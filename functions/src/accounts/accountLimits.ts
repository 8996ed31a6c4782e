import { getRootPath, type AccountLimits } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type RecordReference } from '../common/collections';

export const INITIAL_ACCOUNT_LIMITS: AccountLimits = {
  failedJoinInstants: [],
  createdTeamCount: 0,
};

export function getAccountLimitsReference(
  db: Firestore,
  userId: string,
): RecordReference<AccountLimits> {
  return getCollection(db, getRootPath('accountLimits')).doc(userId);
}
