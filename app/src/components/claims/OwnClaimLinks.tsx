import type { ClaimRequest } from '@varsity99/core';
import type { ReactElement } from 'react';

import { tints, type Tint } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useOwnClaimRequests } from '../../stores/claims/useClaimRequests';
import { getText } from '../../translations';
import { formatShortDate } from '../../translations/formats';
import type { IconName } from '../base/AppIcon';
import { IconCircle } from '../base/IconCircle';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export const APPEARANCE_BY_CLAIM_STATUS: Record<
  ClaimRequest['status'],
  { icon: IconName; tint: Tint }
> = {
  pending: { icon: 'account-clock', tint: tints.warning },
  declined: { icon: 'account-cancel', tint: tints.error },
};

/** A card for each of the user's claim requests, which opens its waiting screen. */
export function OwnClaimLinks(): ReactElement[] | undefined {
  const navigation = useRootNavigation();
  return useOwnClaimRequests().data?.map(({ teamId, status, displayName, createdAt }) => (
    <Card key={teamId} style={{ borderColor: APPEARANCE_BY_CLAIM_STATUS[status].tint.border }}>
      <ListRow
        title={getText(`claimWaiting.${status}.title`)}
        subtitle={getText('claimWaiting.summary', {
          name: displayName,
          date: formatShortDate(createdAt),
        })}
        leading={<IconCircle {...APPEARANCE_BY_CLAIM_STATUS[status]} size={52} />}
        onPress={() => navigation.navigate('ClaimWaiting', { teamId })}
      />
    </Card>
  ));
}
