import type { CodeType } from '@varsity99/core';
import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useJoinCode } from '../../stores/team/useJoinCode';
import { getText } from '../../translations';
import { formatLongDate } from '../../translations/formats';
import { AppButton } from '../base/AppButton';
import { QueryFallback } from '../feedback/QueryFallback';
import { CopyField } from '../forms/CopyField';
import { FieldFrame } from '../forms/FieldFrame';

/** A join code with its expiry, and copy and share actions. It belongs inside a card. */
export function JoinCodePanel({ codeType }: { codeType: CodeType }): ReactElement {
  const { team } = useCurrentTeam();
  const result = useJoinCode(codeType);
  if (!result.data) return <QueryFallback result={result} />;

  const { code, expiresAt } = result.data;
  const label = getText(`codes.label.${codeType}`);
  return (
    <>
      <FieldFrame
        label={label}
        helperText={getText(`codes.helper.${codeType}`, { date: formatLongDate(expiresAt) })}
      >
        <CopyField label={label} value={code} />
      </FieldFrame>
      <AppButton
        variant="secondary"
        icon="share-variant"
        label={getText(`codes.shareLabel.${codeType}`)}
        onPress={() =>
          Share.share({ message: getText('codes.shareMessage', { team: team.name, code }) })
        }
      />
    </>
  );
}
