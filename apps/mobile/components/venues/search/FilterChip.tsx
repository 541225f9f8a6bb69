import { CATEGORY_OF_KIND } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { KIND_GLYPHS } from '@/components/venues/category-glyphs';
import {
  choiceText,
  isKind,
  isOn,
  toggled,
  type ChoiceId,
  type Outing,
} from '@/lib/venues/filter-choices';
import { changeFilters, useVenueSearchChoices } from '@/stores/venue-search-store';
import { usePalette } from '@/theme/use-palette';

/** It watches its own filter, so that a tap draws one chip and not all. */
export function FilterChip({ id, outing }: { id: ChoiceId; outing: Outing }): ReactNode {
  const palette = usePalette();
  const isSelected = useVenueSearchChoices(({ filters }) => isOn(filters, id));
  return (
    <ChoiceChip
      label={choiceText(id, outing)}
      glyph={isKind(id) ? KIND_GLYPHS[id] : undefined}
      glyphColour={isKind(id) ? palette.category[CATEGORY_OF_KIND[id]] : undefined}
      isSelected={isSelected}
      onPress={() => changeFilters(toggled(useVenueSearchChoices.getState().filters, id))}
    />
  );
}
