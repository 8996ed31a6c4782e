import { isHeadCoachRole } from '@varsity99/core';
import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { JoinCodePanel } from '../../components/team/JoinCodePanel';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function TeamCodesScreen({ navigation, route }: ScreenProps<'TeamCodes'>): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const isNewTeam = route.params?.isNewTeam ?? false;
  return (
    <ScrollScreen
      footer={
        isNewTeam && (
          <AppButton
            label={getText('common.continue')}
            onPress={() => navigation.replace('Tutorial')}
          />
        )
      }
    >
      {isNewTeam && (
        <EmptyCard
          icon="check-bold"
          tint={tints.success}
          title={getText('codes.readyTitle', { team: team.name })}
          message={getText('codes.readyBody')}
        />
      )}
      <Card>
        <JoinCodePanel codeType="player" />
      </Card>
      {isHeadCoachRole(viewer.role) && (
        <Card>
          <JoinCodePanel codeType="staff" />
        </Card>
      )}
    </ScrollScreen>
  );
}
