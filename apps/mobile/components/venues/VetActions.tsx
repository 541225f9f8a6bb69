import type { EmergencyVet } from '@pet-friends/contracts/venue-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Pill } from '@/components/ui/Pill';
import { callVenue, openDirections } from '@/lib/venues/contact';
import { space } from '@/theme/tokens';

export function VetActions({ vet }: { vet: EmergencyVet }): ReactNode {
  const { t } = useTranslation();
  const { name, phone } = vet;
  return (
    <View style={styles.actions}>
      {vet.callFirst && (
        <Pill glyph="phone-alert" tone="orange" label={t('venues.emergency.callFirst')} />
      )}
      <View style={styles.buttons}>
        {phone ? (
          <ActionButton
            isCompact
            tone="green"
            glyph="phone"
            label={t('venues.emergency.call')}
            spokenLabel={t('venues.emergency.callPlace', { name })}
            onPress={() => callVenue(phone)}
            style={styles.button}
          />
        ) : null}
        <ActionButton
          isCompact
          look="quiet"
          glyph="directions"
          label={t('venues.emergency.directions')}
          spokenLabel={t('venues.emergency.directionsTo', { name })}
          onPress={() => openDirections(vet)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, padding: space.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
