import type { Award, AwardContent } from '@varsity99/core';
import { randomUUID } from 'expo-crypto';

import { saveAwardBatch } from '../../data/awards';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';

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

export interface SavedBatch extends Pick<Award, 'category' | 'points' | 'playerMembershipId'> {
  awardIds: string[];
  /** True when an earlier attempt was saved, and the form has been edited between attempts. */
  isEarlierVersion?: boolean;
}

/** Returns a function that saves an award. Pass the same `attempts` to retry. */
export function useSaveAward(): (
  attempts: AwardAttempts,
  values: AwardValues,
) => Promise<SavedBatch> {
  const { db } = useServices().firebase;
  const { seasonKey, viewer } = useCurrentTeam();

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
    return {
      ...(earlierAward ?? { category, points, playerMembershipId: firstRecipient.membershipId }),
      awardIds: awardIds.slice(0, earlierAward?.batchSize ?? recipients.length),
      isEarlierVersion: earlierAward !== null && submittedVersions.size > 1,
    };
  };
}
