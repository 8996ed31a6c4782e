import { getSchoolEndYear, parseRosterText } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findRefusalText } from './importDraft';
import { RosterCapacityCard } from './RosterCapacityCard';
import { AppButton } from '../../components/base/AppButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OutlinedInput } from '../../components/forms/OutlinedInput';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { RosterSource } from '../../services/rosterFile';
import { getText } from '../../translations';

interface PasteSourceProps {
  text: string;
  onChange: (text: string) => void;
  onParsed: (source: RosterSource) => void;
}

export function PasteSource({ text, onChange, onParsed }: PasteSourceProps): ReactElement {
  const [refusalText, setRefusalText] = useState<string | null>(null);
  const label = getText('rosterImport.paste.label');

  function parseText(): void {
    const roster = parseRosterText(text, { schoolEndYear: getSchoolEndYear(new Date()) });
    const message = findRefusalText(roster);
    if (message) setRefusalText(message);
    else onParsed({ roster });
  }

  return (
    <ScrollScreen
      footer={<AppButton label={getText('rosterImport.paste.submit')} onPress={parseText} />}
    >
      <Card>
        <FieldFrame
          label={label}
          helperText={getText('rosterImport.paste.helper')}
          errorText={refusalText ?? undefined}
        >
          <OutlinedInput
            multiline
            aria-label={label}
            placeholder={getText('rosterImport.paste.placeholder')}
            value={text}
            error={refusalText !== null}
            autoCapitalize="words"
            autoCorrect={false}
            style={styles.input}
            onChangeText={(newText) => {
              setRefusalText(null);
              onChange(newText);
            }}
          />
        </FieldFrame>
      </Card>
      <RosterCapacityCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ input: { height: 180 } });
