import {
  findMember,
  type CallableInput,
  type FeedPost,
  type PostReportGroup,
} from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { categoryTints, colors, tints } from '../../theme';
import { BadgeEmblem } from '../components/badges/BadgeEmblem';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { CATEGORY_ICONS } from '../components/base/CategoryChip';
import { IconCircle } from '../components/base/IconCircle';
import { formatPostByline, formatPostSummary } from '../components/feed/postTexts';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { ButtonRow } from '../components/layout/ButtonRow';
import { Card } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { RowCard } from '../components/layout/RowCard';
import { RequestDialog } from '../modals/RequestDialog';
import { useNow } from '../stores/deviceStore';
import { useReportedPost } from '../stores/feed/usePostReportGroups';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';
import { formatShortDate } from '../translations/formats';

type ReportAction = CallableInput<'resolvePostReport'>['action'];

function PostSummary({ post }: { post: FeedPost | null }): ReactElement {
  const { team } = useCurrentTeam();
  const now = useNow();
  if (!post) return <AppText variant="secondary">{getText('postReports.postGone')}</AppText>;

  return (
    <>
      <ListRow
        title={formatPostSummary(team, post)}
        subtitle={formatPostByline(team, post, now)}
        leading={
          post.postType === 'badge' ? (
            <BadgeEmblem badgeCode={post.badgeCode} size={40} />
          ) : (
            <IconCircle icon={CATEGORY_ICONS[post.category]} tint={categoryTints[post.category]} />
          )
        }
      />
      {post.postType === 'award' && post.note !== null && <AppText>{post.note}</AppText>}
    </>
  );
}

export function PostReportGroupItem({ group }: { group: PostReportGroup }): ReactElement {
  const { team } = useCurrentTeam();
  const postResult = useReportedPost(group);
  const resolvePostReport = useCallable('resolvePostReport');
  const [action, setAction] = useState<ReportAction | null>(null);
  const post = postResult.data;
  const canRevoke = post?.postType === 'award' && group.seasonId === team.activeSeasonId;
  const hasNote = post?.postType === 'award' && post.note !== null;

  return (
    <Card>
      {post === undefined ? (
        <QueryFallback result={postResult} />
      ) : (
        <RowCard style={styles.post}>
          <PostSummary post={post} />
        </RowCard>
      )}
      {group.reports.map((report) => (
        <ListRow
          key={report.id}
          title={getText(`postReports.reasons.${report.reason}.label`)}
          subtitle={getText('postReports.reportedBy', {
            name:
              findMember(team, report.reporterMembershipId)?.displayName ??
              getText('postReports.formerMember'),
            date: formatShortDate(report.createdAt),
          })}
          leading={<IconCircle icon="flag" size={32} tint={tints.error} />}
        />
      ))}
      {post && !canRevoke && (
        <AppText variant="helper">
          {getText(post.postType === 'badge' ? 'postReports.badgeNote' : 'postReports.closedNote')}
        </AppText>
      )}
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={getText('postReports.dismiss.open')}
          onPress={() => setAction('dismiss')}
        />
        {hasNote && (
          <AppButton
            variant="destructive"
            label={getText('postReports.removeNote.open')}
            onPress={() => setAction('removeNote')}
          />
        )}
        {canRevoke && (
          <AppButton
            variant="destructive"
            label={getText('postReports.revoke.open')}
            onPress={() => setAction('revoke')}
          />
        )}
      </ButtonRow>
      {action && (
        <RequestDialog
          title={getText(`postReports.${action}.title`)}
          message={getText(`postReports.${action}.message`, {
            count: post?.playerMembershipIds.length ?? 1,
          })}
          confirmLabel={getText(`postReports.${action}.confirm`)}
          isDestructive={action !== 'dismiss'}
          sendRequest={() =>
            resolvePostReport({ teamId: team.id, reportId: group.reports[0].id, action })
          }
          successMessage={getText(`postReports.${action}.done`)}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ post: { backgroundColor: colors.page } });
