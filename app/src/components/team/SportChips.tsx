import type { ReactElement } from 'react';

import { getText } from '../../translations';
import { ChoiceChip } from '../forms/ChoiceChip';
import { ChipScroller } from '../layout/ChipScroller';

const SPORT_KEYS = [
  'football',
  'basketball',
  'soccer',
  'volleyball',
  'baseball',
  'softball',
  'track',
  'wrestling',
  'lacrosse',
  'hockey',
  'swimming',
  'cheer',
] as const;

interface SportChipsProps {
  value: string;
  onChange: (sport: string) => void;
}

export function SportChips({ value, onChange }: SportChipsProps): ReactElement {
  const sports = SPORT_KEYS.map((key) => getText(`createTeam.sports.${key}`));
  return (
    <ChipScroller>
      {sports.map((sport) => (
        <ChoiceChip
          key={sport}
          label={sport}
          isSelected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipScroller>
  );
}
