import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Conversation } from '@/components/chat/Conversation';
import { UnsentBubbles } from '@/components/chat/UnsentBubbles';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EmptyView } from '@/components/ui/StatusViews';
import { useChatFriendship } from '@/hooks/chat/use-friendships';
import { useUnsentMessages } from '@/hooks/chat/use-unsent-messages';
import type { WithParams } from '@/navigation/route';

function EndedChat({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const unsent = useUnsentMessages(id);
  return (
    <ScrollPage>
      <EmptyView
        glyph="chat-remove-outline"
        title={t('chat.ended.title')}
        message={t('chat.ended.message')}
      />
      <UnsentBubbles unsent={unsent} />
    </ScrollPage>
  );
}

export function ChatScreen({ route }: WithParams<{ id: string }>): ReactNode {
  const { id } = route.params;
  const friendship = useChatFriendship(id);
  return (
    <QueryView query={friendship}>
      {(found) =>
        found ? (
          <View key={id} style={styles.screen}>
            <Conversation friendship={found} />
          </View>
        ) : (
          <EndedChat id={id} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
