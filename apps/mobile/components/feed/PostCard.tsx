import type { Post } from '@pet-friends/contracts/feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { deleteOwnPost } from '@/hooks/feed/feed-actions';
import { useMediaPass } from '@/hooks/media/use-media-pass';
import { space } from '@/theme/tokens';
import { DeleteOrReportButton } from './DeleteOrReportButton';
import { PostByline } from './PostByline';
import { PostMedia } from './PostMedia';
import { PostReactions } from './PostReactions';

interface PostCardProps {
  post: Post;
  isInView: boolean;
  onComment: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, isInView, onComment, onDeleted }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { caption, latestComment } = post;
  useMediaPass(post.status === 'hidden' && post.mediaKeys);
  return (
    <Panel role="article">
      <View style={styles.head}>
        <PostByline post={post} />
        <DeleteOrReportButton
          type="post"
          content={post}
          onDelete={() => deleteOwnPost(post.id).then(onDeleted)}
        />
      </View>
      <PostMedia media={post} isInView={isInView} />
      <View style={[styles.foot, caption || latestComment ? styles.underText : null]}>
        <PostReactions post={post} onComment={onComment} />
        {post.status === 'hidden' && (
          <Pill glyph="eye-off-outline" tone="orange" label={t('feed.hidden')} />
        )}
        {caption ? <AppText variant="detail">{caption}</AppText> : null}
        {latestComment && (
          <AppText variant="detail" tone="secondary" numberOfLines={2}>
            <AppText variant="detail" strong>
              {latestComment.author.username}
            </AppText>{' '}
            {latestComment.body}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  foot: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs },
  underText: { paddingBottom: space.lg },
});
