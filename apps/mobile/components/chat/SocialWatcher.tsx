import { feedServerEvents } from '@pet-friends/contracts/feed';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useChatUpdates } from '@/hooks/chat/use-chat-updates';
import { usePushNotice } from '@/hooks/chat/use-push-notice';
import { useServerEvent } from '@/hooks/use-server-event';
import { applyFeedChange } from '@/lib/feed/feed-changes';
import { localPush } from '@/lib/push/local-push';
import { PushBanner } from './PushBanner';

export function SocialWatcher(): ReactNode {
  const navigation = useNavigation();
  const { notice, dismiss } = usePushNotice(localPush);
  useChatUpdates();
  useServerEvent(feedServerEvents.changed, applyFeedChange);
  if (!notice) return null;
  return (
    <PushBanner
      notice={notice}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        navigation.navigate('Chat', { id: notice.friendshipId });
      }}
    />
  );
}
