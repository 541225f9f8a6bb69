import type { OwnDog as Dog } from '@pet-friends/contracts/dogs';
import type { Understood } from '@pet-friends/core/run-search';
import { DOG_SIZES, type DogSize, type VenueFilters } from '@pet-friends/core/venue-filters';
import {
  CATEGORY_OF_KIND,
  VENUE_CATEGORIES,
  VENUE_KINDS,
  type VenueKind,
} from '@pet-friends/core/venue-kinds';
import { t } from 'i18next';
import { distanceText } from '@/lib/format';
import { NO_FILTERS, type SearchFilters } from '@/stores/venue-search-store';

type Flag = 'openNow' | 'unknownHours' | 'outdoorSeating' | 'waterBowl' | 'fenced' | 'offLeash';
export type ChoiceId = VenueKind | Flag | 'confirmed' | 'inside' | DogSize;

export const RADII_M = [1000, 3000, 5000, 10_000];
export const RATINGS = [undefined, 3, 4, 4.5];

const FLAGS: Flag[] = [
  'openNow',
  'unknownHours',
  'outdoorSeating',
  'waterBowl',
  'fenced',
  'offLeash',
];
const ALL: ChoiceId[] = [...VENUE_KINDS, ...FLAGS, 'confirmed', 'inside', ...DOG_SIZES];

function isAmong<Some extends ChoiceId>(some: readonly Some[], id: ChoiceId): id is Some {
  return some.includes(id as Some);
}

export function isKind(id: ChoiceId): id is VenueKind {
  return isAmong(VENUE_KINDS, id);
}

/** A kind that shares its name with a category stands for all of that category. */
export function isOn(filters: VenueFilters, id: ChoiceId): boolean {
  if (isAmong(FLAGS, id)) return Boolean(filters[id]);
  const { category = [], kind = [], dogs, dogSize } = filters;
  return [...category, ...kind, dogs, dogSize].includes(id);
}

function asksForParks({ category = [], kind = [] }: VenueFilters): boolean {
  return [...category, ...kind].some((one) => CATEGORY_OF_KIND[one] === 'park');
}

/** A kind narrows its category, so it takes its place; the category in turn takes its kinds'. */
function withKindToggled(filters: VenueFilters, id: VenueKind): VenueFilters {
  const chosen: VenueKind[] = [...(filters.category ?? []), ...(filters.kind ?? [])];
  const others = chosen.filter(
    (one) => one !== id && one !== CATEGORY_OF_KIND[id] && CATEGORY_OF_KIND[one] !== id,
  );
  const next = chosen.includes(id) ? others : [...others, id];
  const kinds = {
    category: VENUE_CATEGORIES.filter((one) => next.includes(one)),
    kind: next.filter((one) => !isAmong(VENUE_CATEGORIES, one)),
  };
  return asksForParks(kinds) ? kinds : { ...kinds, fenced: false, offLeash: false };
}

/** What changes when a choice is tapped. */
export function toggled(filters: VenueFilters, id: ChoiceId): VenueFilters {
  const wasOn = isOn(filters, id);
  if (isKind(id)) return withKindToggled(filters, id);
  if (id === 'openNow') return { openNow: !wasOn, unknownHours: false };
  if (isAmong(FLAGS, id)) return { [id]: !wasOn };
  if (isAmong(DOG_SIZES, id)) return { dogSize: wasOn ? undefined : id };
  return { dogs: wasOn ? undefined : id };
}

export interface Outing {
  dogs: Pick<Dog, 'name' | 'size'>[];
  isPlanned: boolean;
}

export function choiceText(id: ChoiceId, { dogs, isPlanned }: Outing): string {
  if (isKind(id)) return t(`venues.kinds.${id}`);
  if (id === 'openNow' && isPlanned) return t('venues.filters.openThen');
  if (!isAmong(DOG_SIZES, id)) return t(`venues.filters.${id}`);
  const dog = dogs.find(({ size }) => size === id);
  return dog
    ? t('venues.filters.fits', { dog: dog.name })
    : t('venues.filters.fitsSize', { size: id });
}

export function ratingText(rating: number | undefined): string {
  return rating ? t('venues.filters.minRating', { rating }) : t('venues.filters.anyRating');
}

export function radiusText(radius: number): string {
  return t('venues.filters.within', { distance: distanceText(radius) });
}

function choicesOn(filters: VenueFilters): ChoiceId[] {
  return ALL.filter((id) => isOn(filters, id));
}

/** Every filter that is set, in words. */
export function describeFilters(filters: Partial<SearchFilters>, outing: Outing): string[] {
  const { minRating, radius = NO_FILTERS.radius } = filters;
  return [
    ...choicesOn(filters).map((id) => choiceText(id, outing)),
    ...(minRating ? [ratingText(minRating)] : []),
    ...(radius === NO_FILTERS.radius ? [] : [radiusText(radius)]),
  ];
}

export function describeUnderstood({ filters, location }: Understood, outing: Outing): string {
  if (location) return t('venues.where.named', { name: location.name });
  return describeFilters(filters ?? {}, outing).join(', ');
}

/** One "Fits" chip for each size among the member's dogs. */
export function dogChoices({ dogSize }: VenueFilters, { dogs }: Outing): ChoiceId[] {
  const sizes = DOG_SIZES.filter(
    (size) => size === dogSize || dogs.some((dog) => dog.size === size),
  );
  return [...sizes, 'confirmed', 'inside', 'outdoorSeating', 'waterBowl'];
}

/** The chips under the search field. Finer ones follow their category once that is chosen. */
export function choicesInRow(
  filters: VenueFilters,
  outing: Outing,
): { places: ChoiceId[]; dog: ChoiceId[] } {
  const chosen = VENUE_KINDS.filter((kind) => isOn(filters, kind));
  const finer = (category: VenueKind): ChoiceId[] => {
    const isOpen = chosen.some((kind) => CATEGORY_OF_KIND[kind] === category);
    return VENUE_KINDS.filter((kind) => isOpen && CATEGORY_OF_KIND[kind] === category);
  };
  const forParks = (['fenced', 'offLeash'] as const).filter(
    (id) => asksForParks(filters) || filters[id],
  );
  const places: ChoiceId[] = [
    'openNow',
    ...(filters.unknownHours ? (['unknownHours'] as const) : []),
    'dog_park',
    ...(isOn(filters, 'dog_park') ? forParks : []),
    ...VENUE_CATEGORIES.flatMap((one) => [one, ...(one === 'park' ? forParks : []), ...finer(one)]),
  ];
  return { places: [...new Set(places)], dog: dogChoices(filters, outing) };
}
