import { listReportPlayers, listSeasonPlayers } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { ReportSubjectField } from './ReportSubjectField';
import { tints, type Tint } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import type { IconName } from '../../components/base/AppIcon';
import { AppText } from '../../components/base/AppText';
import { Notice } from '../../components/feedback/Notice';
import { ChoiceChip } from '../../components/forms/ChoiceChip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { IconHeaderCard } from '../../components/layout/IconHeaderCard';
import { Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ExportProgressDialog } from '../../modals/ExportProgressDialog';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline, useNow } from '../../stores/deviceStore';
import { REPORT_TYPES, type ReportType } from '../../stores/reports/createReport';
import { useReportExport } from '../../stores/reports/useReportExport';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const APPEARANCE_BY_REPORT_TYPE: Record<ReportType, { icon: IconName; tint: Tint }> = {
  handout: { icon: 'certificate-outline', tint: tints.warning },
  standings: { icon: 'table-large', tint: tints.success },
  awardLog: { icon: 'history', tint: tints.info },
};

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const { team, seasons, season: viewedSeason } = useCurrentTeam();
  const isOffline = useIsOffline();
  const now = useNow();
  const [seasonId, setSeasonId] = useState(viewedSeason.id);
  const [membershipId, setMembershipId] = useState(route.params?.membershipId ?? null);

  const season = seasons.find(({ id }) => id === seasonId) ?? viewedSeason;
  const scope = { team, season, membershipId, now };
  const reportExport = useReportExport(scope);
  const hasPlayers = listReportPlayers(scope).length > 0;
  const isWholeTeam = membershipId === null;

  return (
    <ScrollScreen>
      <Card>
        <FieldFrame label={getText('reports.season')}>
          <Row isWrapping role="radiogroup">
            {seasons.map(({ id, name }) => (
              <ChoiceChip
                key={id}
                label={name}
                isSelected={id === season.id}
                onPress={() => setSeasonId(id)}
              />
            ))}
          </Row>
        </FieldFrame>
        <ReportSubjectField
          players={listSeasonPlayers(team, season)}
          membershipId={membershipId}
          onChange={setMembershipId}
        />
      </Card>
      {isOffline && <Notice tone="info" message={getText('reports.offlineNote')} />}
      {!hasPlayers && (
        <Notice
          tone="warning"
          message={getText(isWholeTeam ? 'reports.noPlayers' : 'reports.playerNotInSeason')}
        />
      )}
      {REPORT_TYPES.map((reportType) => (
        <IconHeaderCard
          key={reportType}
          {...APPEARANCE_BY_REPORT_TYPE[reportType]}
          title={getText(`reports.${reportType}.title`)}
          subtitle={getText(`reports.${reportType}.subtitle`)}
        >
          <AppText variant="secondary">
            {getText(`reports.${reportType}.${isWholeTeam ? 'team' : 'player'}`)}
          </AppText>
          <AppButton
            variant={reportType === 'handout' ? 'primary' : 'secondary'}
            icon="export-variant"
            label={getText(`reports.${reportType}.button`)}
            isDisabled={isOffline || !hasPlayers || reportExport.isPending}
            onPress={() => reportExport.run(reportType)}
          />
        </IconHeaderCard>
      ))}
      {reportExport.status && (
        <ExportProgressDialog {...reportExport.status} onCancel={reportExport.cancel} />
      )}
    </ScrollScreen>
  );
}
