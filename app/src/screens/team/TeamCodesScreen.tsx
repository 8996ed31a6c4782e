import { isHeadCoachRole } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { JoinCodePanel } from '../../components/team/JoinCodePanel';
import { ProjectCodeRow } from '../../components/team/ProjectCodeRow';
import { RegenerateCodeButton } from '../../components/team/RegenerateCodeButton';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function TeamCodesScreen({ navigation, route }: ScreenProps<'TeamCodes'>): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const isHeadCoach = isHeadCoachRole(viewer.role);
  const isNewTeam = route.params?.isNewTeam ?? false;
  // The device may still be mirrored to the projector after the large view closes.
  const [isStaffCodeHidden, setIsStaffCodeHidden] = useState(false);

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
        <JoinCodePanel
          codeType="player"
          renderActions={(joinCode) => (
            <>
              <ProjectCodeRow
                playerCode={joinCode.code}
                onOpen={() => setIsStaffCodeHidden(true)}
              />
              {isHeadCoach && <RegenerateCodeButton joinCode={joinCode} />}
            </>
          )}
        />
      </Card>
      {isHeadCoach && (
        <Card>
          {isStaffCodeHidden ? (
            <FieldFrame
              label={getText('codes.label.staff')}
              helperText={getText('codes.projection.staffCodeHidden')}
            >
              <AppButton
                variant="secondary"
                icon="eye-outline"
                label={getText('codes.projection.showStaffCode')}
                onPress={() => setIsStaffCodeHidden(false)}
              />
            </FieldFrame>
          ) : (
            <JoinCodePanel
              codeType="staff"
              renderActions={(joinCode) => <RegenerateCodeButton joinCode={joinCode} />}
            />
          )}
        </Card>
      )}
    </ScrollScreen>
  );
}
