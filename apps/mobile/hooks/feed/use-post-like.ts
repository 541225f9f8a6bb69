import type { LikeState, Post } from '@pet-friends/contracts/feed';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { queueWrite } from '@/lib/outbox/queue';
import { postLikeWrite } from '@/lib/outbox/writes/feed';
import { showFailure } from '@/stores/toast-store';

/** A post's likes with the member's queued wish applied, so that a refusal needs no undoing. */
export function usePostLike(post: Post): LikeState & { toggle: () => void } {
  const wishes = useQueuedWrites(postLikeWrite).filter(({ input }) => input.postId === post.id);
  const liked = wishes.at(-1)?.input.liked ?? post.liked;
  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    toggle: () =>
      void queueWrite(postLikeWrite, { postId: post.id, liked: !liked }).catch(showFailure),
  };
}
