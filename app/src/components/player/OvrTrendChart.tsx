import { computeOvrAxisMax, type DailyOvr } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors, spacing, typography } from '../../../theme';
import { getText } from '../../translations';
import { formatShortDate } from '../../translations/formats';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

const CHART_HEIGHT = 140;
/** Centers the outer grid lines on their labels, and reserves space for the marker. */
const PLOT_INSET = typography.helper.lineHeight / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface OvrTrendChartProps {
  /** At least two consecutive days. */
  series: readonly DailyOvr[];
  selectedDay: DailyOvr;
  /** Describes `selectedDay` to a screen reader. */
  valueText: string;
  onSelectDate: (date: string) => void;
}

export function OvrTrendChart({
  series,
  selectedDay,
  valueText,
  onSelectDate,
}: OvrTrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const lastIndex = series.length - 1;
  const selectedIndex = series.indexOf(selectedDay);
  const dayWidth = (width - 2 * PLOT_INSET) / lastIndex;
  const axisMax = computeOvrAxisMax(series);
  const axisValues = [axisMax, axisMax / 2, 0];
  const axisDays = series.filter((_, index) => index === 0 || index === lastIndex);

  function getX(index: number): number {
    return PLOT_INSET + index * dayWidth;
  }
  function getY(ovr: number): number {
    return PLOT_INSET + (CHART_HEIGHT - 2 * PLOT_INSET) * (1 - ovr / axisMax);
  }
  function selectIndex(index: number): void {
    const day = series[Math.min(Math.max(index, 0), lastIndex)];
    if (day) onSelectDate(day.date);
  }
  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round((nativeEvent.locationX - PLOT_INSET) / dayWidth));
  }

  const linePath = `M${series.map(({ ovr }, index) => `${getX(index)} ${getY(ovr)}`).join('L')}`;
  const markerX = getX(selectedIndex);
  const markerY = getY(selectedDay.ovr);

  return (
    <Row gap={spacing.xs} style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {axisValues.map((value) => (
          <AppText key={value} variant="helper" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
        ))}
      </View>
      <Fill>
        <View
          accessible
          role="slider"
          aria-label={getText('profile.trend')}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          style={styles.plot}
        >
          <Svg width="100%" height={CHART_HEIGHT}>
            {axisValues.map((value) => (
              <Line
                key={value}
                x2={width}
                y1={getY(value)}
                y2={getY(value)}
                stroke={colors.border}
              />
            ))}
            <Path d={`${linePath}V${getY(0)}Z`} fill={colors.brand} fillOpacity={0.08} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.brand}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path
              d={`M${markerX} ${markerY}V${getY(0)}`}
              stroke={colors.brand}
              strokeDasharray="3 3"
            />
            <Circle
              cx={markerX}
              cy={markerY}
              r={5}
              fill={colors.surface}
              stroke={colors.brand}
              strokeWidth={3}
            />
          </Svg>
        </View>
        <Row style={styles.dateAxis}>
          {axisDays.map(({ date }) => (
            <AppText key={date} variant="helper">
              {formatShortDate(date)}
            </AppText>
          ))}
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  valueAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { pointerEvents: 'box-only' },
  dateAxis: { justifyContent: 'space-between' },
});
