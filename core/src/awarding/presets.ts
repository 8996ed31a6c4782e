import * as v from 'valibot';

import type { AwardContent } from '../records/award';
import type { Preset } from '../records/settings';
import type { Role } from '../records/team';
import { categorySchema, idSchema, pointsSchema, presetNameSchema } from '../schemas/fields';
import { listAwardableCategories } from '../teams/permissions';

export const presetFormSchema = v.object({
  id: idSchema,
  name: presetNameSchema,
  category: categorySchema,
  points: pointsSchema,
  isPublic: v.boolean(),
});

export function listAwardablePresets(presets: readonly Preset[], role: Role): Preset[] {
  const categories = listAwardableCategories(role);
  return presets.filter((preset) => categories.includes(preset.category));
}

export function getPresetContent({ name, category, points, isPublic }: Preset): AwardContent {
  return { category, points, note: name, isPublic };
}
