import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useVenueFilters } from '@/hooks/venues/use-venue-filters';
import { distanceText } from '@/lib/format';
import { changeFilters, NO_FILTERS, useVenueSearchChoices } from '@/stores/venue-search-store';
import { usePalette } from '@/theme/use-palette';
import { CATEGORY_GLYPHS } from './category-glyphs';

const RADII_M = [1000, 3000, 5000, 10_000];
const RATINGS = [undefined, 3, 4, 4.5];

/** The filters that Discover and Map share. `isPlanning` says that "open" means a later time. */
export function FilterChips({ isPlanning }: { isPlanning?: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const filters = useVenueFilters();
  const [menu, setMenu] = useState<'distance' | 'rating' | null>(null);
  const {
    category = [],
    radius,
    minRating,
    dogs,
    openNow,
    unknownHours,
    fenced,
    offLeash,
  } = filters;
  const isFiltered =
    radius !== NO_FILTERS.radius ||
    [category.length, minRating, dogs, openNow, fenced, offLeash].some(Boolean);

  function toggle(one: VenueCategory): void {
    const chosen = category.includes(one)
      ? category.filter((other) => other !== one)
      : [...category, one];
    changeFilters({
      category: chosen,
      ...(!chosen.includes('park') && { fenced: false, offLeash: false }),
    });
  }
  const ratingText = (rating?: number): string =>
    rating ? t('venues.filters.minRating', { rating }) : t('venues.filters.anyRating');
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

  return (
    <View>
      <ChipRow>
        {VENUE_CATEGORIES.map((one) => (
          <ChoiceChip
            key={one}
            label={t(`venues.categories.${one}`)}
            glyph={CATEGORY_GLYPHS[one]}
            glyphColour={palette.category[one]}
            isSelected={category.includes(one)}
            onPress={() => toggle(one)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <ChoiceChip
          role="button"
          label={t('venues.filters.within', { distance: distanceText(radius) })}
          isSelected={radius !== NO_FILTERS.radius}
          onPress={() => setMenu('distance')}
        />
        {category.includes('park') &&
          (['fenced', 'offLeash'] as const).map((trait) => (
            <ChoiceChip
              key={trait}
              label={t(`venues.filters.${trait}`)}
              isSelected={Boolean(filters[trait])}
              onPress={() => changeFilters({ [trait]: !filters[trait] })}
            />
          ))}
        <ChoiceChip
          label={t(isPlanning ? 'venues.filters.openThen' : 'venues.filters.openNow')}
          isSelected={Boolean(openNow)}
          onPress={() => changeFilters({ openNow: !openNow, unknownHours: false })}
        />
        {unknownHours && (
          <ChoiceChip
            label={t('venues.filters.unknownHours')}
            isSelected
            onPress={() => changeFilters({ unknownHours: false })}
          />
        )}
        {(['inside', 'confirmed'] as const).map((policy) => (
          <ChoiceChip
            key={policy}
            label={t(`venues.filters.${policy}`)}
            isSelected={dogs === policy}
            onPress={() => changeFilters({ dogs: dogs === policy ? undefined : policy })}
          />
        ))}
        <ChoiceChip
          role="button"
          label={minRating ? ratingText(minRating) : t('venues.filters.rating')}
          isSelected={Boolean(minRating)}
          onPress={() => setMenu('rating')}
        />
        {isFiltered && (
          <ActionButton
            look="plain"
            isCompact
            label={t('venues.filters.clear')}
            onPress={() => useVenueSearchChoices.setState({ filters: NO_FILTERS })}
          />
        )}
      </ChipRow>
      {menu && (
        <MenuSheet
          title={t(`venues.filters.${menu}`)}
          items={menus[menu]}
          onClose={() => setMenu(null)}
        />
      )}
    </View>
  );
}
