import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { getText } from '../translations';

interface DiscardGuardProps {
  hasChanges: boolean;
  message?: string;
  /**
   * Set it after a save, in place of calling `goBack`, to close the screen without confirmation.
   */
  shouldClose?: boolean;
}

/** Asks before the user leaves a screen with unsaved input. */
export function DiscardGuard({
  hasChanges,
  message = getText('discard.message'),
  shouldClose = false,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !shouldClose, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={getText('discard.title')}
      message={message}
      confirmLabel={getText('discard.confirm')}
      cancelLabel={getText('discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
