import { useState, type ReactElement } from 'react';

import { PostList } from '../../components/feed/PostList';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { FeedPostItem } from '../../listitems/FeedPostItem';
import { useFeed } from '../../stores/feed/useFeed';
import { createReactionStore } from '../../stores/feed/useReaction';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

function SeasonFeed(): ReactElement {
  const feed = useFeed();
  const [reactionStore] = useState(createReactionStore);
  return (
    <PostList
      testID="feed"
      posts={feed}
      emptyCard={<EmptyCard icon="bullhorn-outline" title={getText('feed.empty')} />}
      renderPost={(post, openMenu) => (
        <FeedPostItem post={post} reactionStore={reactionStore} onOpenMenu={openMenu} />
      )}
    />
  );
}

/** Each season gets its own list state, because a badge post has the same id in every season. */
export function FeedScreen(): ReactElement {
  return <SeasonFeed key={useCurrentTeam().season.id} />;
}
