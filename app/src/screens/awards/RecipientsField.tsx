import { listMembershipIds, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { AppButton } from '../../components/base/AppButton';
import { IconCircle } from '../../components/base/IconCircle';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ListRow } from '../../components/layout/ListRow';
import { PlayerPickerDialog } from '../../modals/PlayerPickerDialog';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';

interface RecipientsFieldProps {
  players: readonly Member[];
  recipients: readonly Member[];
  errorText?: string;
  onChange: (membershipIds: string[]) => void;
}

export function RecipientsField({
  players,
  recipients,
  errorText,
  onChange,
}: RecipientsFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const singleRecipient = recipients.length === 1 ? recipients[0] : undefined;
  const summary = singleRecipient
    ? {
        title: singleRecipient.displayName,
        subtitle: formatPlayerDetails(singleRecipient),
        leading: <MemberAvatar member={singleRecipient} />,
      }
    : {
        title: getText('common.playerCount', { count: recipients.length }),
        subtitle: recipients.map((player) => player.displayName).join(', '),
        leading: <IconCircle icon="account-group" />,
      };

  return (
    <FieldFrame errorText={errorText}>
      <ListRow
        {...summary}
        action={
          <AppButton
            variant="secondary"
            label={getText(recipients.length === 0 ? 'award.choosePlayers' : 'award.changePlayers')}
            accessibilityLabel={getText('award.choosePlayers')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <PlayerPickerDialog
          title={getText('award.choosePlayers')}
          players={players}
          selectedIds={listMembershipIds(recipients)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
