import type { NamedMember, Preset } from '@varsity99/core';

import type { AwardAttempts } from './useSaveAward';

interface FailedState {
  status: 'failed';
  errorText: string;
  isRetryable: boolean;
}

export type QuickAwardState = { status: 'pending' | 'awarded' } | FailedState;

/** One tap on a player while a preset is armed. */
export interface QuickAward {
  id: string;
  seasonId: string;
  player: NamedMember;
  preset: Preset;
  tappedAt: number;
  /** When `state` last changed, to the minute. */
  updatedAt: number;
  /** The player's award count before this tap, including earlier taps that stats may lack. */
  priorAwardCount: number;
  attempts: AwardAttempts;
  state: QuickAwardState;
}

export interface FailedAward extends QuickAward {
  state: FailedState;
}

export function isFailedAward(quickAward: QuickAward): quickAward is FailedAward {
  return quickAward.state.status === 'failed';
}

export interface QuickAwardSummary {
  /** The tap that a player's row shows. */
  quickAward: QuickAward | undefined;
  /** The number of saved taps with the armed preset. */
  awardedCount: number;
}

/** A failed tap has priority over a pending one, and that over the armed preset's last award. */
export function summarizeQuickAwards(
  quickAwards: readonly QuickAward[],
  membershipId: string,
  armedPreset: Preset | undefined,
): QuickAwardSummary {
  const playerAwards = quickAwards.filter(({ player }) => player.membershipId === membershipId);
  const savedAwards = playerAwards.filter(
    ({ state, preset }) => state.status === 'awarded' && preset.id === armedPreset?.id,
  );
  return {
    quickAward:
      playerAwards.find(isFailedAward) ??
      playerAwards.find(({ state }) => state.status === 'pending') ??
      savedAwards.at(-1),
    awardedCount: savedAwards.length,
  };
}
