import type { Friendship } from '@pet-friends/contracts/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportedThing } from '@/components/reports/ReportForm';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { confirmUnfriend } from '@/hooks/chat/chat-actions';
import { confirmBlock } from '@/hooks/match/block-actions';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { heldMessages } from '@/lib/chat/chat-cache';
import { friendshipTitle } from '@/lib/chat/describe-chat';

interface ChatMenuProps {
  friendship: Friendship;
  onReport: (target: ReportedThing) => void;
  onClose: () => void;
}

export function ChatMenu({ friendship, onReport, onClose }: ChatMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeaveScreen();
  const { id, friend } = friendship;
  const isPresent = friend.username !== null;
  const theirLast = heldMessages(id).find(
    ({ senderId, removed }) => senderId === friend.id && !removed,
  );
  const leaveIf = (isDone: boolean): unknown => isDone && leave();

  const items: (MenuItem | false | undefined)[] = [
    isPresent && {
      label: t('match.viewProfile'),
      glyph: 'account-outline',
      onPress: () => navigation.navigate('PublicProfile', { id: friend.id }),
    },
    theirLast && {
      label: t('chat.reportLatest'),
      glyph: 'flag-outline',
      onPress: () => onReport({ type: 'message', id: theirLast.id }),
    },
    isPresent && {
      label: t('reports.title.member'),
      glyph: 'flag-outline',
      onPress: () => onReport({ type: 'member', id: friend.id }),
    },
    isPresent && {
      label: t('match.block.action'),
      glyph: 'cancel',
      tone: 'red',
      onPress: () => confirmBlock(friend).then(leaveIf),
    },
    {
      label: t('chat.unfriend.action'),
      glyph: 'account-minus-outline',
      tone: 'red',
      onPress: () => confirmUnfriend(friendship).then(leaveIf),
    },
  ];
  return (
    <MenuSheet
      title={friendshipTitle(friendship)}
      items={items.flatMap((item) => item || [])}
      onClose={onClose}
    />
  );
}
