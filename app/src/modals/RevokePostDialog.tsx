import type { AwardPost } from '@varsity99/core';
import type { ReactElement } from 'react';

import { formatPostSummary } from '../components/feed/postTexts';
import { useRevokeAwards } from '../stores/awards/useRevokeAwards';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import { RequestDialog } from './RequestDialog';

interface RevokePostDialogProps {
  /** Every award in its `recipients` is revoked. */
  post: AwardPost;
  onClose: () => void;
}

export function RevokePostDialog({ post, onClose }: RevokePostDialogProps): ReactElement {
  const { team } = useCurrentTeam();
  const revokeAwards = useRevokeAwards();
  const awardIds = post.recipients.map((recipient) => recipient.awardId);
  return (
    <RequestDialog
      title={getText('postMenu.revokeTitle')}
      message={getText('postMenu.revokeMessage', { summary: formatPostSummary(team, post) })}
      confirmLabel={getText('postMenu.revokeConfirm')}
      isDestructive
      sendRequest={() => revokeAwards(post.giverMembershipId, awardIds)}
      successMessage={getText('postMenu.revoked')}
      onClose={onClose}
    />
  );
}
