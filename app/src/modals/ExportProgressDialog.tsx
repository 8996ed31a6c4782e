import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppDialog } from './AppDialog';
import { colors } from '../../theme';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { FractionBar } from '../components/base/FractionBar';
import { Fill, Row } from '../components/layout/Row';
import type { ExportStatus } from '../stores/reports/useReportExport';
import { getText } from '../translations';
import { formatCount, formatPercent } from '../translations/formats';

function describeProgress(progress: ExportStatus['progress']): { fraction: number; text: string } {
  if (progress === null) return { fraction: 0, text: getText('reports.progress.starting') };
  const { loadedCount, totalCount } = progress;
  if (loadedCount === totalCount)
    return { fraction: 1, text: getText('reports.progress.building') };
  const counts = { loaded: formatCount(loadedCount), total: formatCount(totalCount) };
  return { fraction: loadedCount / totalCount, text: getText('reports.progress.loading', counts) };
}

interface ExportProgressDialogProps extends ExportStatus {
  onCancel: () => void;
}

export function ExportProgressDialog({
  reportType,
  progress,
  onCancel,
}: ExportProgressDialogProps): ReactElement {
  const { fraction, text } = describeProgress(progress);
  return (
    <AppDialog
      title={getText(`reports.${reportType}.title`)}
      onDismiss={onCancel}
      actions={
        <AppButton variant="secondary" label={getText('common.cancel')} onPress={onCancel} />
      }
    >
      <Row>
        <ActivityIndicator aria-hidden color={colors.mutedText} />
        <Fill>
          <AppText variant="secondary">{text}</AppText>
        </Fill>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={getText('reports.progress.label')}
        aria-valuetext={formatPercent(fraction)}
      >
        <FractionBar fraction={fraction} color={colors.primary} />
      </View>
    </AppDialog>
  );
}
