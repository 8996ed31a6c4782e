import { useFocusEffect } from '@react-navigation/native';
import { toggleItem, type Preset } from '@varsity99/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useRosterPermissions } from './useRosterPermissions';
import { useAwardablePresets } from '../awards/usePresets';

const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;

export interface RosterMode {
  /** The preset for the next tap, or for the selection. */
  preset: Preset | undefined;
  /** Set while a tap on a player awards it. */
  armedPreset: Preset | undefined;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setPreset: (preset: Preset | undefined) => void;
  /** Also enters selection mode. */
  setSelectedIds: (membershipIds: string[]) => void;
  toggleSelection: (membershipId: string) => void;
  /** Clears the selection and the preset, so that leaving selection mode never arms a preset. */
  resetMode: () => void;
}

/**
 * Holds what a tap on a Roster row does. The preset is cleared when Roster loses focus, the app
 * goes to the background, `lastTapAt` is `IDLE_TIMEOUT_MS` old, or the stored preset changes.
 */
export function useRosterMode(lastTapAt: number | undefined): RosterMode {
  const { canAward } = useRosterPermissions();
  const presets = useAwardablePresets().data;
  const [preset, setPreset] = useState<Preset>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  function toggleSelection(membershipId: string): void {
    setSelectedIds((ids) => toggleItem(ids ?? [], membershipId));
  }

  function resetMode(): void {
    setPreset(undefined);
    setSelectedIds(null);
  }

  if (!canAward && (preset || selectedIds)) resetMode();
  if (preset && !presets?.some((stored) => shallow(stored, preset))) setPreset(undefined);

  useFocusEffect(useCallback(() => () => setPreset(undefined), []));
  useEffect(() => {
    if (!preset) return undefined;
    const idleTimer = setTimeout(() => setPreset(undefined), IDLE_TIMEOUT_MS);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') setPreset(undefined);
    });
    return () => {
      clearTimeout(idleTimer);
      appStateSubscription.remove();
    };
  }, [preset, lastTapAt]);

  const armedPreset = selectedIds ? undefined : preset;
  return {
    preset,
    armedPreset,
    selectedIds,
    setPreset,
    setSelectedIds,
    toggleSelection,
    resetMode,
  };
}
