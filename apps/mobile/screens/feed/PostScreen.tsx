import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type TextInput } from 'react-native';
import { CommentComposer } from '@/components/feed/CommentComposer';
import { CommentRow, type ShownComment } from '@/components/feed/CommentRow';
import { PostCard } from '@/components/feed/PostCard';
import { AppText } from '@/components/ui/AppText';
import { GroupLabel } from '@/components/ui/ListGroup';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { useComments, usePost } from '@/hooks/feed/use-posts';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { failedWith } from '@/lib/failure';
import { commentWrite } from '@/lib/outbox/writes/feed';
import type { WithParams } from '@/navigation/route';
import { space } from '@/theme/tokens';

/** One post, with its comments. */
export function PostScreen({ route: { params } }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useRef<TextInput>(null);
  const list = useRef<FlatList<ShownComment>>(null);
  const hasJustWritten = useRef(false);
  const postQuery = usePost(params.id);
  const comments = useComments(params.id);
  const sent = comments.data?.pages.flatMap((page) => page.comments) ?? [];
  const queued = useQueuedWrites(commentWrite)
    .map((write) => write.input)
    .filter(({ id, postId }) => postId === params.id && !sent.some((other) => other.id === id));

  function showOwnComment(_width: number, height: number): void {
    if (hasJustWritten.current) list.current?.scrollToOffset({ offset: height });
    hasJustWritten.current = false;
  }

  if (failedWith(postQuery.error, 'not_found', 'invalid')) {
    return <EmptyView glyph="image-off-outline" message={t('feed.gone')} />;
  }
  return (
    <QueryView query={postQuery}>
      {(post) => (
        <>
          <PagedList<ShownComment>
            ref={list}
            onContentSizeChange={showOwnComment}
            query={comments}
            items={[...sent, ...queued]}
            renderItem={({ item }) => <CommentRow comment={item} />}
            ListHeaderComponent={
              <View style={styles.head}>
                <PostCard
                  post={{ ...post, latestComment: null }}
                  isInView
                  onComment={() => input.current?.focus()}
                  onDeleted={navigation.goBack}
                />
                <GroupLabel>{t('feed.comments.title')}</GroupLabel>
              </View>
            }
            empty={
              <AppText variant="detail" tone="secondary" centred>
                {t('feed.comments.none')}
              </AppText>
            }
          />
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

const styles = StyleSheet.create({ head: { gap: space.xl } });
