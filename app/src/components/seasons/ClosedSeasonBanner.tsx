import { isHeadCoachRole } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tints, touchTargetSize } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useSession } from '../../stores/session/useSession';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

export function ClosedSeasonBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const { season, seasons, viewer } = useCurrentTeam();
  const viewSeason = useSession((session) => session.viewSeason);
  if (season.status === 'active') return null;

  const isNewestSeason = season.id === seasons[0]?.id;
  return (
    <Row style={styles.banner}>
      <AppIcon name="lock-outline" size={18} color={tints.neutral.text} />
      <Fill>
        <AppText variant="chip" color={tints.neutral.text}>
          {getText('seasons.readOnly')}
        </AppText>
      </Fill>
      {!isNewestSeason && (
        <AppButton
          variant="text"
          label={getText('seasons.backToCurrent')}
          onPress={() => viewSeason(null)}
          style={styles.button}
        />
      )}
      {isNewestSeason && isHeadCoachRole(viewer.role) && (
        <AppButton
          variant="text"
          label={getText('seasons.startNext')}
          onPress={() => navigation.navigate('StartSeason')}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargetSize,
    paddingLeft: spacing.md,
    backgroundColor: tints.info.fill,
    borderBottomColor: tints.info.border,
    borderBottomWidth: 1,
  },
  button: { maxWidth: '50%' },
});
