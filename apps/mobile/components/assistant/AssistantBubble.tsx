import type { AssistantMessage } from '@pet-friends/contracts/assistant';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { ActionButton } from '@/components/ui/ActionButton';
import { VenueCard } from '@/components/venues/VenueCard';
import { momentText } from '@/lib/format';
import { callVenue } from '@/lib/venues/contact';
import { space } from '@/theme/tokens';

export function AssistantBubble({ message }: { message: AssistantMessage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, role, createdAt, isUrgent, venues, at } = message;
  return (
    <View style={styles.bubble}>
      <Bubble text={text} isOwn={role === 'user'} note={momentText(createdAt)} />
      {venues.map(({ phone, ...venue }) => (
        <VenueCard key={venue.id} venue={venue} at={at ? Date.parse(at) : undefined} plannedAt={at}>
          {phone ? (
            <ActionButton
              isCompact
              tone="green"
              glyph="phone"
              label={t('assistant.call')}
              spokenLabel={t('assistant.callVet', { name: venue.name })}
              onPress={() => callVenue(phone)}
              style={styles.call}
            />
          ) : null}
        </VenueCard>
      ))}
      {(isUrgent || venues.some(({ category }) => category === 'vet')) && (
        <ActionButton
          look={isUrgent ? 'filled' : 'quiet'}
          tone="red"
          glyph="medical-bag"
          label={t('assistant.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: space.sm, paddingVertical: space.xs },
  call: { margin: space.md, marginTop: 0 },
});
