import { hasItemNamed, omitItem, upsertItem, type SettingsItem } from '@varsity99/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';

import { SETTINGS_LISTS, type SettingsListId } from './settingsLists';
import { AppButton } from '../../components/base/AppButton';
import { Notice } from '../../components/feedback/Notice';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { getText } from '../../translations';

interface SettingsItemEditorProps<T extends SettingsItem> {
  listId: SettingsListId;
  items: readonly T[];
  /** Holds the whole item. A new item has its `id` from the start, so a retry adds it once. */
  form: UseFormReturn<T, unknown, T>;
  isNew: boolean;
  changeItems: (applyChange: (items: T[]) => T[]) => Promise<void>;
  /** The fields below the name. */
  children: ReactNode;
}

/** The page that names, saves and deletes one preset or group. */
export function SettingsItemEditor<T extends SettingsItem>({
  listId,
  items,
  form,
  isNew,
  changeItems,
  children,
}: SettingsItemEditorProps<T>): ReactElement {
  const showToast = useShowToast();
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [initialItem] = useState<SettingsItem>(() => ({ ...form.getValues() }));
  const name = useWatch({ control: form.control, compute: (item: T) => item.name });

  const { maxCount } = SETTINGS_LISTS[listId];
  const otherItems = omitItem(items, initialItem.id);
  const isFull = otherItems.length >= maxCount;
  const isDuplicateName = hasItemNamed(otherItems, name);

  async function commitChange(
    result: 'saved' | 'deleted',
    applyChange: (items: T[]) => T[],
  ): Promise<void> {
    await changeItems(applyChange);
    showToast({ message: getText(`${listId}.${result}`) });
    setIsFinished(true);
  }

  const saveAction = useAction(
    form.handleSubmit(async (item) => {
      if (!isDuplicateName) await commitChange('saved', (stored) => upsertItem(stored, item));
    }),
  );
  const deleteAction = useAction(() => {
    setIsConfirmingDeletion(false);
    return commitChange('deleted', (stored) => omitItem(stored, initialItem.id));
  });

  return (
    <ScrollScreen
      footer={
        <>
          {isFull && (
            <Notice tone="warning" message={getText(`${listId}.limitReached`, { maxCount })} />
          )}
          <Row>
            {!isNew && (
              <AppButton
                variant="destructive"
                label={getText(`${listId}.delete`)}
                isDisabled={saveAction.isPending}
                isLoading={deleteAction.isPending}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )}
            <Fill>
              <AppButton
                label={getText(`${listId}.save`)}
                isDisabled={isFull || isDuplicateName || deleteAction.isPending}
                isLoading={saveAction.isPending}
                onPress={saveAction.run}
              />
            </Fill>
          </Row>
        </>
      }
    >
      <Card>
        <FieldFrame errorText={isDuplicateName ? getText(`${listId}.nameTaken`) : undefined}>
          <FormTextField
            control={form.control}
            name={'name' as FieldPath<T>}
            label={getText(`${listId}.name`)}
            placeholder={getText(`${listId}.namePlaceholder`)}
            helperText={isDuplicateName ? undefined : getText(`${listId}.nameHelper`)}
          />
        </FieldFrame>
      </Card>
      {children}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={getText(`${listId}.deleteTitle`, { name: initialItem.name })}
          message={getText(`${listId}.deleteMessage`)}
          confirmLabel={getText('common.delete')}
          isDestructive
          onConfirm={deleteAction.run}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} shouldClose={isFinished} />
    </ScrollScreen>
  );
}
