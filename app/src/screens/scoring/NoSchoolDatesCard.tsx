import {
  addNoSchoolDates,
  LIMITS,
  listNoSchoolIntervals,
  removeNoSchoolDates,
  type DateInterval,
} from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthCalendar } from './MonthCalendar';
import { colors, spacing } from '../../../theme';
import { AppIcon } from '../../components/base/AppIcon';
import { AppText } from '../../components/base/AppText';
import { SquareIconButton } from '../../components/base/SquareIconButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useShowToast } from '../../stores/toastStore';
import { getText } from '../../translations';
import { formatLongDate } from '../../translations/formats';

const SELECTION_MODES = ['single', 'range'] as const;

interface NoSchoolDatesCardProps {
  dates: string[];
  onChange: (dates: string[]) => void;
}

function formatInterval({ startDate, endDate }: DateInterval): string {
  const startText = formatLongDate(startDate);
  return startDate === endDate ? startText : `${startText} – ${formatLongDate(endDate)}`;
}

export function NoSchoolDatesCard({ dates, onChange }: NoSchoolDatesCardProps): ReactElement {
  const showToast = useShowToast();
  const [mode, setMode] = useState<(typeof SELECTION_MODES)[number]>('single');
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function markInterval(interval: DateInterval): void {
    const newDates = addNoSchoolDates(dates, interval);
    if (newDates.length <= LIMITS.maxNoSchoolDateCount) onChange(newDates);
    else showToast({ message: getText('scoringSettings.tooManyDates', LIMITS) });
  }

  function toggleDate(date: string): void {
    const interval = { startDate: date, endDate: date };
    if (dates.includes(date)) onChange(removeNoSchoolDates(dates, interval));
    else markInterval(interval);
  }

  function selectRangeEnd(date: string): void {
    if (anchorDate === null) {
      setAnchorDate(date);
      return;
    }
    const [startDate, endDate] = date < anchorDate ? [date, anchorDate] : [anchorDate, date];
    markInterval({ startDate, endDate });
    setAnchorDate(null);
  }

  return (
    <Card title={getText('scoringSettings.datesTitle')}>
      <AppText variant="secondary">{getText('scoringSettings.datesBody')}</AppText>
      <FieldFrame helperText={getText(`scoringSettings.hints.${anchorDate ? 'rangeEnd' : mode}`)}>
        <SegmentedControl
          options={SELECTION_MODES}
          value={mode}
          getLabel={(option) => getText(`scoringSettings.modes.${option}`)}
          onChange={(option) => {
            setMode(option);
            setAnchorDate(null);
          }}
        />
      </FieldFrame>
      <View style={styles.calendar}>
        <MonthCalendar
          markedDates={dates}
          anchorDate={anchorDate}
          onSelect={mode === 'single' ? toggleDate : selectRangeEnd}
        />
      </View>
      <View>
        {dates.length === 0 && (
          <AppText variant="helper">{getText('scoringSettings.noDates')}</AppText>
        )}
        {listNoSchoolIntervals(dates).map((interval) => (
          <ListRow
            key={interval.startDate}
            title={formatInterval(interval)}
            leading={<AppIcon name="calendar-remove-outline" color={colors.mutedText} />}
            action={
              <SquareIconButton
                icon="close"
                label={getText('scoringSettings.unmark', { dates: formatInterval(interval) })}
                onPress={() => onChange(removeNoSchoolDates(dates, interval))}
              />
            }
          />
        ))}
      </View>
    </Card>
  );
}

// Seven 44 pt cells need part of the card's padding on a 360 pt screen.
const styles = StyleSheet.create({ calendar: { marginHorizontal: -spacing.sm } });
