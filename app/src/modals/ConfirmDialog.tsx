import type { ReactElement, ReactNode } from 'react';

import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { getText } from '../translations';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  isDestructive,
  isPending,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton variant="secondary" label={cancelLabel} onPress={onCancel} />
          <AppButton
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      <AppText variant="secondary">{message}</AppText>
      {children}
    </AppDialog>
  );
}
