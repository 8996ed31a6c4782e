import { isStaffRole, listAwardablePresets } from '@varsity99/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PresetCards } from './PresetCards';
import { AppText } from '../../components/base/AppText';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { usePresets } from '../../stores/awards/usePresets';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function WaysToEarnScreen(): ReactElement {
  const { role } = useCurrentTeam().viewer;
  const result = usePresets();
  const presets =
    result.data && isStaffRole(role) ? listAwardablePresets(result.data, role) : result.data;
  return (
    <ScrollScreen>
      <View>
        <AppText variant="title" role="heading">
          {getText('waysToEarn.heading')}
        </AppText>
        <AppText variant="secondary">{getText('waysToEarn.intro')}</AppText>
      </View>
      {presets ? <PresetCards presets={presets} /> : <QueryFallback result={result} />}
      {presets?.length === 0 && (
        <EmptyCard
          icon="star-outline"
          title={getText('waysToEarn.emptyTitle')}
          message={getText('waysToEarn.emptyBody')}
        />
      )}
    </ScrollScreen>
  );
}
