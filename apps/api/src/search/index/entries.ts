import { venueLabel } from '@pet-friends/contracts/venue-cards';
import { extentOf } from '@pet-friends/core/outline';
import { z } from 'zod';
import { VenueHours } from '../hours/venue-hours';
import type { IndexedVenue } from '../indexed-venue';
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

export function entryOf(venue: IndexedVenue, pools: Pools): Entry {
  const { label, traits, hours: source } = venue;
  const { outline } = venue.extras;
  const hours = new VenueHours(source);
  // Only seasons need the venue's clock.
  const zone = traits.dogSeasons ? source.timeZone : '';
  return {
    point: pointOf(label),
    number: venue.number,
    traitsId: pools.traits.idOf(zone, JSON.stringify(traits), () => new SharedTraits(traits, zone)),
    hoursId: pools.hours.idOf(
      `${source.timeZone} ${source.country}`,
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
