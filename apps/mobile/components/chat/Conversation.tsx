import type { Friendship, Message } from '@pet-friends/contracts/chat';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportDialog } from '@/components/reports/ReportDialog';
import type { ReportedThing } from '@/components/reports/ReportForm';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import { friendshipTitle } from '@/lib/chat/describe-chat';
import { space } from '@/theme/tokens';
import { ChatMenu } from './ChatMenu';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function Conversation({ friendship }: { friendship: Friendship }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [chosen, setChosen] = useState<Message>();
  const [reported, setReported] = useState<ReportedThing>();
  const title = friendshipTitle(friendship);

  useLayoutEffect(() => {
    const headerRight = (): ReactNode => (
      <GlyphButton
        glyph="dots-horizontal"
        label={t('chat.options')}
        onPress={() => setIsMenuOpen(true)}
      />
    );
    navigation.setOptions({ title, headerRight });
    return () => navigation.setOptions({ title: t('chat.title'), headerRight: undefined });
  }, [navigation, t, title]);

  return (
    <>
      <MessageList friendship={friendship} onChoose={setChosen} />
      {friendship.friend.username === null ? (
        <Notice
          message={t('chat.friendDeleted')}
          style={[styles.notice, { marginBottom: bottom + space.lg }]}
        />
      ) : (
        <Composer friendshipId={friendship.id} />
      )}
      {isMenuOpen && (
        <ChatMenu
          friendship={friendship}
          onReport={setReported}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {chosen && (
        <MenuSheet
          title={t('chat.field')}
          onClose={() => setChosen(undefined)}
          items={[
            {
              label: t('chat.copy'),
              glyph: 'content-copy',
              onPress: () => setStringAsync(chosen.body),
            },
            {
              label: t('chat.reportMessage'),
              glyph: 'flag-outline',
              onPress: () => setReported({ type: 'message', id: chosen.id }),
            },
          ]}
        />
      )}
      <ReportDialog target={reported ?? null} onClose={() => setReported(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: space.lg } });
