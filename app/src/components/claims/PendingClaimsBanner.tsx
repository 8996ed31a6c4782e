import { isCoachRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tints } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { usePendingClaimRequests } from '../../stores/claims/useClaimRequests';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { ListRow } from '../layout/ListRow';
import { RowCard } from '../layout/RowCard';

function PendingClaimsLink(): ReactElement | null {
  const navigation = useRootNavigation();
  const requestCount = usePendingClaimRequests().data?.length;
  if (!requestCount) return null;
  return (
    <RowCard style={styles.banner}>
      <ListRow
        title={getText('claimRequests.banner', { count: requestCount })}
        leading={<AppIcon name="account-clock" size={24} color={tints.warning.text} />}
        onPress={() => navigation.navigate('ClaimRequests')}
      />
    </RowCard>
  );
}

/** Starts its query only for a coach who is viewing the newest season. */
export function PendingClaimsBanner(): ReactElement | null {
  const { viewer, season, seasons } = useCurrentTeam();
  return isCoachRole(viewer.role) && season.id === seasons[0]?.id ? <PendingClaimsLink /> : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.xs,
    backgroundColor: tints.warning.fill,
    borderColor: tints.warning.border,
  },
});
