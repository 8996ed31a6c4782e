import { searchTimeZones, TIME_ZONES, US_TIME_ZONES } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequestDialog } from './RequestDialog';
import { AppText } from '../components/base/AppText';
import { RadioRow } from '../components/forms/RadioRow';
import { SearchField } from '../components/forms/SearchField';
import { getDeviceTimeZone } from '../services/deviceTimeZone';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';
import { formatTimeZone } from '../translations/formats';

const MAX_MATCH_COUNT = 60;

export function TimeZoneDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team } = useCurrentTeam();
  const updateScoringSettings = useCallable('updateScoringSettings');
  const [selectedZone, setSelectedZone] = useState(team.timeZone);
  const [searchText, setSearchText] = useState('');

  const deviceZone = getDeviceTimeZone();
  const suggestedZones = new Set([team.timeZone, deviceZone, ...US_TIME_ZONES, selectedZone]);
  const visibleZones = searchText.trim()
    ? searchTimeZones([...new Set([...suggestedZones, ...TIME_ZONES])], searchText, formatTimeZone)
    : [...suggestedZones];

  return (
    <RequestDialog
      title={getText('timeZonePicker.title')}
      message={getText('timeZonePicker.message')}
      confirmLabel={getText('common.save')}
      sendRequest={() => updateScoringSettings({ teamId: team.id, timeZone: selectedZone })}
      successMessage={getText('timeZonePicker.saved')}
      onClose={onClose}
    >
      <SearchField
        label={getText('timeZonePicker.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {visibleZones.length === 0 && <AppText>{getText('timeZonePicker.noMatches')}</AppText>}
      <View role="radiogroup">
        {visibleZones.slice(0, MAX_MATCH_COUNT).map((timeZone) => (
          <RadioRow
            key={timeZone}
            title={formatTimeZone(timeZone)}
            subtitle={timeZone === deviceZone ? getText('timeZonePicker.deviceZone') : timeZone}
            isSelected={timeZone === selectedZone}
            onSelect={() => setSelectedZone(timeZone)}
          />
        ))}
      </View>
    </RequestDialog>
  );
}
