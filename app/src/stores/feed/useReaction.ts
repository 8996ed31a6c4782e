import { estimateReactionCount, type FeedPost, type OptimisticReaction } from '@varsity99/core';
import { createStore, useStore, type StoreApi } from 'zustand';

import { queryReaction, saveReaction } from '../../data/feed';
import { useIsOffline } from '../deviceStore';
import { useLiveQuery } from '../live/useLiveQuery';
import { useStores } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { attemptRequest, createErrorToast } from '../useAction';

/** How long after a saved reaction the stored count is treated as stale. Covers a cold start. */
const COUNT_SYNC_TIMEOUT_MS = 30_000;

/** Optimistic reactions by post id. The list owns the store, because its rows are recycled. */
export type ReactionStore = StoreApi<Record<string, OptimisticReaction | undefined>>;

export function createReactionStore(): ReactionStore {
  return createStore(() => ({}));
}

interface ReactionControl {
  hasReacted: boolean;
  reactionCount: number;
  isDisabled: boolean;
  toggleReaction: () => void;
}

/** The viewer's reaction to `post`. A change shows at once, and is rolled back if it fails. */
export function useReaction(reactionStore: ReactionStore, post: FeedPost): ReactionControl {
  const stores = useStores();
  const { season, seasonKey, viewer } = useCurrentTeam();
  const isOffline = useIsOffline();
  const reactionKey = { ...seasonKey, postId: post.id, membershipId: viewer.membershipId };

  const optimisticReaction = useStore(reactionStore, (reactions) => reactions[post.id]);
  const mayHaveReacted = post.reactionCount > 0 || optimisticReaction !== undefined;
  const storedReaction = useLiveQuery(mayHaveReacted ? queryReaction(reactionKey) : null).data;
  const isLoading = mayHaveReacted && !optimisticReaction && storedReaction === undefined;
  const hasReacted = optimisticReaction?.hasReacted ?? Boolean(storedReaction);
  const reactionCount = optimisticReaction
    ? estimateReactionCount(post.reactionCount, optimisticReaction)
    : post.reactionCount;

  function discardIfLatest(reaction: OptimisticReaction): void {
    if (reactionStore.getState()[post.id] === reaction)
      reactionStore.setState({ [post.id]: undefined });
  }

  async function submitReaction(reaction: OptimisticReaction): Promise<void> {
    reactionStore.setState({ [post.id]: reaction });
    const errorCode = await attemptRequest(stores, () =>
      saveReaction(stores.services.firebase.db, reactionKey, reaction.hasReacted),
    );
    if (errorCode === null) {
      setTimeout(() => discardIfLatest(reaction), COUNT_SYNC_TIMEOUT_MS);
      return;
    }
    discardIfLatest(reaction);
    stores.toast.getState().showToast(createErrorToast(errorCode, () => submitReaction(reaction)));
  }

  return {
    hasReacted,
    reactionCount,
    isDisabled: isOffline || isLoading || season.status === 'closed',
    toggleReaction: () =>
      submitReaction({
        hasReacted: !hasReacted,
        otherReactionCount: Math.max(0, reactionCount - Number(hasReacted)),
      }),
  };
}
