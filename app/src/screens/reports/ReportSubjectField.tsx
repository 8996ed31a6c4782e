import { findMember, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { SelectField } from '../../components/forms/SelectField';
import { ReportSubjectDialog } from '../../modals/ReportSubjectDialog';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

interface ReportSubjectFieldProps {
  players: readonly Member[];
  /** Null for the whole team. */
  membershipId: string | null;
  onChange: (membershipId: string | null) => void;
}

export function ReportSubjectField({
  players,
  membershipId,
  onChange,
}: ReportSubjectFieldProps): ReactElement {
  const { team } = useCurrentTeam();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    membershipId === null
      ? getText('reports.wholeTeam')
      : (findMember(team, membershipId)?.displayName ?? getText('common.formerPlayer'));

  function selectSubject(selectedId: string | null): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={getText('reports.subject')}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSubjectDialog
          players={players}
          onSelect={selectSubject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
