import { isCoachRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useRosterPermissions } from '../../stores/roster/useRosterPermissions';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { Row } from '../layout/Row';

/** The buttons that staff have on a player's profile. */
export function ProfileActions({ membershipId }: { membershipId: string }): ReactElement | null {
  const navigation = useRootNavigation();
  const { season, viewer } = useCurrentTeam();
  const isCoach = isCoachRole(viewer.role);
  const { canAward } = useRosterPermissions();
  if (!canAward && !isCoach) return null;

  return (
    <Row isWrapping style={styles.actions}>
      {canAward && (
        <AppButton
          icon="plus"
          label={getText('roster.award')}
          onPress={() => navigation.navigate('AwardPoints', { membershipIds: [membershipId] })}
          style={styles.button}
        />
      )}
      {isCoach && season.status === 'active' && (
        <AppButton
          variant="secondary"
          icon="pencil-outline"
          label={getText('common.edit')}
          onPress={() => navigation.navigate('EditPlayer', { membershipId })}
          style={styles.button}
        />
      )}
      {isCoach && (
        <AppButton
          variant="secondary"
          icon="file-chart-outline"
          label={getText('profile.export')}
          onPress={() => navigation.navigate('Reports', { membershipId })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: spacing.sm }, button: { flexGrow: 1 } });
