import type { ReactElement } from 'react';

import { useAwardLimit } from '../../stores/awards/useAwardLimit';
import { useIsOffline } from '../../stores/deviceStore';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton, type AppButtonProps } from '../base/AppButton';
import { AppText } from '../base/AppText';
import { Notice } from '../feedback/Notice';

interface AwardSubmitButtonProps extends AppButtonProps {
  recipientIds: readonly string[];
}

/** While no award can be given to `recipientIds`, it is disabled and shows the reason. */
export function AwardSubmitButton({
  recipientIds,
  isDisabled,
  ...buttonProps
}: AwardSubmitButtonProps): ReactElement {
  const { season } = useCurrentTeam();
  const isOffline = useIsOffline();
  const getLimitText = useAwardLimit();
  const warningText =
    season.status === 'closed' ? getText('errors.seasonClosed') : getLimitText(recipientIds);
  return (
    <>
      {warningText !== null && <Notice tone="warning" message={warningText} />}
      {isOffline && (
        <AppText variant="secondary" isCentered>
          {getText('award.offlineNote')}
        </AppText>
      )}
      <AppButton {...buttonProps} isDisabled={isDisabled || isOffline || warningText !== null} />
    </>
  );
}
