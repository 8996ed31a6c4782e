import type { FlashListProps } from '@shopify/flash-list';
import type { FeedPost } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { PostMenuDialog } from '../../modals/PostMenuDialog';
import type { PagedResult } from '../../stores/live/usePagedQuery';
import { QueryFallback } from '../feedback/QueryFallback';
import { CardList } from '../layout/CardList';

interface PostListProps<TPost> extends Pick<
  FlashListProps<TPost>,
  'testID' | 'ListHeaderComponent' | 'maintainVisibleContentPosition'
> {
  posts: PagedResult<TPost>;
  emptyCard: ReactElement;
  renderPost: (post: TPost, openMenu: (post: FeedPost) => void) => ReactElement;
}

/** A paged list of posts. It owns their menu, so that an open menu outlives a recycled row. */
export function PostList<TPost extends FeedPost>({
  posts,
  emptyCard,
  renderPost,
  ...listProps
}: PostListProps<TPost>): ReactElement {
  const [menuPost, setMenuPost] = useState<FeedPost | null>(null);
  return (
    <>
      <CardList
        data={posts.data}
        keyExtractor={(post) => post.id}
        getItemType={(post) => post.postType}
        renderItem={({ item }) => renderPost(item, setMenuPost)}
        onEndReached={posts.loadMore}
        ListEmptyComponent={posts.data ? emptyCard : <QueryFallback result={posts} />}
        ListFooterComponent={posts.isLoadingMore ? <QueryFallback result={posts} /> : null}
        ListFooterComponentStyle={styles.footer}
        {...listProps}
      />
      {menuPost && <PostMenuDialog post={menuPost} onClose={() => setMenuPost(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
