import type { BadgeCode } from '@varsity99/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { EMBLEM_VIEW_BOX, listEmblemLayers } from './badgeArtwork';

interface BadgeEmblemProps {
  badgeCode: BadgeCode;
  size: number;
  isLocked?: boolean;
}

/** Decorative. The text beside it names the badge. */
export function BadgeEmblem({ badgeCode, size, isLocked }: BadgeEmblemProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={EMBLEM_VIEW_BOX} aria-hidden>
      {listEmblemLayers(badgeCode, isLocked).map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
