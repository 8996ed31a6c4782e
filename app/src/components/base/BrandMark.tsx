import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../../theme';

const SHIELD_PATH = 'M50 4 90 16v36c0 21-16 36-40 44C26 88 10 73 10 52V16z';
const NINE_PATH = 'M6 0h14l6 6v30l-6 6H6l-6-6v-5h8v3h10v-8H6l-6-6V6zM8 8v10h10V8z';

/** The app's logo: a varsity-block 99 on a shield. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={SHIELD_PATH}
        fill={colors.surface}
        stroke={colors.gold}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <G fill={colors.text} fillRule="evenodd">
        <Path d={NINE_PATH} transform="translate(22 26)" />
        <Path d={NINE_PATH} transform="translate(52 26)" />
      </G>
    </Svg>
  );
}
