import type { AssistantMessage } from '@pet-friends/contracts/assistant';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { space } from '@/theme/tokens';
import { AssistantBubble } from './AssistantBubble';

interface AssistantTranscriptProps {
  /** Newest first. */
  messages: AssistantMessage[];
  /** The question that is waiting for its answer. */
  pending: string | undefined;
  onReachOldest: () => void;
}

export function AssistantTranscript({
  messages,
  pending,
  onReachOldest,
}: AssistantTranscriptProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<AssistantMessage>>(null);
  useEffect(() => {
    if (pending) list.current?.scrollToOffset({ offset: 0 });
  }, [pending]);

  const waiting = pending ? (
    <View>
      <Bubble text={pending} isOwn note={t('assistant.sent')} />
      <Bubble text="•••" isOwn={false} look="removed" note={t('assistant.typing')} />
    </View>
  ) : null;
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <AssistantBubble message={item} />}
      ListHeaderComponent={waiting}
      onEndReached={onReachOldest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
