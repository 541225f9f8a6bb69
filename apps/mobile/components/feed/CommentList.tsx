import type { Post } from '@pet-friends/contracts/feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { useComments } from '@/hooks/feed/use-posts';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { commentWrite } from '@/lib/outbox/writes/feed';
import { useSession } from '@/stores/session-store';
import { showFailure } from '@/stores/toast-store';
import { CommentRow } from './CommentRow';

/** A post's latest comments, oldest at the top, and under them those that wait to be sent. */
export function CommentList({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isOwnPost = useSession((session) => session.memberId === post.author.id);
  const query = useComments(post.id);
  const sent = (query.data?.pages.flatMap((page) => page.comments) ?? []).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1),
  );
  const queued = useQueuedWrites(commentWrite)
    .map((write) => write.input)
    .filter(({ id, postId }) => postId === post.id && !sent.some((other) => other.id === id));
  const comments = [...sent, ...queued];

  if (comments.length === 0) {
    return (
      <QueryView query={query}>
        {() => (
          <AppText variant="detail" tone="secondary" centred>
            {t('feed.comments.none')}
          </AppText>
        )}
      </QueryView>
    );
  }
  return (
    <>
      {query.hasNextPage && (
        <ActionButton
          look="plain"
          isCompact
          label={t('feed.comments.earlier')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showFailure)}
        />
      )}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} isOnOwnPost={isOwnPost} />
      ))}
    </>
  );
}
