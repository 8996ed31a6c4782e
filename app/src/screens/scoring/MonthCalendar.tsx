import { isWeekday } from '@varsity99/core';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, cornerRadius, tints } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { SquareIconButton } from '../../components/base/SquareIconButton';
import { Touchable } from '../../components/base/Touchable';
import { Fill, Row } from '../../components/layout/Row';
import { useNow } from '../../stores/deviceStore';
import { getText } from '../../translations';
import { formatIsoDate } from '../../translations/formats';

/** Keeps two digits inside a cell. */
const MAX_FONT_SCALE = 1.6;

interface MonthCalendarProps {
  markedDates: readonly string[];
  /** The first tap of an unfinished range. */
  anchorDate: string | null;
  onSelect: (date: string) => void;
}

function listWeekDays(weekStart: Date): Date[] {
  return Array.from({ length: daysInWeek }, (_, index) => addDays(weekStart, index));
}

/** Weekends are disabled, because they are never school days. */
export function MonthCalendar({
  markedDates,
  anchorDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const now = useNow();
  const [monthStart, setMonthStart] = useState(() => startOfMonth(now));
  const today = formatIsoDate(now);

  function renderDay(day: Date): ReactElement {
    const date = formatIsoDate(day);
    if (day.getMonth() !== monthStart.getMonth()) return <View key={date} style={styles.cell} />;
    const isAnchor = date === anchorDate;
    const isMarked = isAnchor || markedDates.includes(date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={format(day, 'EEEE, MMMM d, yyyy')}
        aria-checked={isMarked}
        disabled={!isWeekday(date)}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          date === today && styles.today,
          isMarked && styles.marked,
          isAnchor && styles.anchor,
        ]}
      >
        <AppText
          variant="bodyBold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isMarked && styles.markedText}
        >
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <Row>
        <SquareIconButton
          icon="chevron-left"
          label={getText('scoringSettings.previousMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Fill>
          <AppText variant="subheading" role="heading" aria-live="polite" isCentered>
            {format(monthStart, 'MMMM yyyy')}
          </AppText>
        </Fill>
        <SquareIconButton
          icon="chevron-right"
          label={getText('scoringSettings.nextMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {listWeekDays(startOfWeek(monthStart)).map((day) => (
          <Fill key={day.getDay()}>
            <AppText variant="sectionLabel" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
              {format(day, 'EEEEEE')}
            </AppText>
          </Fill>
        ))}
      </Row>
      {eachWeekOfInterval({ start: monthStart, end: endOfMonth(monthStart) }).map((weekStart) => (
        <Row key={weekStart.getTime()} gap={0}>
          {listWeekDays(weekStart).map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    borderRadius: cornerRadius,
    borderWidth: 2,
  },
  today: { borderColor: colors.brand },
  marked: { backgroundColor: colors.primary },
  anchor: { backgroundColor: tints.info.text },
  markedText: { color: colors.onPrimary },
});
