import type { Preset } from '@varsity99/core';

import { getText } from '../../translations';

/** Formats as "+2 Morning lift". */
export function formatPreset({ name, points }: Preset): string {
  return getText('presets.label', { name, points });
}

export function formatVisibility(isPublic: boolean): string {
  return getText(isPublic ? 'award.publicCaption' : 'award.privateCaption');
}
