import { isHeadCoachRole, type CodeType, type JoinCode } from '@varsity99/core';
import type { ReactElement, ReactNode } from 'react';
import { Share } from 'react-native';

import { RegenerateCodeButton } from './RegenerateCodeButton';
import { createJoinLink } from '../../services/joinLinks';
import { useNow } from '../../stores/deviceStore';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useJoinCode } from '../../stores/team/useJoinCode';
import { useShowToast } from '../../stores/toastStore';
import { getText } from '../../translations';
import { formatLongDate } from '../../translations/formats';
import { AppButton } from '../base/AppButton';
import { Notice } from '../feedback/Notice';
import { QueryFallback } from '../feedback/QueryFallback';
import { CopyField } from '../forms/CopyField';
import { FieldFrame } from '../forms/FieldFrame';

function ShareableCode({ joinCode }: { joinCode: JoinCode }): ReactElement {
  const { team } = useCurrentTeam();
  const showToast = useShowToast();
  const { code, codeType, expiresAt } = joinCode;
  const label = getText(`codes.label.${codeType}`);
  const message = getText(`codes.shareMessage.${codeType}`, {
    team: team.name,
    code,
    link: createJoinLink(code),
  });

  function shareCode(): void {
    Share.share({ message }).catch(() => showToast({ message: getText('codes.shareFailed') }));
  }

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
        onPress={shareCode}
      />
    </>
  );
}

interface JoinCodePanelProps {
  codeType: CodeType;
  /** Renders further actions for a code that has not expired. */
  renderActions?: (joinCode: JoinCode) => ReactNode;
}

/** A join code with its expiry, and copy and share actions. It belongs inside a card. */
export function JoinCodePanel({ codeType, renderActions }: JoinCodePanelProps): ReactElement {
  const isHeadCoach = isHeadCoachRole(useCurrentTeam().viewer.role);
  const now = useNow();
  const result = useJoinCode(codeType);
  const joinCode = result.data;
  const label = getText(`codes.label.${codeType}`);

  if (joinCode === undefined) return <QueryFallback result={result} />;
  if (joinCode === null) {
    return (
      <FieldFrame label={label}>
        <Notice tone="error" message={getText('codes.missing')} />
      </FieldFrame>
    );
  }
  if (joinCode.expiresAt <= now) {
    const message = getText(isHeadCoach ? 'codes.expired.head' : 'codes.expired.staff', {
      date: formatLongDate(joinCode.expiresAt),
    });
    return (
      <>
        <FieldFrame label={label}>
          <Notice tone="warning" icon="clock-alert-outline" message={message} />
        </FieldFrame>
        {isHeadCoach && <RegenerateCodeButton joinCode={joinCode} variant="primary" />}
      </>
    );
  }
  return (
    <>
      <ShareableCode joinCode={joinCode} />
      {renderActions?.(joinCode)}
    </>
  );
}
