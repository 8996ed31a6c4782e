import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CardList } from '../../components/layout/CardList';
import { PostReportGroupItem } from '../../listitems/PostReportGroupItem';
import { usePostReportGroups } from '../../stores/feed/usePostReportGroups';
import { getText } from '../../translations';

export function PostReportsScreen(): ReactElement {
  const groups = usePostReportGroups();
  return (
    <CardList
      data={groups.data}
      keyExtractor={(group) => group.key}
      // The key resets a recycled row, whose open dialog or Retry would otherwise act on another post.
      renderItem={({ item: group }) => <PostReportGroupItem key={group.key} group={group} />}
      ListEmptyComponent={
        groups.data ? (
          <EmptyCard
            icon="check-bold"
            tint={tints.success}
            title={getText('postReports.emptyTitle')}
            message={getText('postReports.emptyBody')}
          />
        ) : (
          <QueryFallback result={groups} />
        )
      }
    />
  );
}
