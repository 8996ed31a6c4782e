import { getPresetContent, type Preset, type RatedPlayer } from '@varsity99/core';
import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isRetryableError } from '../../data/errors';
import { playSuccessHaptic } from '../../services/haptics';
import { getText } from '../../translations';
import { useNow } from '../deviceStore';
import { useStores } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { useShowToast } from '../toastStore';
import { attemptRequest, createErrorToast } from '../useAction';
import { useStableCallback } from '../useStableCallback';
import {
  isFailedAward,
  type FailedAward,
  type QuickAward,
  type QuickAwardState,
} from './quickAward';
import { useAwardLimit } from './useAwardLimit';
import { useRevokeAwards } from './useRevokeAwards';
import { createAwardAttempts, useSaveAward } from './useSaveAward';

/** How long a tap shows on its row. A tap on the same player after that is a new award. */
const ROW_RETENTION_MS = millisecondsInHour;

export interface QuickAwardActions {
  retryAward: (quickAward: QuickAward) => void;
  undoAward: (quickAward: QuickAward) => void;
  dismissAward: (quickAward: QuickAward) => void;
}

export interface QuickAwarding {
  /** The season's recent taps, oldest first. */
  quickAwards: QuickAward[];
  /** The season's failed taps, however old. */
  failedAwards: FailedAward[];
  awardPlayer: (player: RatedPlayer, preset: Preset) => void;
  /** Has a constant identity. */
  actions: QuickAwardActions;
}

/** Sends each tap as an independent request. The state is kept here, because rows are recycled. */
export function useQuickAwards(onFailure: () => void): QuickAwarding {
  const stores = useStores();
  const { season, viewer } = useCurrentTeam();
  const now = useNow();
  const getLimitText = useAwardLimit();
  const saveAward = useSaveAward();
  const revokeAwards = useRevokeAwards();
  const showToast = useShowToast();
  const [allAwards, setAllAwards] = useState<QuickAward[]>([]);
  const seasonAwards = allAwards.filter((award) => award.seasonId === season.id);
  const quickAwards = seasonAwards.filter(isRecent);

  function isRecent({ updatedAt }: QuickAward): boolean {
    return now - updatedAt < ROW_RETENTION_MS;
  }

  function setAwardState({ id }: QuickAward, state: QuickAwardState): void {
    setAllAwards((awards) =>
      awards.map((award) => (award.id === id ? { ...award, state, updatedAt: now } : award)),
    );
  }

  function recordFailure(award: QuickAward, errorText: string, isRetryable: boolean): void {
    setAwardState(award, { status: 'failed', errorText, isRetryable });
    announceResult('failed', award);
    onFailure();
  }

  async function sendAward(award: QuickAward): Promise<void> {
    const membershipIds = [award.player.membershipId];
    const limitText = getLimitText(membershipIds, award.priorAwardCount);
    if (limitText) return recordFailure(award, limitText, false);

    setAwardState(award, { status: 'pending' });
    const errorCode = await attemptRequest(stores, () =>
      saveAward(award.attempts, { ...getPresetContent(award.preset), membershipIds }),
    );
    if (errorCode) {
      return recordFailure(award, getText(`errors.${errorCode}`), isRetryableError(errorCode));
    }
    setAwardState(award, { status: 'awarded' });
    announceResult('awarded', award);
    playSuccessHaptic();
  }

  const awardPlayer = useStableCallback((player: RatedPlayer, preset: Preset) => {
    const playerAwards = quickAwards.filter(
      (award) => award.player.membershipId === player.membershipId,
    );
    // An unconfirmed award may have been saved, so another tap retries it.
    const failedAward = playerAwards.find(
      (award) => isFailedAward(award) && award.preset.id === preset.id,
    );
    if (failedAward) {
      void sendAward(failedAward);
      return;
    }

    const sentAwardCounts = playerAwards.map((award) => award.priorAwardCount + 1);
    const award: QuickAward = {
      id: randomUUID(),
      seasonId: season.id,
      player,
      preset,
      tappedAt: Date.now(),
      updatedAt: now,
      priorAwardCount: Math.max(player.stats.awardCount, ...sentAwardCounts),
      attempts: createAwardAttempts(),
      state: { status: 'pending' },
    };
    setAllAwards((awards) => [
      ...awards.filter((earlier) => isRecent(earlier) || isFailedAward(earlier)),
      award,
    ]);
    void sendAward(award);
  });
  const retryAward = useStableCallback(sendAward);
  const dismissAward = useStableCallback(({ id }: QuickAward) =>
    setAllAwards((awards) => awards.filter((award) => award.id !== id)),
  );

  async function revokeAward(award: QuickAward): Promise<void> {
    setAwardState(award, { status: 'pending' });
    const errorCode = await attemptRequest(stores, () =>
      revokeAwards(viewer.membershipId, award.attempts.awardIds),
    );
    if (errorCode) {
      setAwardState(award, { status: 'awarded' });
      showToast(createErrorToast(errorCode, () => revokeAward(award)));
      return;
    }
    dismissAward(award);
    announceResult('undone', award);
  }
  const undoAward = useStableCallback(revokeAward);

  const actions = useMemo(
    () => ({ retryAward, undoAward, dismissAward }),
    [retryAward, undoAward, dismissAward],
  );
  return { quickAwards, failedAwards: seasonAwards.filter(isFailedAward), awardPlayer, actions };
}

function announceResult(result: 'awarded' | 'failed' | 'undone', { player }: QuickAward): void {
  AccessibilityInfo.announceForAccessibility(
    getText(`quickAward.announcements.${result}`, { name: player.displayName }),
  );
}
