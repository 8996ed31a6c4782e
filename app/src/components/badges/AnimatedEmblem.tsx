import type { BadgeCode } from '@varsity99/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type WithSpringConfig,
} from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { BadgeEmblem } from './BadgeEmblem';
import { badgeTints, colors, emblemColors } from '../../../theme';

const BURST_SIZE = 220;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

/** With the system's reduced motion setting, the value goes straight to its target. */
const SPRING_CONFIG: WithSpringConfig = {
  duration: 900,
  dampingRatio: 0.5,
  reduceMotion: ReduceMotion.System,
};

/** An emblem that springs into view in front of a burst of rays. */
export function AnimatedEmblem({ badgeCode }: { badgeCode: BadgeCode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress]);

  const burstStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${90 * progress.get()}deg` }],
  }));
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${30 * (1 - progress.get())}deg` }],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-50 -50 100 100" aria-hidden>
          <Circle r={35} fill={badgeTints[badgeCode].fill} stroke={badgeTints[badgeCode].border} />
          {RAY_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Rect
                x={-1}
                y={-49}
                width={2}
                height={9}
                rx={1}
                fill={emblemColors[badgeCode].face}
              />
              <Circle cx={11} cy={-41} r={1.4} fill={colors.gold} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={emblemStyle}>
        <BadgeEmblem badgeCode={badgeCode} size={112} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: BURST_SIZE,
    height: BURST_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
