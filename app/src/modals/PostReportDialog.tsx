import { POST_REPORT_REASONS, type PostReportReason } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequestDialog } from './RequestDialog';
import { RadioRow } from '../components/forms/RadioRow';
import { useCreatePostReport } from '../stores/feed/useCreatePostReport';
import { getText } from '../translations';

interface PostReportDialogProps {
  postId: string;
  onClose: () => void;
}

export function PostReportDialog({ postId, onClose }: PostReportDialogProps): ReactElement {
  const createPostReport = useCreatePostReport();
  const [selectedReason, setSelectedReason] = useState<PostReportReason | null>(null);

  async function sendPostReport(): Promise<void> {
    if (selectedReason !== null) await createPostReport(postId, selectedReason);
  }

  return (
    <RequestDialog
      title={getText('postMenu.report')}
      message={getText('postMenu.reportMessage')}
      confirmLabel={getText('postMenu.reportConfirm')}
      isConfirmDisabled={selectedReason === null}
      sendRequest={sendPostReport}
      successMessage={getText('postMenu.reported')}
      onClose={onClose}
    >
      <View role="radiogroup">
        {POST_REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={getText(`postReports.reasons.${reason}.label`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </RequestDialog>
  );
}
