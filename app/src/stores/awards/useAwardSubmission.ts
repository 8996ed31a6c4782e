import type { AwardContent } from '@varsity99/core';
import { randomUUID } from 'expo-crypto';

import { saveAwardBatch } from '../../data/awards';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { useAwardConfirmation } from './useAwardConfirmation';

/** What all attempts to give one award share. At most one of them is saved. */
export interface AwardAttempts {
  awardIds: string[];
  /** The JSON of each distinct set of values that was submitted. */
  submittedVersions: Set<string>;
}

export function createAwardAttempts(): AwardAttempts {
  return { awardIds: [], submittedVersions: new Set() };
}

export interface AwardValues extends AwardContent {
  membershipIds: readonly string[];
}

/** Returns a function that saves an award and confirms it. Pass the same `attempts` to retry. */
export function useAwardSubmission(): (
  attempts: AwardAttempts,
  values: AwardValues,
) => Promise<void> {
  const { db } = useServices().firebase;
  const { seasonKey, viewer } = useCurrentTeam();
  const confirmAward = useAwardConfirmation();

  return async ({ awardIds, submittedVersions }, values) => {
    const { membershipIds, category, points, note, isPublic } = values;
    const recipients = membershipIds.map((membershipId, index) => {
      awardIds[index] ??= randomUUID();
      return { awardId: awardIds[index], membershipId };
    });
    const [firstRecipient] = recipients;
    if (!firstRecipient) throw new Error('membershipIds is empty');
    submittedVersions.add(JSON.stringify(values));

    const earlierAward = await saveAwardBatch(db, {
      ...seasonKey,
      batchId: firstRecipient.awardId,
      giverMembershipId: viewer.membershipId,
      content: { category, points, note, isPublic },
      recipients,
    });
    confirmAward({
      ...(earlierAward ?? { category, points, playerMembershipId: firstRecipient.membershipId }),
      awardIds: awardIds.slice(0, earlierAward?.batchSize ?? recipients.length),
      isEarlierVersion: earlierAward !== null && submittedVersions.size > 1,
    });
  };
}
