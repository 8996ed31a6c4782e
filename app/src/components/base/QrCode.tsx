import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { colors } from '../../../theme';

/** The blank margin that scanners need, in modules. */
const QUIET_ZONE_WIDTH = 4;

function buildModulePath(rows: readonly boolean[][]): string {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
}

export function QrCode({ value, label, size }: QrCodeProps): ReactElement {
  const rows = useMemo(() => encode(value, { ecc: 'M', border: QUIET_ZONE_WIDTH }).data, [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${rows.length} ${rows.length}`}>
        <Rect width={rows.length} height={rows.length} rx={1} fill={colors.surface} />
        <Path d={buildModulePath(rows)} fill={colors.primary} />
      </Svg>
    </View>
  );
}
