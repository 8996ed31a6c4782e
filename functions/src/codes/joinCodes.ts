import { randomInt } from 'node:crypto';

import {
  getRootPath,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_LIFETIME_DAYS,
  type CodeType,
  type JoinCode,
} from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import { createRefusal } from '../common/errors';
import type { TeamChange } from '../teams/teamChange';

const DAY_MS = 24 * 60 * 60 * 1000;

function generateCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}

/** Adds a random code. If another team holds it, the commit conflicts and the change starts over. */
export function writeNewJoinCode(change: TeamChange, codeType: CodeType, now: number): JoinCode {
  const joinCode: JoinCode = {
    code: generateCode(),
    teamId: change.team.id,
    codeType,
    expiresAt: now + JOIN_CODE_LIFETIME_DAYS[codeType] * DAY_MS,
  };
  const joinCodes = getCollection(change.db, getRootPath('joinCodes'));
  change.batch.create(joinCodes.doc(joinCode.code), joinCode);
  return joinCode;
}

export async function readJoinCode(
  db: Firestore,
  teamId: string,
  codeType: CodeType,
): Promise<JoinCode> {
  const snapshot = await getCollection(db, getRootPath('joinCodes'))
    .where('teamId', '==', teamId)
    .where('codeType', '==', codeType)
    .get();
  const joinCode = snapshot.docs[0]?.data();
  if (!joinCode) throw createRefusal('teamNotFound', `Team ${teamId} has no ${codeType} code`);
  return joinCode;
}
