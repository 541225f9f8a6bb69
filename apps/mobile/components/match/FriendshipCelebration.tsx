import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { Portrait } from '@/components/ui/Portrait';
import { markChatRead } from '@/hooks/chat/chat-actions';
import { useFriendships } from '@/hooks/chat/use-friendships';
import { memberName } from '@/lib/chat/describe-chat';
import { corner, space } from '@/theme/tokens';

/** Greets each friendship once, whichever side liked last and whenever that was. */
export function FriendshipCelebration(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [greetedIds, setGreetedIds] = useState<string[]>([]);
  const friendship = useFriendships().friendships.find(
    ({ id, isNew }) => isNew && !greetedIds.includes(id),
  );
  if (!friendship || !isFocused) return null;

  const { id, friend, ownDog, friendDog } = friendship;
  function close(): void {
    setGreetedIds([...greetedIds, id]);
    markChatRead(id, 0);
  }
  function openChat(): void {
    close();
    navigation.navigate('Chat', { id });
  }

  return (
    <Portal>
      <Modal
        key={id}
        visible
        onDismiss={close}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.frame}
      >
        <Panel
          role="dialog"
          aria-modal
          aria-label={t('match.friendship.title')}
          style={styles.panel}
        >
          <View style={styles.dogs}>
            <Portrait photoKey={ownDog?.photoKeys[0]} size={96} />
            <Glyph name="heart" size={32} tone="green" />
            <Portrait photoKey={friendDog?.photoKeys[0]} size={96} />
          </View>
          <AppText role="heading" variant="title" centred>
            {t('match.friendship.title')}
          </AppText>
          <AppText variant="detail" tone="secondary" centred style={styles.words}>
            {ownDog &&
              friendDog &&
              `${t('match.friendship.dogs', { own: ownDog.name, theirs: friendDog.name })} `}
            {t('match.friendship.owner', { name: memberName(friend) })}
          </AppText>
          <ActionButton label={t('match.friendship.chat')} onPress={openChat} />
          <ActionButton look="plain" label={t('match.friendship.later')} onPress={close} />
        </Panel>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { margin: space.lg, borderRadius: corner.sheet },
  panel: { gap: space.sm, padding: space.xl, paddingBottom: space.md, borderRadius: corner.sheet },
  dogs: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  words: { marginBottom: space.md },
});
