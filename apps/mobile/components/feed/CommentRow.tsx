import type { Comment } from '@pet-friends/contracts/feed';
import { MINUTE_MS } from '@pet-friends/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { deleteComment } from '@/hooks/feed/feed-actions';
import { useNow } from '@/hooks/use-now';
import { describeAge } from '@/lib/feed/describe-age';
import { space } from '@/theme/tokens';
import { DeleteOrReportButton } from './DeleteOrReportButton';

interface CommentRowProps {
  comment: Comment | Pick<Comment, 'id' | 'body'>;
  isOnOwnPost: boolean;
}

/** A comment with no author is the member's own, still in the queue. */
export function CommentRow({ comment, isOnOwnPost }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const sent = 'author' in comment ? comment : undefined;
  return (
    <Panel style={styles.row}>
      <View style={styles.text}>
        <AppText variant="footnote" tone="secondary">
          <AppText variant="footnote" strong>
            {sent ? sent.author.username : t('feed.comments.you')}
          </AppText>
          {' · '}
          {sent ? describeAge(sent.createdAt, now) : t('feed.comments.sending')}
        </AppText>
        <AppText variant="detail" selectable>
          {comment.body}
        </AppText>
      </View>
      {sent && (
        <DeleteOrReportButton
          type="comment"
          content={sent}
          onDelete={() => deleteComment(sent)}
          mayDelete={isOnOwnPost}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  text: { flex: 1, paddingVertical: space.md },
});
