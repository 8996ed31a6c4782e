import type { Category, Preset } from '@varsity99/core';

import { queryTeamSettings } from '../../data/teams';
import { useLiveQuery } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';

/** Empty until the team's presets have loaded. */
export function useCategoryPresets(category: Category): Preset[] {
  const settings = useLiveQuery(queryTeamSettings(useCurrentTeam().team.id, 'presets')).data;
  return settings?.presets.filter((preset) => preset.category === category) ?? [];
}
