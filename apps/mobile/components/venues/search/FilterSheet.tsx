import { VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipRow';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Sheet } from '@/components/ui/Sheet';
import { useOuting } from '@/hooks/venues/use-outing';
import { distanceText } from '@/lib/format';
import {
  dogChoices,
  RADII_M,
  RATINGS,
  ratingText,
  type ChoiceId,
} from '@/lib/venues/filter-choices';
import { changeFilters, useVenueSearchChoices } from '@/stores/venue-search-store';
import { FilterChip } from './FilterChip';

function Group({
  title,
  role,
  children,
}: PropsWithChildren<{ title: string; role: 'group' | 'radiogroup' }>): ReactNode {
  return (
    <View>
      <AppText variant="sectionLabel" tone="secondary" aria-hidden>
        {title}
      </AppText>
      <ChipGroup role={role} aria-label={title}>
        {children}
      </ChipGroup>
    </View>
  );
}

/** Every filter at a glance. Each takes effect at once, and the button counts what is left. */
export function FilterSheet({
  count,
  onClose,
}: {
  count: number | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const outing = useOuting();
  const filters = useVenueSearchChoices((choices) => choices.filters);
  const toggles = (group: 'kinds' | 'dog' | 'hours', ids: ChoiceId[]): ReactNode => (
    <Group role="group" title={t(`venues.filters.groups.${group}`)}>
      {ids.map((id) => (
        <FilterChip key={id} id={id} outing={outing} />
      ))}
    </Group>
  );
  const show = count === undefined ? t('venues.filters.done') : t('venues.filters.show', { count });
  return (
    <Sheet
      title={t('venues.filters.all')}
      onClose={onClose}
      footer={<ActionButton label={show} onPress={onClose} />}
    >
      {toggles('dog', [...dogChoices(filters, outing), 'offLeash', 'fenced'])}
      {toggles('kinds', VENUE_KINDS)}
      {toggles('hours', filters.openNow ? ['openNow', 'unknownHours'] : ['openNow'])}
      <Group role="radiogroup" title={t('venues.filters.distance')}>
        {RADII_M.map((radius) => (
          <ChoiceChip
            key={radius}
            role="radio"
            label={distanceText(radius)}
            isSelected={radius === filters.radius}
            onPress={() => changeFilters({ radius })}
          />
        ))}
      </Group>
      <Group role="radiogroup" title={t('venues.filters.rating')}>
        {RATINGS.map((minRating) => (
          <ChoiceChip
            key={minRating ?? 0}
            role="radio"
            label={ratingText(minRating)}
            isSelected={minRating === filters.minRating}
            onPress={() => changeFilters({ minRating })}
          />
        ))}
      </Group>
    </Sheet>
  );
}
