import type { Understood } from '@pet-friends/core/run-search';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useOuting } from '@/hooks/venues/use-outing';
import { distanceText } from '@/lib/format';
import {
  choicesInRow,
  describeUnderstood,
  isOn,
  RADII_M,
  radiusText,
  RATINGS,
  ratingText,
  type ChoiceId,
} from '@/lib/venues/filter-choices';
import { holdTaps } from '@/stores/tap-store';
import {
  changeFilters,
  NO_FILTERS,
  setSearchText,
  useVenueSearchChoices,
} from '@/stores/venue-search-store';
import { FilterChip } from './FilterChip';

interface FilterChipsProps {
  understood: readonly Understood[];
  row: RefObject<ScrollView | null>;
}

/** What the text was taken to mean, and then the filters that are wanted most. */
export function FilterChips({ understood, row }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const outing = useOuting();
  const filters = useVenueSearchChoices((choices) => choices.filters);
  const { radius, minRating } = filters;
  const [menu, setMenu] = useState<'distance' | 'rating' | null>(null);

  const menus = {
    distance: RADII_M.map((metres) => ({
      label: distanceText(metres),
      isChosen: metres === radius,
      onPress: () => changeFilters({ radius: metres }),
    })),
    rating: RATINGS.map((rating) => ({
      label: ratingText(rating),
      isChosen: rating === minRating,
      onPress: () => changeFilters({ minRating: rating }),
    })),
  };
  const chipsFor = (ids: ChoiceId[]): ReactNode =>
    ids
      .filter((id) => isOn(filters, id) || !understood.some((part) => isOn(part.filters ?? {}, id)))
      .map((id) => <FilterChip key={id} id={id} outing={outing} />);
  const { places, dog } = choicesInRow(filters, outing);

  return (
    <>
      <ChipRow ref={row}>
        {understood.map((part, index) => (
          <ChoiceChip
            key={index}
            role="button"
            label={describeUnderstood(part, outing)}
            spokenLabel={t('venues.filters.remove', { filter: describeUnderstood(part, outing) })}
            endGlyph="close"
            isSelected
            onPress={() => {
              holdTaps();
              setSearchText(part.textWithout);
            }}
          />
        ))}
        {chipsFor(places)}
        <ChoiceChip
          role="button"
          label={radiusText(radius)}
          isSelected={radius !== NO_FILTERS.radius}
          onPress={() => setMenu('distance')}
        />
        <ChoiceChip
          role="button"
          label={minRating ? ratingText(minRating) : t('venues.filters.rating')}
          isSelected={Boolean(minRating)}
          onPress={() => setMenu('rating')}
        />
        {chipsFor(dog)}
      </ChipRow>
      {menu && (
        <MenuSheet
          title={t(`venues.filters.${menu}`)}
          items={menus[menu]}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}
