import type { AssistantMessage } from '@pet-friends/contracts/assistant';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { ActionButton } from '@/components/ui/ActionButton';
import { VenueCard } from '@/components/venues/VenueCard';
import { space } from '@/theme/tokens';

export function AssistantBubble({ message }: { message: AssistantMessage }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const when = new Date(message.createdAt).toLocaleString(i18n.language, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <View style={styles.bubble}>
      <Bubble text={message.text} isOwn={message.role === 'user'} note={when} />
      {message.isUrgent && (
        <ActionButton
          tone="red"
          glyph="medical-bag"
          label={t('assistant.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
      {message.venues.map((venue) => (
        <VenueCard key={venue.id} venue={venue} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bubble: { gap: space.sm, paddingVertical: space.xs } });
