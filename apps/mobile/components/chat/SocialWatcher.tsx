import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useChatUpdates } from '@/hooks/chat/use-chat-updates';
import { usePushNotice } from '@/hooks/chat/use-push-notice';
import { localPush } from '@/lib/push/local-push';
import { PushBanner } from './PushBanner';

export function SocialWatcher(): ReactNode {
  const navigation = useNavigation();
  const { notice, dismiss } = usePushNotice(localPush);
  useChatUpdates();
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
