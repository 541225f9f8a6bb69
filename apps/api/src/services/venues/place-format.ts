import type { Place, PlaceDetails, StoredVenue } from './stored-venue';
import { venueIdOf } from './stored-venue';

/** Details that say nothing, to spread under those that are known. */
export const BLANK_DETAILS = {
  otherNames: [],
  isDogPark: false,
  address: '',
  phone: null,
  website: null,
  cuisine: null,
  openingHours: null,
  facts: {},
  factsCheckedAt: {},
  rating: null,
  emergency: false,
} satisfies Partial<PlaceDetails>;

// A place is stored as a JSON list in this order, which halves its size and the time that a
// server takes to load a million. Changing the order needs a migration.
const FIELDS = [
  'name',
  'otherNames',
  'category',
  'isDogPark',
  'lat',
  'lon',
  'address',
  'phone',
  'website',
  'cuisine',
  'openingHours',
  'facts',
  'factsCheckedAt',
  'rating',
  'emergency',
  'timeZone',
  'country',
  'source',
  'status',
  'fetchedAt',
] as const satisfies (keyof Place)[];

type ValuesOf<Keys extends (keyof Place)[]> = { [At in keyof Keys]: Place[Keys[At]] };

const NO_ORIGINS = {};
const NO_CONTRIBUTIONS = { facts: {}, ratingSum: 0, ratingCount: 0, photoKeys: [] };

export function encodePlace(place: Place): string {
  return JSON.stringify(FIELDS.map((field) => place[field]));
}

/** The venue as imported, before anyone's edits. */
export function decodePlace(number: number, json: string): StoredVenue & Place {
  const values = JSON.parse(json) as ValuesOf<typeof FIELDS>;
  return {
    id: venueIdOf(number),
    number,
    name: values[0],
    otherNames: values[1],
    category: values[2],
    isDogPark: values[3],
    lat: values[4],
    lon: values[5],
    address: values[6],
    phone: values[7],
    website: values[8],
    cuisine: values[9],
    openingHours: values[10],
    facts: values[11],
    factsCheckedAt: values[12],
    rating: values[13],
    emergency: values[14],
    timeZone: values[15],
    country: values[16],
    source: values[17],
    status: values[18],
    fetchedAt: values[19],
    factOrigins: NO_ORIGINS,
    community: NO_CONTRIBUTIONS,
  };
}
