import type { Friendship } from '@pet-friends/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Portrait } from '@/components/ui/Portrait';
import { Tappable } from '@/components/ui/Tappable';
import { useUnsentMessages } from '@/hooks/chat/use-unsent-messages';
import { dayName, friendshipTitle, isSameDay, messageText } from '@/lib/chat/describe-chat';
import { timeText } from '@/lib/format';
import { face, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface FriendshipRowProps {
  friendship: Friendship;
  today: Date;
  onPress: () => void;
}

export function FriendshipRow({ friendship, today, onPress }: FriendshipRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { friend, friendDog, lastMessage, unread } = friendship;
  const title = friendshipTitle(friendship);
  const unsent = useUnsentMessages(friendship.id).findLast((write) => !write.isRefused);
  const stored = lastMessage ? messageText(lastMessage) : t('chat.newFriendship');
  const body = unsent?.input.body ?? stored;
  const isOwn = unsent ?? (lastMessage && lastMessage.senderId !== friend.id);
  const preview = isOwn ? t('chat.ownPreview', { body }) : body;
  const at = new Date(unsent?.queuedAt ?? lastMessage?.sentAt ?? friendship.createdAt);
  const when = isSameDay(at, today) ? timeText(at) : dayName(at, today);
  const spoken = [title, unread > 0 && t('chat.unread', { count: unread }), preview, when];
  return (
    <Panel>
      <Tappable aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
        <Portrait
          photoKey={friendDog?.photoKeys[0]}
          size={52}
          glyph={friendDog ? 'dog' : 'account'}
        />
        <View style={styles.words}>
          <View style={styles.line}>
            <AppText variant="headline" numberOfLines={1} style={styles.wide}>
              {title}
            </AppText>
            <AppText variant="footnote" tone={unread > 0 ? 'blue' : 'secondary'}>
              {when}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              variant="detail"
              tone={unread > 0 ? 'text' : 'secondary'}
              numberOfLines={1}
              style={styles.wide}
            >
              {preview}
            </AppText>
            {unread > 0 && (
              <Badge
                style={[styles.badge, { backgroundColor: palette.blue, color: palette.onColour }]}
              >
                {unread}
              </Badge>
            )}
          </View>
        </View>
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  badge: { fontFamily: face.semibold, fontSize: 12 },
});
