import type { LatLon } from '@pet-friends/core/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useFreshPosition } from '@/hooks/members/use-fresh-position';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useEmergencyVets } from '@/hooks/venues/use-emergency-vets';
import { useOrigin } from '@/hooks/venues/use-origin';
import { momentText } from '@/lib/format';
import { space } from '@/theme/tokens';
import { VenueCard } from './VenueCard';
import { VetActions } from './VetActions';
import { WhereNeeded } from './WhereNeeded';

/** An emergency is where the member is, whichever city they were planning for. */
export function EmergencyList(): ReactNode {
  useFreshPosition();
  const here = useWhereabouts();
  const origin = useOrigin();
  const position = here.position ?? origin.position;
  return position ? (
    <VetsAround position={position} isOutdated={here.isOutdated} />
  ) : (
    <WhereNeeded />
  );
}

function VetsAround({
  position,
  isOutdated,
}: {
  position: LatLon;
  isOutdated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const vets = useEmergencyVets(position);

  function advice(): string | undefined {
    if (!vets.data?.length) return vets.error ? t('venues.emergency.unreachable') : undefined;
    return vets.error && vets.fetchedAt
      ? t('venues.emergency.offline', { when: momentText(vets.fetchedAt) })
      : t('venues.emergency.intro');
  }

  const message = advice();
  const none = <EmptyView glyph="phone-alert" message={t('venues.emergency.none')} />;
  return (
    <SpacedList
      data={vets.data}
      renderItem={({ item }) => (
        <VenueCard venue={item} at={vets.now}>
          <VetActions vet={item} />
        </VenueCard>
      )}
      ListHeaderComponent={
        <View style={styles.notices}>
          {message && <Notice glyph="medical-bag" tone="red" message={message} />}
          {isOutdated && <Notice glyph="crosshairs-off" message={t('map.showingLastKnown')} />}
        </View>
      }
      ListEmptyComponent={<QueryView query={vets}>{() => none}</QueryView>}
      initialNumToRender={4}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
});
