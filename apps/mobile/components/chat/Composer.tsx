import { messageBody } from '@pet-friends/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { BareInput } from '@/components/ui/BareInput';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ProblemText } from '@/components/ui/ProblemText';
import { newId } from '@/lib/new-id';
import { queueWrite } from '@/lib/outbox/queue';
import { messageWrite } from '@/lib/outbox/writes/chat';
import { useChatDrafts } from '@/stores/chat-drafts-store';
import { showFailure } from '@/stores/toast-store';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const IS_BROWSER = Platform.OS === 'web';
// A phone's field grows with its text by itself.
const GROWING = IS_BROWSER ? ({ fieldSizing: 'content' } as TextStyle) : undefined;

export function Composer({ friendshipId }: { friendshipId: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const draft = useChatDrafts((drafts) => drafts[friendshipId] ?? '');
  const setDraft = (text: string): void =>
    useChatDrafts.setState({ [friendshipId]: text || undefined });
  const { data: body, error } = messageBody.safeParse(draft);

  function send(): void {
    if (!body) return;
    setDraft('');
    queueWrite(messageWrite, { id: newId(), friendshipId, body }).catch((failure: unknown) => {
      setDraft(draft);
      showFailure(failure);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      <ProblemText problem={draft.trim() ? error?.issues[0]?.message : undefined} />
      <View style={styles.row}>
        <BareInput
          multiline
          label={t('chat.field')}
          placeholder={t('chat.field')}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={IS_BROWSER ? sendOnEnter : undefined}
          style={[styles.field, GROWING, { backgroundColor: palette.card }]}
        />
        <GlyphButton
          glyph="arrow-up"
          tone="onColour"
          label={t('chat.send')}
          disabled={!body}
          onPress={send}
          style={{ backgroundColor: palette.blue }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    maxHeight: 3 * size.target,
    paddingHorizontal: space.lg,
    borderRadius: size.target / 2,
  },
});
