import type { Post } from '@pet-friends/contracts/feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { usePostLike } from '@/hooks/feed/use-post-like';
import { space } from '@/theme/tokens';

export function PostReactions({
  post,
  onComment,
}: {
  post: Post;
  onComment: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { liked, likeCount, toggle } = usePostLike(post);
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={t(liked ? 'feed.unlike' : 'feed.like', { count: likeCount })}
        onPress={toggle}
        style={styles.reaction}
      >
        <Glyph name={liked ? 'heart' : 'heart-outline'} size={26} tone={liked ? 'red' : 'text'} />
        <AppText variant="detail" strong>
          {likeCount}
        </AppText>
      </Tappable>
      <Tappable
        aria-label={t('feed.comments.count', { count: post.commentCount })}
        onPress={onComment}
        style={styles.reaction}
      >
        <Glyph name="comment-outline" size={24} />
        <AppText variant="detail" strong>
          {post.commentCount}
        </AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  reaction: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
