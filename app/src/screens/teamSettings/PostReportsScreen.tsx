import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CardList } from '../../components/layout/CardList';
import { ReportGroupItem } from '../../listitems/ReportGroupItem';
import { useReportGroups } from '../../stores/feed/useReportGroups';
import { getText } from '../../translations';

export function PostReportsScreen(): ReactElement {
  const groups = useReportGroups();
  return (
    <CardList
      data={groups.data}
      keyExtractor={(group) => group.key}
      // The key resets a recycled row, whose open dialog or Retry would otherwise act on another post.
      renderItem={({ item: group }) => <ReportGroupItem key={group.key} group={group} />}
      ListEmptyComponent={
        groups.data ? (
          <EmptyCard
            icon="check-bold"
            tint={tints.success}
            title={getText('reportReview.emptyTitle')}
            message={getText('reportReview.emptyBody')}
          />
        ) : (
          <QueryFallback result={groups} />
        )
      }
    />
  );
}
