import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KIND_GLYPHS } from '@/components/venues/category-glyphs';
import { useAreaSearch } from '@/hooks/map/use-area-search';
import { useMapSearch } from '@/hooks/map/use-map-search';
import { useSearchSpots } from '@/hooks/map/use-search-spots';
import type { AskedSearch } from '@/hooks/venues/use-search-query';
import type { Viewport } from '@/lib/map/camera';
import { hasRoomForNotes } from '@/lib/map/crowding';
import { usePalette } from '@/theme/use-palette';
import { AppMap } from './AppMap';
import type { MapCluster } from './map-props';
import { PinCard } from './PinCard';
import { SearchStatus } from './SearchStatus';
import { toPin } from './venue-pin';

/** Every match of the shared search, with a card for the one that is chosen. */
export function SearchMap({ asked }: { asked: AskedSearch }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ view, hasMoved }, setSeen] = useState<{ view?: Viewport; hasMoved?: boolean }>({});
  const search = useMapSearch(asked, view);
  const { searched, searchIn, searchAroundMember } = useAreaSearch(asked);
  const spots = useSearchSpots(search.namedLocation, searched !== undefined);
  const [cardHeight, setCardHeight] = useState(0);

  // A card outlasts a zoom that takes its pin into a cluster, but not another search.
  const searchKey = JSON.stringify(asked);
  const [choice, setChoice] = useState<{ venues: ListedVenue[]; searchKey: string }>();
  const shown = [...search.venues, ...search.clusters.flatMap(({ venues }) => venues)];
  const chosen = (choice?.searchKey === searchKey ? choice.venues : []).map(
    (venue) => shown.find(({ id }) => id === venue.id) ?? venue,
  );
  const pinned = [...new Set([...shown, ...chosen])];
  const clusters = search.clusters
    .map(({ lat, lon, count, category, venues, box }): MapCluster => {
      const extent = [
        { lat: box.south, lon: box.west },
        { lat: box.north, lon: box.east },
      ];
      const look = { colour: palette.category[category], glyph: KIND_GLYPHS[category] };
      return { lat, lon, count: count - venues.length, extent, ...look };
    })
    .filter(({ count }) => count > 0);
  const coveredBottom = chosen.length > 0 ? cardHeight : 0;

  return (
    <GestureHandlerRootView style={styles.frame}>
      <AppMap
        label={t('map.label')}
        area={searched ?? search.area}
        areaKey={[asked.lat, asked.lon, asked.radius, asked.q].join()}
        onRecentre={searched && searchAroundMember}
        onView={(view, hasMoved) => setSeen({ view, hasMoved })}
        pins={pinned.map((venue) => toPin(venue, palette))}
        clusters={clusters}
        outlines={search.outlines.map(({ outline }) => outline)}
        spots={spots}
        chosenId={chosen[0]?.id}
        onPick={(ids) =>
          setChoice({ venues: pinned.filter(({ id }) => ids.includes(id)), searchKey })
        }
        coveredBottom={coveredBottom}
        hasKey
      />
      {(!view || hasRoomForNotes(view, coveredBottom)) && (
        <SearchStatus
          search={search}
          onSearchHere={view && hasMoved ? () => searchIn(view) : undefined}
        />
      )}
      {view && chosen.length > 0 && (
        <PinCard
          venues={chosen}
          mapHeight={view.height}
          onHeight={setCardHeight}
          onClose={() => setChoice(undefined)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
