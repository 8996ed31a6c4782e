import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { formatPreset } from '../components/awards/awardTexts';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { SquareIconButton } from '../components/base/SquareIconButton';
import { FieldFrame } from '../components/forms/FieldFrame';
import { ListRow } from '../components/layout/ListRow';
import type { FailedAward } from '../stores/awards/quickAward';
import type { QuickAwardActions } from '../stores/awards/useQuickAwards';
import { useIsOffline } from '../stores/deviceStore';
import { getText } from '../translations';

interface FailedAwardsDialogProps {
  failedAwards: readonly FailedAward[];
  actions: QuickAwardActions;
  onClose: () => void;
}

export function FailedAwardsDialog({
  failedAwards,
  actions,
  onClose,
}: FailedAwardsDialogProps): ReactElement {
  const isOffline = useIsOffline();
  const retryableAwards = failedAwards.filter(({ state }) => state.isRetryable);
  const canRetry = retryableAwards.length > 0;

  function retryAll(): void {
    for (const award of retryableAwards) actions.retryAward(award);
    onClose();
  }

  return (
    <AppDialog
      title={getText('quickAward.failedTitle')}
      onDismiss={onClose}
      actions={
        <>
          <AppButton variant="secondary" label={getText('common.close')} onPress={onClose} />
          {canRetry && (
            <AppButton
              label={getText('quickAward.retryAll')}
              isDisabled={isOffline}
              onPress={retryAll}
            />
          )}
        </>
      }
    >
      {canRetry && (
        <AppText variant="secondary">
          {getText(isOffline ? 'award.offlineNote' : 'quickAward.retryHelper')}
        </AppText>
      )}
      {failedAwards.map((award) => (
        <FieldFrame key={award.id} errorText={award.state.errorText}>
          <ListRow
            title={award.player.displayName}
            subtitle={formatPreset(award.preset)}
            leading={<MemberAvatar member={award.player} />}
            action={
              <SquareIconButton
                icon="close"
                label={getText('quickAward.dismissAward.label', { name: award.player.displayName })}
                onPress={() => actions.dismissAward(award)}
              />
            }
          />
        </FieldFrame>
      ))}
    </AppDialog>
  );
}
