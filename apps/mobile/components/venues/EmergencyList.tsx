import type { EmergencyVet } from '@pet-friends/contracts/venues';
import type { LatLon } from '@pet-friends/core/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { useEmergencyVets } from '@/hooks/venues/use-emergency-vets';
import { callVenue, openDirections } from '@/lib/venues/contact';
import { momentText } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';
import { VenueCard } from './VenueCard';

function VetActions({ vet }: { vet: EmergencyVet }): ReactNode {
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

export function EmergencyList({ position }: { position: LatLon }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const vets = useEmergencyVets(position);
  const notice =
    vets.error && vets.fetchedAt
      ? t('venues.emergency.offline', { when: momentText(vets.fetchedAt) })
      : t('venues.emergency.intro');
  const none = <EmptyView glyph="phone-alert" message={t('venues.emergency.none')} />;
  return (
    <FlatList
      data={vets.data}
      renderItem={({ item }) => (
        <VenueCard venue={item} at={vets.now}>
          <VetActions vet={item} />
        </VenueCard>
      )}
      ListHeaderComponent={
        vets.data?.length ? <Notice glyph="medical-bag" tone="red" message={notice} /> : null
      }
      ListEmptyComponent={<QueryView query={vets}>{() => none}</QueryView>}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  actions: { gap: space.sm, padding: space.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
