import { getContrastTextColor, type TutorialCardName } from '@varsity99/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ILLUSTRATION_BY_CARD } from './tutorialIllustrations';
import { cornerRadius, spacing } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { HeaderGradient } from '../../components/team/HeaderGradient';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const OFFSCREEN_SCALE = 0.8;

function CourtLines({ color }: { color: string }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 340 420" preserveAspectRatio="xMidYMid slice">
        <G fill="none" stroke={color} strokeWidth={2} opacity={0.18}>
          <Path d="M0 210h340M120 0v60h100V0M120 420v-60h100v60M40 0a130 130 0 0 0 260 0M40 420a130 130 0 0 1 260 0" />
          <Circle cx={170} cy={60} r={32} />
          <Circle cx={170} cy={210} r={48} />
          <Circle cx={170} cy={360} r={32} />
        </G>
      </Svg>
    </View>
  );
}

interface TutorialCardProps {
  cardName: TutorialCardName;
  index: number;
  isCurrent: boolean;
  /** The pager's scroll offset, in pages. */
  pageOffset: SharedValue<number>;
}

export function TutorialCard({
  cardName,
  index,
  isCurrent,
  pageOffset,
}: TutorialCardProps): ReactElement {
  const { primaryColor } = useCurrentTeam().team;
  const { width } = useWindowDimensions();
  const minScale = useReducedMotion() ? 1 : OFFSCREEN_SCALE;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(Math.abs(pageOffset.get() - index), [0, 1], [1, minScale], 'clamp') },
    ],
  }));
  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.page}>
      <HeaderGradient aria-hidden primaryColor={primaryColor} style={styles.backdrop}>
        <CourtLines color={getContrastTextColor(primaryColor)} />
        <Animated.View style={[styles.illustration, scaleStyle]}>
          {ILLUSTRATION_BY_CARD[cardName]}
        </Animated.View>
      </HeaderGradient>
      <View style={styles.caption}>
        <AppText variant="title" role="heading" isCentered>
          {getText(`tutorial.cards.${cardName}.title`)}
        </AppText>
        <AppText variant="secondary" isCentered>
          {getText(`tutorial.cards.${cardName}.body`)}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.lg, padding: spacing.md },
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: cornerRadius,
    overflow: 'hidden',
  },
  illustration: { gap: spacing.sm },
  caption: { minHeight: 104, gap: spacing.sm, paddingHorizontal: spacing.md },
});
