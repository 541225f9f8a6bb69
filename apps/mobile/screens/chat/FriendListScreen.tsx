import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendshipRow } from '@/components/chat/FriendshipRow';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useFriendships } from '@/hooks/chat/use-friendships';
import { useNow } from '@/hooks/use-now';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { messageWrite } from '@/lib/outbox/writes/chat';

export function FriendListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, friendships } = useFriendships();
  const today = new Date(useNow(MINUTE_MS));
  // Its chat may have left the list, and this is then the only way to what was typed.
  const refused = useQueuedWrites(messageWrite).find((write) => write.isRefused);
  const openChat = (id: string): void => navigation.navigate('Chat', { id });

  return (
    <PagedList
      query={query}
      items={friendships}
      renderItem={({ item }) => (
        <FriendshipRow friendship={item} today={today} onPress={() => openChat(item.id)} />
      )}
      ListHeaderComponent={
        refused && (
          <Notice
            glyph="alert-circle-outline"
            tone="red"
            message={t('chat.unsent.notice', { cause: refused.failure?.message })}
            action={{
              label: t('chat.unsent.view'),
              onPress: () => openChat(refused.input.friendshipId),
            }}
          />
        )
      }
      empty={
        <EmptyView
          glyph="chat-outline"
          title={t('chat.noFriends.title')}
          message={t('chat.noFriends.message')}
          action={{
            label: t('chat.noFriends.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Match' }, { pop: true }),
          }}
        />
      }
    />
  );
}
