import type { EmergencyVet } from '@pet-friends/contracts/venue-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Pill } from '@/components/ui/Pill';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { useOperatorSettings } from '@/hooks/use-operator-settings';
import { useOrigin } from '@/hooks/venues/use-origin';
import { callVenue, openDirections, openMapsSearch } from '@/lib/venues/contact';
import { websiteHost } from '@/lib/venues/links';
import { showFailure } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

type Vet = Pick<EmergencyVet, 'name' | 'lat' | 'lon' | 'phone' | 'website' | 'callFirst'>;

/** The foot of a vet's card. */
export function VetActions({ vet }: { vet: Vet }): ReactNode {
  const { t } = useTranslation();
  const { name, phone, website } = vet;
  const button = { isCompact: true, style: useIsCramped() ? styles.wholeRow : styles.button };
  return (
    <View style={styles.actions}>
      {vet.callFirst && (
        <Pill glyph="phone-alert" tone="orange" label={t('venues.emergency.callFirst')} />
      )}
      {!phone && <Pill glyph="phone-outline" label={t('venues.emergency.noPhone')} />}
      <View style={styles.buttons}>
        {phone ? (
          <ActionButton
            {...button}
            tone="green"
            glyph="phone"
            label={t('venues.emergency.call')}
            spokenLabel={t('venues.emergency.callPlace', { name })}
            onPress={() => callVenue(phone)}
          />
        ) : null}
        {!phone && website && websiteHost(website) ? (
          <ActionButton
            {...button}
            look="quiet"
            glyph="web"
            label={t('venues.emergency.website')}
            spokenLabel={t('venues.emergency.websiteOf', { name })}
            onPress={() => Linking.openURL(website).catch(showFailure)}
          />
        ) : null}
        <ActionButton
          {...button}
          look="quiet"
          glyph="directions"
          label={t('venues.emergency.directions')}
          spokenLabel={t('venues.emergency.directionsTo', { name })}
          onPress={() => openDirections(vet, { isOnFoot: false })}
        />
      </View>
    </View>
  );
}

/** For when no vet is known: the operator's own emergency number, and a search in the maps app. */
export function OtherVetHelp(): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone: phone } = useOperatorSettings();
  const { position } = useOrigin();
  return (
    <View style={styles.help}>
      {phone ? (
        <ActionButton
          tone="green"
          glyph="phone"
          label={t('venues.emergency.callOperator', { phone })}
          onPress={() => callVenue(phone)}
        />
      ) : null}
      <ActionButton
        look="quiet"
        glyph="map-search-outline"
        label={t('venues.emergency.inMaps')}
        onPress={() => openMapsSearch(t('venues.emergency.mapsText'), position)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, padding: space.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 120 },
  wholeRow: { width: '100%' },
  help: { alignSelf: 'stretch', gap: space.sm },
});
