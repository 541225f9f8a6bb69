import type { NamedLocation } from '@pet-friends/contracts/city-map';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyPage, EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useLocationSearch } from '@/hooks/venues/use-location-search';
import { useOrigin } from '@/hooks/venues/use-origin';
import { locate } from '@/stores/position-store';
import { showToast } from '@/stores/toast-store';
import { lookAround, useVenueSearchChoices, type ChosenPlace } from '@/stores/venue-search-store';
import { LocationRow } from './Suggestions';

/** The chosen place stays unless the device can tell where it is. */
export function OwnPositionRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { position, city, isOutdated } = useWhereabouts();

  async function lookHere(): Promise<void> {
    onPress?.();
    if (position && !city && !isOutdated) lookAround(null);
    const { place } = useVenueSearchChoices.getState();
    if (!(await locate('insist'))) showToast(t('venues.where.refused'));
    // A fix can take seconds, in which another place may have been chosen.
    else if (useVenueSearchChoices.getState().place === place) lookAround(null);
  }

  return (
    <ListRow
      glyph="crosshairs-gps"
      tone="blue"
      label={t('venues.where.useLocation')}
      onPress={lookHere}
    />
  );
}

function WhereChoice({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { city } = useWhereabouts();
  const [text, setText] = useState('');
  const search = useLocationSearch(text);

  function pick(place: ChosenPlace | null): void {
    onDone();
    lookAround(place);
  }

  const usual = (
    <ListGroup>
      <OwnPositionRow onPress={onDone} />
      {city && (
        <ListRow
          glyph="city-variant-outline"
          label={city.name}
          detail={t('venues.where.home')}
          onPress={() => pick(null)}
        />
      )}
    </ListGroup>
  );
  const list = (locations: NamedLocation[]): ReactNode =>
    locations.length === 0 ? (
      <EmptyView glyph="map-search-outline" message={t('venues.where.none')} />
    ) : (
      <ListGroup>
        {locations.map((location, index) => (
          <LocationRow key={index} location={location} onPress={() => pick(location)} />
        ))}
      </ListGroup>
    );
  return (
    <>
      <SearchField label={t('venues.where.search')} value={text} onChangeText={setText} autoFocus />
      <View style={styles.results}>
        {text.trim() === '' ? usual : <QueryView query={search}>{list}</QueryView>}
      </View>
    </>
  );
}

export function WhereSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('venues.where.title')} onClose={onClose}>
      <WhereChoice onDone={onClose} />
    </Sheet>
  );
}

/** In place of a screen's body, while there is no position to start from. */
export function WhereNeeded({ help }: { help?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  if (useOrigin().isLocating) return <LoadingView waitsForMember />;
  return (
    <EmptyPage
      glyph="map-marker-question-outline"
      message={t('venues.where.needed')}
      action={{ label: t('venues.where.choose'), onPress: () => setIsAsking(true) }}
    >
      {help}
      {isAsking && <WhereSheet onClose={() => setIsAsking(false)} />}
    </EmptyPage>
  );
}

const styles = StyleSheet.create({
  // Taller than the sheet can be, so that the field stays put as results come and go.
  results: { minHeight: 640 },
});
