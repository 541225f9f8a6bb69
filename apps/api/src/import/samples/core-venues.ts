import type { SampleCity } from './sample-cities';
import type { SampleCategory } from './sample-kinds';

interface CorePlace {
  category: SampleCategory;
  /** A name pattern for each language, where the kind's usual ones would not suit the hours. */
  name?: Record<SampleCity['language'], string>;
  tags: Record<string, string>;
}

const ALWAYS_OPEN = { opening_hours: '24/7', dog: 'inside', 'dog:size': 'any', rating: '4.7' };

/**
 * Placed close to each centre, so that at any hour every filter finds something within 1 km, and
 * "Open now" has a café to leave out.
 */
export const CORE_VENUES: CorePlace[] = [
  {
    category: 'cafe',
    name: { de: 'Bark & Brew', en: 'Bark & Brew', ja: 'Bark & Brew' },
    tags: { ...ALWAYS_OPEN, rating: '4.6', 'dog:water_bowl': 'yes', cuisine: 'coffee_shop' },
  },
  { category: 'cafe', tags: { opening_hours: 'Mo-Su 06:30-14:00', dog: 'inside' } },
  { category: 'cafe', tags: { opening_hours: 'Mo-Su 15:00-23:00', dog: 'outside' } },
  { category: 'cafe', tags: { opening_hours: 'Mo-Su 18:00-09:00', dog: 'yes' } },
  { category: 'cafe', tags: { opening_hours: 'Mo-Su 08:00-19:00', dog: 'leashed' } },
  { category: 'cafe', tags: { opening_hours: '', dog: '' } },
  {
    category: 'restaurant',
    name: { de: 'Nachtküche %', en: '% All-Night Diner', ja: '%深夜食堂' },
    tags: { ...ALWAYS_OPEN, cuisine: 'regional' },
  },
  { category: 'dog_park', tags: { ...ALWAYS_OPEN, dog: 'unleashed', fenced: 'yes' } },
  {
    category: 'dog_park',
    name: { de: 'Hundehalle %', en: '% Indoor Dog Run', ja: '%屋内ドッグラン' },
    tags: { ...ALWAYS_OPEN, rating: '4.5', fenced: 'yes' },
  },
  { category: 'vet', tags: ALWAYS_OPEN },
  {
    category: 'groomer',
    name: { de: 'SB-Hundewäsche %', en: '% Self-Service Dog Wash', ja: 'セルフシャンプー %' },
    tags: ALWAYS_OPEN,
  },
  {
    category: 'pet_shop',
    name: { de: 'Futterspäti %', en: '% Pet Mart', ja: '%ペットマート' },
    tags: ALWAYS_OPEN,
  },
  {
    category: 'boarding',
    name: { de: 'Hundehotel %', en: '% Dog Hotel', ja: 'ペットホテル %' },
    tags: ALWAYS_OPEN,
  },
];
