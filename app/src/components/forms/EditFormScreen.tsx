import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { DiscardGuard } from '../../modals/DiscardGuard';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { ScrollScreen } from '../layout/ScrollScreen';

interface EditFormScreenProps<TValues extends FieldValues, TOutput> {
  handleSubmit: UseFormHandleSubmit<TValues, TOutput>;
  hasChanges: boolean;
  saveValues: (values: TOutput) => Promise<unknown>;
  successMessage: string;
  submitLabel?: string;
  children: ReactNode;
}

/** A form that closes with a toast once it is saved, and asks before unsaved input is lost. */
export function EditFormScreen<TValues extends FieldValues, TOutput>({
  handleSubmit,
  hasChanges,
  saveValues,
  successMessage,
  submitLabel = getText('common.save'),
  children,
}: EditFormScreenProps<TValues, TOutput>): ReactElement {
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);
  const saveAction = useAction(
    handleSubmit(async (values) => {
      await saveValues(values);
      showToast({ message: successMessage });
      setIsSaved(true);
    }),
  );
  return (
    <ScrollScreen
      footer={
        <AppButton label={submitLabel} isLoading={saveAction.isPending} onPress={saveAction.run} />
      }
    >
      {children}
      <DiscardGuard hasChanges={hasChanges} shouldClose={isSaved} />
    </ScrollScreen>
  );
}
