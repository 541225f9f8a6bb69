import type { Friendship, Message } from '@pet-friends/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { dayName, isSameDay, messageText } from '@/lib/chat/describe-chat';
import { timeText } from '@/lib/format';
import { space } from '@/theme/tokens';
import { Bubble } from './Bubble';

interface MessageRowProps {
  message: Message;
  previous: Message | undefined;
  friendship: Friendship;
  today: Date;
  /** For a message of the friend's. */
  onChoose: (message: Message) => void;
}

export function MessageRow({
  message,
  previous,
  friendship,
  today,
  onChoose,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const sentAt = new Date(message.sentAt);
  const isOwn = message.senderId !== friendship.friend.id;
  const status = t(
    message.seq <= friendship.friendReadSeq ? 'chat.status.read' : 'chat.status.sent',
  );
  return (
    <View>
      {!(previous && isSameDay(new Date(previous.sentAt), sentAt)) && (
        <AppText variant="caption" tone="secondary" strong centred style={styles.day}>
          {dayName(sentAt, today)}
        </AppText>
      )}
      <Bubble
        text={messageText(message)}
        isOwn={isOwn}
        note={isOwn ? `${timeText(sentAt)} · ${status}` : timeText(sentAt)}
        look={message.removed ? 'removed' : undefined}
        onPress={isOwn || message.removed ? undefined : () => onChoose(message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.lg, paddingBottom: space.xs } });
