import { commentField } from '@pet-friends/contracts/feed';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BareInput } from '@/components/ui/BareInput';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ProblemText } from '@/components/ui/ProblemText';
import { useAddressConfirmation } from '@/hooks/account/use-address-confirmation';
import { queueComment } from '@/hooks/feed/feed-actions';
import {
  restoreCommentDraft,
  setCommentDraft,
  useCommentDrafts,
} from '@/stores/comment-draft-store';
import { showFailure } from '@/stores/toast-store';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSend: () => void;
}

export function CommentComposer({ postId, inputRef, onSend }: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const confirmAddress = useAddressConfirmation();
  const draft = useCommentDrafts((drafts) => drafts[postId] ?? '');
  const { data: body, error } = commentField.safeParse(draft);

  async function send(): Promise<void> {
    if (!body || !(await confirmAddress(body))) return;
    setCommentDraft(postId, '');
    onSend();
    await queueComment(postId, body).catch((failure: unknown) => {
      restoreCommentDraft(postId, body);
      showFailure(failure);
    });
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: bottom + space.sm,
          backgroundColor: palette.card,
          borderColor: palette.hairline,
        },
      ]}
    >
      <ProblemText problem={draft.trim() ? error?.issues[0]?.message : undefined} />
      <View style={styles.row}>
        <BareInput
          ref={inputRef}
          label={t('feed.comments.add')}
          placeholder={t('feed.comments.add')}
          value={draft}
          onChangeText={(text) => setCommentDraft(postId, text)}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={send}
          style={[styles.input, { backgroundColor: palette.fill }]}
        />
        <GlyphButton
          glyph="arrow-up-circle"
          glyphSize={32}
          label={t('feed.comments.send')}
          disabled={!body}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: { flex: 1, paddingHorizontal: space.lg, borderRadius: corner.sheet },
});
