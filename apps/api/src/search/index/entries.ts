import { venueLabel } from '@pet-friends/contracts/venue-cards';
import { extentOf } from '@pet-friends/core/outline';
import { z } from 'zod';
import type { IndexedVenue } from '../indexed-venue';
import { chainOf } from './census';
import type { HoursTable } from './hours-table';
import type { Entry } from './rows';
import { pointOf } from './sphere';
import type { TraitsTable } from './traits-table';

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

export function entryOf(venue: IndexedVenue, traits: TraitsTable, hours: HoursTable): Entry {
  const { label } = venue;
  const { outline } = venue.extras;
  return {
    point: pointOf(label),
    number: venue.number,
    traitsId: traits.idOf(venue.traits, venue.hours.timeZone),
    hoursId: hours.idOf(venue.hours),
    ratingCount: venue.ratingCount,
    chain: chainOf(venue),
    extentM: outline ? Math.ceil(extentOf({ ...label, outline })) + 1 : 0,
    label: JSON.stringify(allowLabel.parse(label)).slice(0, -1),
    extras: extrasJson(venue),
  };
}
