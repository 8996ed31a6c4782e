import { listTutorialCards } from '@varsity99/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TutorialCard } from './TutorialCard';
import { colors, pillRadius, spacing } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Row } from '../../components/layout/Row';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function TutorialScreen({ navigation }: ScreenProps<'Tutorial'>): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<Animated.ScrollView>(null);
  const pageOffset = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);

  const cardNames = listTutorialCards(viewer.role, team.tier);
  // A change of tier or role can remove cards while the screen is open.
  const currentIndex = Math.min(pageIndex, cardNames.length - 1);
  const isLastCard = currentIndex === cardNames.length - 1;

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = Math.round(pageOffset.get());
    pageOffset.set(Math.max(0, contentOffset.x / width));
    const nearestIndex = Math.round(pageOffset.get());
    if (nearestIndex !== previousIndex) scheduleOnRN(setPageIndex, nearestIndex);
  });

  function showNextCard(): void {
    setPageIndex(currentIndex + 1);
    pagerRef.current?.scrollTo({ x: (currentIndex + 1) * width });
  }

  return (
    <>
      <Animated.ScrollView
        ref={pagerRef}
        testID="tutorial-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
      >
        {cardNames.map((cardName, index) => (
          <TutorialCard
            key={cardName}
            cardName={cardName}
            index={index}
            isCurrent={index === currentIndex}
            pageOffset={pageOffset}
          />
        ))}
      </Animated.ScrollView>
      <Row
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={getText('tutorial.progress', {
          number: currentIndex + 1,
          count: cardNames.length,
        })}
        style={styles.dots}
      >
        {cardNames.map((cardName, index) => (
          <View key={cardName} style={[styles.dot, index === currentIndex && styles.currentDot]} />
        ))}
      </Row>
      <ScreenFooter>
        <ButtonRow>
          {!isLastCard && (
            <AppButton
              variant="secondary"
              label={getText('tutorial.skip')}
              onPress={navigation.goBack}
            />
          )}
          <AppButton
            label={getText(isLastCard ? 'tutorial.finish' : 'tutorial.next')}
            onPress={isLastCard ? navigation.goBack : showNextCard}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', paddingBottom: spacing.md, paddingTop: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    backgroundColor: colors.controlBorder,
    borderRadius: pillRadius,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.primary },
});
