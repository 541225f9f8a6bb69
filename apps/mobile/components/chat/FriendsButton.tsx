import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useFriendships } from '@/hooks/chat/use-friendships';

export function FriendsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unread } = useFriendships();
  return (
    <GlyphButton
      glyph="chat-outline"
      count={unread}
      label={unread > 0 ? t('chat.friendsUnread', { count: unread }) : t('chat.friends')}
      onPress={() => navigation.navigate('Friends')}
    />
  );
}
