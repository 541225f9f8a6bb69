import { extentOf } from '@pet-friends/core/outline';
import { chainOf } from './index/census';
import type { HoursTable } from './index/hours-table';
import { encodeLabel, labelJson } from './index/label-code';
import type { Entry } from './index/rows';
import { pointOf } from './index/sphere';
import { encodeTraits } from './index/traits-code';
import type { TraitsTable } from './index/traits-table';
import type { IndexedVenue } from './indexed-venue';

/** A venue on its way to the index. Flat lists cross between threads several times as fast as objects. */
export type PackedVenue = [
  number: number,
  lat: number,
  lon: number,
  label: string,
  traits: string,
  extras: string,
  ratingCount: number,
  chain: number,
  extentM: number,
  openingHours: string | null,
  timeZone: string,
  country: string | null,
  region: string | null,
];

/** A number alone is a venue that has left search. */
export type VenueChange = PackedVenue | [number: number];

/** Its fields without their braces, and without the empty ones, which are most. */
function extrasJson({ extras }: IndexedVenue): string {
  let json = '';
  for (const name in extras) {
    const value = extras[name as keyof typeof extras];
    if (value?.length) json += `,"${name}":${JSON.stringify(value)}`;
  }
  return json.slice(1);
}

export function packVenue(venue: IndexedVenue): PackedVenue {
  const { label, hours } = venue;
  const { outline } = venue.extras;
  return [
    venue.number,
    label.lat,
    label.lon,
    labelJson(label),
    encodeTraits(venue.traits),
    extrasJson(venue),
    venue.ratingCount,
    chainOf(venue),
    outline ? Math.ceil(extentOf({ ...label, outline })) + 1 : 0,
    hours.openingHours,
    hours.timeZone,
    hours.country,
    hours.region,
  ];
}

export function entryOf(
  [number, lat, lon, label, traits, extras, ratingCount, chain, extentM, ...hours]: PackedVenue,
  tables: { traits: TraitsTable; hours: HoursTable },
): Entry {
  const [openingHours, timeZone, country, region] = hours;
  return {
    point: pointOf({ lat, lon }),
    number,
    traitsId: tables.traits.idOf(traits, timeZone),
    hoursId: tables.hours.idOf({ lat, lon, openingHours, timeZone, country, region }),
    ratingCount,
    chain,
    extentM,
    label: encodeLabel(label, number),
    extras,
  };
}
