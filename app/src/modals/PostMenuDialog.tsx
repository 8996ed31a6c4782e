import { canRevokeAward, filterPostByPlayer, type AwardPost, type FeedPost } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { PostReportDialog } from './PostReportDialog';
import { RevokePostDialog } from './RevokePostDialog';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { formatPostSummary, listPostPlayers } from '../components/feed/postTexts';
import { ListRow } from '../components/layout/ListRow';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';

type MenuStep =
  { name: 'menu' | 'report' } | { name: 'pickPlayer' | 'revoke'; awardPost: AwardPost };

interface PostMenuDialogProps {
  post: FeedPost;
  onClose: () => void;
}

export function PostMenuDialog({ post, onClose }: PostMenuDialogProps): ReactElement {
  const { team, season, viewer } = useCurrentTeam();
  const [step, setStep] = useState<MenuStep>({ name: 'menu' });
  const cancelButton = (
    <AppButton variant="secondary" label={getText('common.cancel')} onPress={onClose} />
  );

  if (step.name === 'report') return <PostReportDialog postId={post.id} onClose={onClose} />;
  if (step.name === 'revoke') return <RevokePostDialog post={step.awardPost} onClose={onClose} />;
  if (step.name === 'pickPlayer') {
    return (
      <AppDialog title={getText('postMenu.revokeOne')} onDismiss={onClose} actions={cancelButton}>
        {listPostPlayers(team, post).map((player) => (
          <ListRow
            key={player.membershipId}
            title={player.displayName}
            leading={<MemberAvatar member={player} />}
            onPress={() =>
              setStep({
                name: 'revoke',
                awardPost: filterPostByPlayer(step.awardPost, player.membershipId),
              })
            }
          />
        ))}
      </AppDialog>
    );
  }

  const canRevoke =
    post.postType === 'award' &&
    season.status === 'active' &&
    canRevokeAward(viewer, post.giverMembershipId);
  return (
    <AppDialog title={getText('postMenu.title')} onDismiss={onClose} actions={cancelButton}>
      <AppText variant="secondary">{formatPostSummary(team, post)}</AppText>
      {canRevoke && (
        <AppButton
          variant="destructive"
          icon="undo-variant"
          label={getText('postMenu.revoke', { count: post.recipients.length })}
          onPress={() => setStep({ name: 'revoke', awardPost: post })}
        />
      )}
      {canRevoke && post.recipients.length > 1 && (
        <AppButton
          variant="destructive"
          icon="account-minus-outline"
          label={getText('postMenu.revokeOne')}
          onPress={() => setStep({ name: 'pickPlayer', awardPost: post })}
        />
      )}
      <AppButton
        variant="secondary"
        icon="flag-outline"
        label={getText('postMenu.report')}
        onPress={() => setStep({ name: 'report' })}
      />
    </AppDialog>
  );
}
