import { LIMITS } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../../theme';
import { getText } from '../../translations';
import { AppText } from '../base/AppText';
import { SquareIconButton } from '../base/SquareIconButton';
import { Fill, Row } from '../layout/Row';

interface PointsStepperProps {
  points: number;
  onChange: (points: number) => void;
}

export function PointsStepper({ points, onChange }: PointsStepperProps): ReactElement {
  const label = getText('award.points');
  return (
    <Row>
      <Fill>
        <AppText variant="bodyBold">{label}</AppText>
      </Fill>
      <SquareIconButton
        icon="minus"
        label={getText('common.decrease', { label })}
        backgroundColor={colors.divider}
        isDisabled={points <= LIMITS.minAwardPoints}
        onPress={() => onChange(points - 1)}
      />
      <AppText
        variant="title"
        aria-label={`${label} ${points}`}
        aria-live="polite"
        isCentered
        style={styles.value}
      >
        {points}
      </AppText>
      <SquareIconButton
        icon="plus"
        label={getText('common.increase', { label })}
        backgroundColor={colors.divider}
        isDisabled={points >= LIMITS.maxAwardPoints}
        onPress={() => onChange(points + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 48 } });
