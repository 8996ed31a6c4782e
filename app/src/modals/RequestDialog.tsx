import type { ComponentProps, ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useShowToast } from '../stores/toastStore';
import { useAction } from '../stores/useAction';

interface RequestDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'isPending' | 'onConfirm' | 'onCancel'
> {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onClose: () => void;
}

/** Confirms one request. It closes with a toast on success, and stays open after a failure. */
export function RequestDialog({
  sendRequest,
  successMessage,
  onClose,
  ...dialogProps
}: RequestDialogProps): ReactElement {
  const showToast = useShowToast();
  const confirmAction = useAction(async () => {
    await sendRequest();
    showToast({ message: successMessage });
    onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isPending={confirmAction.isPending}
      onConfirm={confirmAction.run}
      onCancel={onClose}
    />
  );
}
