import type { Friendship, Message } from '@pet-friends/contracts/chat';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { useReadMark } from '@/hooks/chat/use-read-mark';
import { useOlderMessages, useTranscript } from '@/hooks/chat/use-transcript';
import { useUnsentMessages } from '@/hooks/chat/use-unsent-messages';
import { useNow } from '@/hooks/use-now';
import { memberName } from '@/lib/chat/describe-chat';
import { caughtUpTo } from '@/lib/chat/transcript';
import { showFailure } from '@/stores/toast-store';
import { space } from '@/theme/tokens';
import { MessageRow } from './MessageRow';
import { UnsentBubbles } from './UnsentBubbles';

export function MessageList({
  friendship,
  onChoose,
}: {
  friendship: Friendship;
  onChoose: (message: Message) => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = new Date(useNow(MINUTE_MS));
  const transcript = useTranscript(friendship.id);
  const older = useOlderMessages(friendship.id);
  // Where the chat was never opened on this phone, the list of friends knows its last message.
  const messages = transcript.data ?? (friendship.lastMessage ? [friendship.lastMessage] : []);
  // A message whose answer was lost is still queued, although the server has it.
  const unsent = useUnsentMessages(friendship.id).filter(
    ({ input }) => !messages.some(({ id }) => id === input.id),
  );
  useReadMark(friendship.id, caughtUpTo(transcript.data ?? []));

  const list = useRef<FlatList<Message>>(null);
  const lastWrittenId = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastWrittenId) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWrittenId]);

  if (messages.length + unsent.length === 0)
    return (
      <EmptyView
        glyph="hand-wave-outline"
        message={t('chat.start', { name: memberName(friendship.friend) })}
      />
    );

  const oldestSeq = messages.at(-1)?.seq ?? 1;
  const earlier = oldestSeq > 1 && (
    <QueryView query={transcript}>
      {() => (
        <ActionButton
          look="plain"
          isCompact
          label={t('chat.older')}
          isBusy={older.isPending}
          onPress={() => older.mutate(oldestSeq, { onError: showFailure })}
        />
      )}
    </QueryView>
  );
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previous={messages[index + 1]}
          friendship={friendship}
          today={today}
          onChoose={onChoose}
        />
      )}
      ListHeaderComponent={<UnsentBubbles unsent={unsent} />}
      ListFooterComponent={earlier || null}
      onEndReached={() =>
        transcript.data && oldestSeq > 1 && !older.isPending && older.mutate(oldestSeq)
      }
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
