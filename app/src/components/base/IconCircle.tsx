import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { pillRadius, tints, type Tint } from '../../../theme';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tint?: Tint;
}

export function IconCircle({ icon, size = 40, tint = tints.info }: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint.fill }]}>
      <AppIcon name={icon} size={size / 2} color={tint.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: pillRadius },
});
