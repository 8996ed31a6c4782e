import type { ReactElement } from 'react';

import { AppButton } from '../components/base/AppButton';
import { PlayerChecklist, type PlayerChecklistProps } from '../components/forms/PlayerChecklist';
import { getText } from '../translations';
import { AppDialog } from './AppDialog';

interface PlayerPickerDialogProps extends PlayerChecklistProps {
  title: string;
  onClose: () => void;
}

export function PlayerPickerDialog({
  title,
  onClose,
  ...checklistProps
}: PlayerPickerDialogProps): ReactElement {
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<AppButton label={getText('common.done')} onPress={onClose} />}
    >
      <PlayerChecklist {...checklistProps} />
    </AppDialog>
  );
}
