import { EMERGENCY_RADIUS_M as metres } from '@pet-friends/core/emergency';
import { SECOND_MS } from '@pet-friends/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { VenueCard } from '@/components/venues/VenueCard';
import { OtherVetHelp, VetActions } from '@/components/venues/VetActions';
import { useFreshPosition } from '@/hooks/members/use-fresh-position';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useNow } from '@/hooks/use-now';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useEmergencyVets } from '@/hooks/venues/use-venue-list';
import { space } from '@/theme/tokens';
import { SearchTrouble } from './SearchTrouble';
import { OwnPositionRow, WhereNeeded, WhereSheet } from './WhereSheet';

function MeasuredFrom({ advice }: { advice: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { name, isChosen, isOutdated } = useOrigin();
  const { isLocationAllowed } = useWhereabouts();
  const [isAsking, setIsAsking] = useState(false);
  const here = isOutdated ? 'venues.emergency.fromLastKnown' : 'venues.emergency.fromHere';
  return (
    <>
      <ListGroup footer={advice}>
        <ListRow
          glyph="map-marker-outline"
          label={name ? t('venues.emergency.from', { name }) : t(here)}
          value={t('venues.emergency.change')}
          onPress={() => setIsAsking(true)}
        />
        {/* A trip that is being planned must not hide the vets around a sick dog. */}
        {isChosen && isLocationAllowed && <OwnPositionRow />}
      </ListGroup>
      {isAsking && <WhereSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}

export function EmergencyList(): ReactNode {
  const { t } = useTranslation();
  useFreshPosition();
  const { position } = useOrigin();
  const now = useNow(30 * SECOND_MS);
  const found = useEmergencyVets();
  const { venues, isAwaited, trouble, query } = found;
  if (!position) return <WhereNeeded help={<OtherVetHelp />} />;

  const none = (
    <EmptyView
      glyph="phone-alert"
      message={
        trouble
          ? `${t(`venues.trouble.${trouble}`)} ${t('venues.emergency.unreachable')}`
          : t('venues.emergency.none', { metres })
      }
    >
      <OtherVetHelp />
      {trouble && (
        <ActionButton
          look="plain"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      )}
    </EmptyView>
  );
  const hasVets = venues.length > 0;
  return (
    <SpacedList
      data={venues}
      renderItem={({ item }) => (
        <VenueCard venue={item} at={now}>
          <VetActions vet={item} />
        </VenueCard>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <MeasuredFrom advice={hasVets ? t('venues.emergency.intro', { metres }) : undefined} />
          {hasVets && <SearchTrouble found={found} />}
        </View>
      }
      ListEmptyComponent={isAwaited && !trouble ? <LoadingView /> : none}
      ListFooterComponent={hasVets ? <OtherVetHelp /> : null}
      initialNumToRender={4}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
