import { keysOf, type Vocabulary } from './kind-words';
import type { VenueFilters } from './venue-filters';
import { VENUE_CATEGORIES, type VenueKind } from './venue-kinds';

/** `near` and `in` start a location. A `filler` is part of a sentence, and asks for nothing. */
export type Meaning = VenueFilters | 'near' | 'in' | 'filler';

// prettier-ignore
const PHRASES: [phrases: string, meaning: Meaning][] = [
  ['open, open now, open right now, now open, still open, currently open', { openNow: true }],
  ['24h, 24 hour, 24 hours, 24/7, open 24 hours, geöffnet, offen, Notdienst, ouvert, auki', { openNow: true }],
  ['fenced, fenced in, fence, enclosed, eingezäunt, eingezäunte, eingezäunter, mit Zaun', { fenced: true }],
  ['off leash, off the leash, off lead, off the lead, unleashed, leash free, no leash', { offLeash: true }],
  ['without leash, without a leash, ohne Leine, leinenfrei, sans laisse', { offLeash: true }],
  ['outdoor seating, outside seating, outdoor tables, outdoor, outdoors, outside', { outdoorSeating: true }],
  ['terrace, patio, Terrasse, draußen, terassi', { outdoorSeating: true }],
  ['water bowl, water bowls, dog bowl, Wassernapf', { waterBowl: true }],
  ['dogs inside, dog inside, dogs indoors, inside, indoors', { dogs: 'inside' }],
  ['small dog, small dogs', { dogSize: 'small' }],
  ['medium dog, medium dogs', { dogSize: 'medium' }],
  ['large dog, large dogs, big dog, big dogs', { dogSize: 'large' }],
  ['near, near to, around, close to, next to, in der Nähe von, in der Nähe vom, près de, près du', 'near'],
  ['in, at, by, on, bei, beim, nahe, am, im', 'in'],
  ['a, an, the, my, our, and, or, with, for, to, that, is, are, some, any, there', 'filler'],
  ["where, what, what's, can, I, we, me, find, show, get, go, take, bring, sit, have, need, want, looking", 'filler'],
  ['best, good, nice, great, somewhere, anything, places, a place, place to, place for, area, areas, spot, spots', 'filler'],
  ['dog, dogs, puppy, pet, pets, allow, allows, please, mit, und, für, Hund, Hunde, avec, chien', 'filler'],
  // Another time is chosen beside the text, and "open now" would answer another question.
  ['now, right now, jetzt, today, tonight, tomorrow, open late, open today, open tonight, open tomorrow', 'filler'],
  ['on Saturday, open Saturday, open on Saturday, on Sunday, open Sunday, open on Sunday', 'filler'],
];
const MEANINGS = new Map(
  PHRASES.flatMap(([phrases, meaning]) =>
    phrases.split(',').flatMap((phrase) => keysOf(phrase).map((key) => [key, meaning] as const)),
  ),
);

export function filtersOfKind(kind: VenueKind): VenueFilters {
  const category = VENUE_CATEGORIES.find((one) => one === kind);
  return category ? { category: [category] } : { kind: [kind] };
}

/** Takes a phrase in the form that `keysOf` gives. */
export function meaningOf(key: string, vocabulary: Vocabulary): Meaning | undefined {
  const kind = vocabulary.kindCalled(key);
  return MEANINGS.get(key) ?? (kind && filtersOfKind(kind));
}

export function startsAPhrase(key: string): boolean {
  return [...MEANINGS.keys()].some((phrase) => phrase.startsWith(key));
}
