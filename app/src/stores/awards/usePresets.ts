import { listAwardablePresets, type Preset } from '@varsity99/core';

import { changeTeamSettings, queryTeamSettings } from '../../data/teams';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';

export function usePresets(): LiveResult<Preset[]> {
  const result = useLiveQuery(queryTeamSettings(useCurrentTeam().team.id, 'presets'));
  return { ...result, data: result.data === null ? [] : result.data?.presets };
}

/** The presets of the categories that the viewer may award. */
export function useAwardablePresets(): LiveResult<Preset[]> {
  const { viewer } = useCurrentTeam();
  const result = usePresets();
  return { ...result, data: result.data && listAwardablePresets(result.data, viewer.role) };
}

/** Returns a function that applies a change to the stored presets. */
export function useChangePresets(): (
  applyChange: (presets: Preset[]) => Preset[],
) => Promise<void> {
  const { db } = useServices().firebase;
  const { team } = useCurrentTeam();
  return (applyChange) =>
    changeTeamSettings(db, team.id, 'presets', (settings) => ({
      presets: applyChange(settings?.presets ?? []),
    }));
}
