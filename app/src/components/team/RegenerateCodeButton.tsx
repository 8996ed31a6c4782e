import type { JoinCode } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { useIsOffline } from '../../stores/deviceStore';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { AppButton, type AppButtonProps } from '../base/AppButton';

interface RegenerateCodeButtonProps extends Pick<AppButtonProps, 'variant'> {
  joinCode: JoinCode;
}

export function RegenerateCodeButton({
  joinCode: { teamId, codeType, code },
  variant = 'text',
}: RegenerateCodeButtonProps): ReactElement {
  const regenerateCodes = useCallable('regenerateCodes');
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  // Retry repeats `currentCode`, so it does not replace the code that a lost reply created.
  const regenerateAction = useAction(async (currentCode: string) => {
    setIsConfirming(false);
    await regenerateCodes({ teamId, codeType, currentCode });
    showToast({ message: getText(`codes.regenerate.done.${codeType}`) });
  });

  return (
    <>
      <AppButton
        variant={variant}
        icon="refresh"
        label={getText(`codes.regenerate.label.${codeType}`)}
        isLoading={regenerateAction.isPending}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getText(`codes.regenerate.title.${codeType}`)}
          message={getText('codes.regenerate.message')}
          confirmLabel={getText('codes.regenerate.confirm')}
          isDestructive
          onConfirm={() => regenerateAction.run(code)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
