import type { ReactElement } from 'react';

import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CardList } from '../../components/layout/CardList';
import { FeedPostItem } from '../../listitems/FeedPostItem';
import { useFeed } from '../../stores/feed/useFeed';
import { getText } from '../../translations';

export function FeedScreen(): ReactElement {
  const feed = useFeed();
  return (
    <CardList
      data={feed.data}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <FeedPostItem post={item} />}
      onEndReached={feed.loadMore}
      ListEmptyComponent={
        feed.data ? (
          <EmptyCard icon="bullhorn-outline" title={getText('feed.empty')} />
        ) : (
          <QueryFallback result={feed} />
        )
      }
      ListFooterComponent={feed.isLoadingMore ? <QueryFallback result={feed} /> : null}
    />
  );
}
