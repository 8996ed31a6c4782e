import { getSchoolEndYear } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { findRefusalText } from './importDraft';
import { RosterCapacityCard } from './RosterCapacityCard';
import { AppButton } from '../../components/base/AppButton';
import { IconCircle } from '../../components/base/IconCircle';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { pickRosterFile, type RosterSource } from '../../services/rosterFile';
import { getText } from '../../translations';

const COLUMNS = [
  { column: 'name', icon: 'account-outline' },
  { column: 'jersey', icon: 'tshirt-crew-outline' },
  { column: 'year', icon: 'school-outline' },
] as const;

export function FileSource({
  onParsed,
}: {
  onParsed: (source: RosterSource) => void;
}): ReactElement {
  const [isReading, setIsReading] = useState(false);
  const [refusalText, setRefusalText] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    setRefusalText(null);
    setIsReading(true);
    const result = await pickRosterFile({ schoolEndYear: getSchoolEndYear(new Date()) });
    setIsReading(false);
    if (!result) return;
    if ('errorCode' in result) {
      setRefusalText(getText(`rosterErrors.${result.errorCode}`, result));
      return;
    }
    const message = findRefusalText(result.roster);
    if (message) setRefusalText(message);
    else onParsed(result);
  }

  return (
    <ScrollScreen
      footer={
        <AppButton
          icon="folder-open-outline"
          label={getText('rosterImport.file.submit')}
          isLoading={isReading}
          onPress={chooseFile}
        />
      }
    >
      {refusalText !== null && <Notice tone="error" message={refusalText} />}
      <EmptyCard
        icon="file-table-outline"
        title={getText('rosterImport.file.title')}
        message={getText('rosterImport.file.message')}
      />
      <Card title={getText('rosterImport.file.columnsTitle')}>
        {COLUMNS.map(({ column, icon }) => (
          <ListRow
            key={column}
            title={getText(`rosterImport.file.columns.${column}.title`)}
            subtitle={getText(`rosterImport.file.columns.${column}.headers`)}
            leading={<IconCircle icon={icon} />}
          />
        ))}
      </Card>
      <RosterCapacityCard />
    </ScrollScreen>
  );
}
