import { REPORT_REASONS, type ReportReason } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../components/settings/OptionRow';
import { useReportPost } from '../stores/feed/useReportPost';
import { getText } from '../translations';
import { RequestDialog } from './RequestDialog';

interface ReportPostDialogProps {
  postId: string;
  onClose: () => void;
}

export function ReportPostDialog({ postId, onClose }: ReportPostDialogProps): ReactElement {
  const reportPost = useReportPost();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  async function sendReport(): Promise<void> {
    if (selectedReason !== null) await reportPost(postId, selectedReason);
  }

  return (
    <RequestDialog
      title={getText('postMenu.report')}
      message={getText('postMenu.reportMessage')}
      confirmLabel={getText('postMenu.reportConfirm')}
      isConfirmDisabled={selectedReason === null}
      sendRequest={sendReport}
      successMessage={getText('postMenu.reported')}
      onClose={onClose}
    >
      <View role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={getText(`reportReview.reasons.${reason}.label`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </RequestDialog>
  );
}
