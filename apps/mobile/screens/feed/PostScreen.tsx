import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { CommentComposer } from '@/components/feed/CommentComposer';
import { CommentList } from '@/components/feed/CommentList';
import { PostCard } from '@/components/feed/PostCard';
import { GroupLabel } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { usePost } from '@/hooks/feed/use-posts';
import { useWatchedPosts } from '@/hooks/feed/use-watched-posts';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { failedWith } from '@/lib/failure';
import type { WithParams } from '@/navigation/route';
import { space } from '@/theme/tokens';

/** One post, with its comments. */
export function PostScreen({ route: { params } }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const input = useRef<TextInput>(null);
  const page = useRef<ScrollView>(null);
  const hasJustWritten = useRef(false);
  const query = usePost(params.id);
  useWatchedPosts([params.id]);

  function showOwnComment(): void {
    if (hasJustWritten.current) page.current?.scrollToEnd();
    hasJustWritten.current = false;
  }

  if (failedWith(query.error, 'not_found', 'invalid')) {
    return <EmptyView glyph="image-off-outline" message={t('feed.gone')} />;
  }
  return (
    <QueryView query={query}>
      {(post) => (
        <>
          <ScrollView
            ref={page}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={showOwnComment}
            contentContainerStyle={styles.page}
          >
            <PostCard
              post={{ ...post, latestComment: null }}
              isInView
              onComment={() => input.current?.focus()}
              onDeleted={leave}
            />
            <View style={styles.comments}>
              <GroupLabel>{t('feed.comments.title')}</GroupLabel>
              <CommentList post={post} />
            </View>
          </ScrollView>
          <CommentComposer
            postId={post.id}
            inputRef={input}
            onSend={() => (hasJustWritten.current = true)}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, padding: space.lg },
  comments: { gap: space.md },
});
