import type { BadgeCode, TeamColors } from '@varsity99/core';

import { goldCardColors } from '../../../theme';

/** The SVG paths in the card's top right corner, on screen and in print. */
export const CARD_STRIPES = {
  width: 150,
  height: 190,
  layers: [
    { path: 'M70 0h44l36 46v56z', opacity: 1 },
    { path: 'M40 0h16l94 120v20z', opacity: 0.55 },
    { path: 'M22 0h6l122 155v8z', opacity: 0.3 },
  ],
};

export function getOvrCardColors(
  teamColors: TeamColors,
  badgeCodes: readonly BadgeCode[],
): TeamColors {
  return badgeCodes.includes('gold_card') ? goldCardColors : teamColors;
}
