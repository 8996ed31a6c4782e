import { findMember } from '@varsity99/core';

import { playSuccessHaptic } from '../../services/haptics';
import { getText } from '../../translations';
import { useStores } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { useShowToast } from '../toastStore';
import { attemptRequest, createErrorToast } from '../useAction';
import { useRevokeAwards } from './useRevokeAwards';
import type { SavedBatch } from './useSaveAward';

/** Returns a function that confirms a saved batch with a haptic and a toast that offers Undo. */
export function useAwardConfirmation(): (batch: SavedBatch) => void {
  const stores = useStores();
  const { team, viewer } = useCurrentTeam();
  const showToast = useShowToast();
  const revokeAwards = useRevokeAwards();

  async function undoAwards(awardIds: string[]): Promise<void> {
    const errorCode = await attemptRequest(stores, () =>
      revokeAwards(viewer.membershipId, awardIds),
    );
    showToast(
      errorCode
        ? createErrorToast(errorCode, () => undoAwards(awardIds))
        : { message: getText('award.undone') },
    );
  }

  return ({ category, points, playerMembershipId, awardIds, isEarlierVersion }) => {
    const summary = getText('award.summary', {
      count: awardIds.length,
      points,
      category: getText(`categories.${category}`),
      name: findMember(team, playerMembershipId)?.displayName ?? getText('common.formerPlayer'),
    });
    playSuccessHaptic();
    showToast({
      message: isEarlierVersion ? getText('award.savedEarlier', { summary }) : summary,
      action: { label: getText('common.undo'), onPress: () => undoAwards(awardIds) },
    });
  };
}
