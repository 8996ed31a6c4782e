import type { BadgeCode } from '@varsity99/core';

import { emblemColors, type EmblemColors } from '../../../theme';

export const EMBLEM_VIEW_BOX = '0 0 100 100';

const PAINT_ORDER = ['rim', 'face', 'highlight', 'symbol'] as const;

const EMBLEM_PATHS: Record<BadgeCode, Record<keyof EmblemColors, string>> = {
  // A check mark on a shield.
  count_on_me: {
    rim: 'M50 2 91 15v35c0 23-16 39-41 48C25 89 9 73 9 50V15z',
    face: 'M50 9 84 20v30c0 19-13 32-34 40C29 82 16 69 16 50V20z',
    highlight: 'M50 9v81C29 82 16 69 16 50V20z',
    symbol: 'M27 49l8-8 10 10 21-22 8 8-29 30z',
  },
  // A wolf's head on a hexagon.
  alpha: {
    rim: 'M50 1 93 25v50L50 99 7 75V25z',
    face: 'M50 9 86 29v42L50 91 14 71V29z',
    highlight: 'M50 9v82L14 71V29z',
    symbol:
      'M30 24l13 12h14l13-12 2 21 5 10-15 10-6 13H44l-6-13-15-10 5-10z' +
      'M35 47l4 7 8 1zM65 47l-12 8 8-1zM45 67l5 6 5-6z',
  },
  // A star on a trading card.
  gold_card: {
    rim: 'M23 2h54a9 9 0 0 1 9 9v78a9 9 0 0 1-9 9H23a9 9 0 0 1-9-9V11a9 9 0 0 1 9-9z',
    face: 'M24 8h52a4 4 0 0 1 4 4v76a4 4 0 0 1-4 4H24a4 4 0 0 1-4-4V12a4 4 0 0 1 4-4z',
    highlight: 'M24 8h52a4 4 0 0 1 4 4v8L20 76V12a4 4 0 0 1 4-4z',
    symbol: 'M50 18l7 15 17 2-12 12 3 16-15-8-15 8 3-16-12-12 17-2zM31 71h38v5H31zM39 80h22v4H39z',
  },
};

interface EmblemLayer {
  /** SVG path data in the coordinates of `EMBLEM_VIEW_BOX`. */
  path: string;
  fill: string;
}

/** Lists the layers of a badge's emblem from back to front. */
export function listEmblemLayers(badgeCode: BadgeCode, isLocked = false): EmblemLayer[] {
  const fills = emblemColors[isLocked ? 'locked' : badgeCode];
  return PAINT_ORDER.map((part) => ({ path: EMBLEM_PATHS[badgeCode][part], fill: fills[part] }));
}
