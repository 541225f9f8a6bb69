import type { LocationKind, NamedLocation } from '@pet-friends/contracts/city-map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { GlyphName } from '@/components/ui/Glyph';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocationSearch } from '@/hooks/venues/use-location-search';
import type { VenueList } from '@/hooks/venues/use-venue-list';
import { locationsWorthShowing, splitForLocation } from '@/lib/venues/location-text';
import { joined } from '@/lib/venues/wording';
import { holdTaps } from '@/stores/tap-store';
import {
  lookAround,
  setSearchText,
  useSearchText,
  useVenueSearchChoices,
} from '@/stores/venue-search-store';

const RECENT_SHOWN = 4;

const GLYPHS: Partial<Record<LocationKind, GlyphName>> = {
  city: 'city-variant-outline',
  district: 'city-variant-outline',
  street: 'road-variant',
  station: 'train',
  park: 'tree-outline',
};

export function LocationRow({
  location,
  onPress,
}: {
  location: NamedLocation;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, kind, context, sample } = location;
  return (
    <ListRow
      glyph={GLYPHS[kind] ?? 'map-marker-outline'}
      label={name}
      detail={joined(sample && t('venues.sample'), t(`venues.where.kinds.${kind}`), context)}
      onPress={onPress}
    />
  );
}

function searchFor(text: string): void {
  holdTaps();
  Keyboard.dismiss();
  setSearchText(text);
}

/** Locations that the text may name or, while an empty field is in use, recent searches. */
export function Suggestions({ list }: { list: VenueList }): ReactNode {
  const text = useSearchText(({ settled }) => settled);
  const isInUse = useSearchText(({ isFieldInUse }) => isFieldInUse);
  const recent = useVenueSearchChoices((choices) => choices.recent);
  const { phrase, rest } = splitForLocation(text, list.answer?.understood ?? []);
  // A venue of exactly that name across town beats a namesake on another continent.
  const { data = [] } = useLocationSearch(list.answer?.furtherOff.length ? '' : phrase);
  const hasMatches = list.venues.length > 0 && !list.answer?.closeMatches;
  const rows =
    text === '' && isInUse
      ? recent
          .slice(0, RECENT_SHOWN)
          .map((old) => (
            <ListRow key={old} glyph="history" label={old} onPress={() => searchFor(old)} />
          ))
      : locationsWorthShowing(data, phrase, hasMatches).map((location, index) => (
          <LocationRow
            key={index}
            location={location}
            onPress={() => {
              searchFor(rest);
              lookAround(location);
            }}
          />
        ));
  return rows.length > 0 && <ListGroup>{rows}</ListGroup>;
}
