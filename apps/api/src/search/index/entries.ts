import { venueLabel } from '@pet-friends/contracts/venue-cards';
import { extentOf } from '@pet-friends/core/outline';
import {
  DOG_FACT_VALUES,
  DOG_POLICIES,
  VENUE_CATEGORIES,
  VENUE_KINDS,
} from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import { VenueHours } from '../hours/venue-hours';
import type { IndexedVenue, Traits } from '../indexed-venue';
import { chainOf } from './census';
import type { Entry } from './rows';
import { SharedHours, SharedTraits, type Pools } from './shared-parts';
import { pointOf } from './sphere';

// A venue holds no member data, so it passes its allow-list once, here, for all replies.
const allowLabel = z.compile(venueLabel);

/** Its fields without their braces, and without the empty ones, which are most. */
function extrasJson({ extras }: IndexedVenue): string {
  let json = '';
  for (const name in extras) {
    const value = extras[name as keyof typeof extras];
    if (value?.length) json += `,"${name}":${JSON.stringify(value)}`;
  }
  return json.slice(1);
}

type TraitName = Exclude<keyof Traits, 'dogFacts' | 'dogSeasons'> | keyof Traits['dogFacts'];

function ordinalIn<Value>(values: readonly Value[], value: Value | undefined): number {
  return value === undefined ? 0 : values.indexOf(value) + 1;
}

/** A character for each trait. The type checker refuses this until a new trait has one too. */
function keyOf(traits: Traits): string {
  const { dogFacts } = traits;
  const codes: Record<TraitName, number> = {
    category: ordinalIn(VENUE_CATEGORIES, traits.category),
    kind: ordinalIn(VENUE_KINDS, traits.kind),
    rating: Math.round(10 * (traits.rating ?? 0)),
    petFriendly: ordinalIn([true, false], traits.petFriendly),
    dogPolicy: ordinalIn(DOG_POLICIES, traits.dogPolicy),
    leash: ordinalIn(DOG_FACT_VALUES.leash, dogFacts.leash),
    waterBowl: ordinalIn(DOG_FACT_VALUES.waterBowl, dogFacts.waterBowl),
    sizeLimit: ordinalIn(DOG_FACT_VALUES.sizeLimit, dogFacts.sizeLimit),
    outdoorSeating: ordinalIn(DOG_FACT_VALUES.outdoorSeating, dogFacts.outdoorSeating),
    fenced: ordinalIn(DOG_FACT_VALUES.fenced, dogFacts.fenced),
    membersSayNo: traits.membersSayNo ? 1 : 0,
    noPostedHours: traits.noPostedHours ? 1 : 0,
    sample: traits.sample ? 1 : 0,
    callFirst: traits.callFirst ? 1 : 0,
  };
  return String.fromCharCode(...Object.values(codes));
}

export function entryOf(venue: IndexedVenue, pools: Pools): Entry {
  const { label, traits, hours: source } = venue;
  const { outline } = venue.extras;
  const hours = new VenueHours(source);
  // Only seasons need the venue's clock.
  const zone = traits.dogSeasons ? source.timeZone : '';
  const seasons = zone && zone + JSON.stringify(traits.dogSeasons);
  return {
    point: pointOf(label),
    number: venue.number,
    traitsId: pools.traits.idOf(seasons, keyOf(traits), () => new SharedTraits(traits, zone)),
    hoursId: pools.hours.idOf(
      source.timeZone,
      hours.key,
      () => new SharedHours(hours, source.country),
    ),
    ratingCount: venue.ratingCount,
    chain: chainOf(venue),
    extentM: outline ? Math.ceil(extentOf({ ...label, outline })) + 1 : 0,
    label: JSON.stringify(allowLabel.parse(label)).slice(0, -1),
    extras: extrasJson(venue),
  };
}
