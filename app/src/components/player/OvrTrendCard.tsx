import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OvrTrendChart } from './OvrTrendChart';
import { useOvrTrend } from '../../stores/profile/useOvrTrend';
import { getText } from '../../translations';
import { formatShortDate } from '../../translations/formats';
import { AppText } from '../base/AppText';
import { QueryFallback } from '../feedback/QueryFallback';
import { Card } from '../layout/Card';

export function OvrTrendCard({ membershipId }: { membershipId: string }): ReactElement {
  const trend = useOvrTrend(membershipId);
  const [selectedDate, setSelectedDate] = useState<string>();
  if (!trend.data) return <QueryFallback result={trend} />;

  const selectedDay = trend.data.find(({ date }) => date === selectedDate) ?? trend.data.at(-1);
  if (!selectedDay) {
    return (
      <Card title={getText('profile.trend')}>
        <AppText variant="secondary">{getText('profile.trendEmpty')}</AppText>
      </Card>
    );
  }

  const valueText = getText('profile.trendValue', {
    ovr: selectedDay.ovr,
    date: formatShortDate(selectedDay.date),
  });
  return (
    <Card title={getText('profile.trend')}>
      <View>
        <AppText variant="heading">{valueText}</AppText>
        <AppText variant="helper">{getText('profile.trendHint')}</AppText>
      </View>
      <OvrTrendChart
        series={trend.data}
        selectedDay={selectedDay}
        valueText={valueText}
        onSelectDate={setSelectedDate}
      />
    </Card>
  );
}
