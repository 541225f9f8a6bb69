import type { LatLon } from '@pet-friends/core/distance';
import { readTypedHours } from '@pet-friends/core/typed-hours';
import { CATEGORY_OF_KIND, type VenueKind } from '@pet-friends/core/venue-kinds';
import { localeAt } from '@/services/venues/locale';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { isMeantForDogs, readFacts, saysYes } from './facts';
import { readSeasons } from './seasons';
import { statedAreaOf } from './stated-area';
import { digitsOf, numberOf, textOf, type Tags } from './tags';

const OTHER_NAME_KEY =
  /^(name:[a-z]{2,3}([-_][A-Za-z]+)*|(alt|short|old|official|int|loc)_name(:[a-z]{2,3})?)$/;
const MAX_OTHER_NAMES = 30;

export const PHONE_KEYS = ['phone', 'contact:phone', 'mobile', 'phone:mobile', 'contact:mobile'];
export const EMERGENCY_PHONE_KEYS = ['emergency:phone', 'phone:emergency', 'emergency_phone'];
export const WEBSITE_KEYS = ['website', 'contact:website', 'url'];
const EMERGENCY_KEYS = ['emergency', 'veterinary:emergency'];
/** A spreadsheet turns a long number into 4.93056E+11, and its last digits are lost. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;

const DAY_NAME_OR_BARE_HOUR =
  /\b(mon|tue|wed|thu|fri|sat|sun(day)?\b)|(?<![\d:.])\d\d? ?([-–]|to) ?\d/i;

/** Countries that write the house number before the street. */
const NUMBER_FIRST = new Set('US CA GB IE FR LU AU NZ ZA IN SG MY PH TH VN IL'.split(' '));

function otherNamesOf(tags: Tags, name: string): string[] {
  const keys = Object.keys(tags).filter((key) => OTHER_NAME_KEY.test(key));
  // Sorted, so that the order of a file's tags makes no difference.
  const others = keys.sort().flatMap((key) => textOf(tags, key)?.split(/ ?; ?/) ?? []);
  return [...new Set(others)].filter((other) => other && other !== name).slice(0, MAX_OTHER_NAMES);
}

function nameOf(tags: Tags, kind: VenueKind): string | undefined {
  const name = textOf(tags, 'name', 'brand');
  if (name) return name;
  if (kind === 'dog_park') return 'Dog park';
  if (kind === 'vet') return 'Vet';
  return kind === 'beach' && isMeantForDogs(tags) ? 'Dog beach' : undefined;
}

function addressOf(tags: Tags, position: LatLon): string {
  const whole = textOf(tags, 'address', 'addr:full');
  // Exports that join empty parts leave "Main Street , 10623 Town", or commas alone.
  if (whole) return whole.replace(/ ?,[ ,]*(?= |$)/g, ',').replace(/^[, ]+|,$/g, '');
  const street = textOf(tags, 'addr:street', 'addr:place');
  const number = street && textOf(tags, 'addr:housenumber');
  const line = [street, number];
  const town = [textOf(tags, 'addr:postcode'), textOf(tags, 'addr:city')];
  if (number && NUMBER_FIRST.has(localeAt(position).country ?? '')) line.reverse();
  return [line, town]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** Once optimised, Node 20's `URL.canParse` turns down hosts with letters such as ü. */
function isUrl(address: string): boolean {
  try {
    return Boolean(new URL(address));
  } catch {
    return false;
  }
}

function websiteOf(tags: Tags): string | null {
  const given = textOf(tags, ...WEBSITE_KEYS)?.split(/; ?(?=http|www)/)[0];
  if (!given) return null;
  const address = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]|$)/u.test(given) ? `https://${given}` : given;
  return /^https?:\/\/\S+$/i.test(address) && isUrl(address) ? address : null;
}

function phoneOf(tags: Tags, keys: string[]): string | null {
  for (const key of keys) {
    const given = digitsOf(tags, key);
    if (!given || ROUNDED_NUMBER.test(given)) continue;
    const [first = ''] = given.split(/[;,]/);
    if (/(\d\D*){3}/.test(first)) return first.trim();
  }
  return null;
}

/** Taken as OpenStreetMap's notation, "Mon-Fri 9-5" would be open until five in the morning. */
function hoursOf(tags: Tags): string | null {
  const given = textOf(tags, 'opening_hours');
  if (!given) return null;
  return (DAY_NAME_OR_BARE_HOUR.test(given) ? readTypedHours(given) : undefined) ?? given;
}

function ratingOf(tags: Tags): number | null {
  const rating = numberOf(tags, 'rating');
  return rating !== undefined && rating >= 1 && rating <= 5 ? rating : null;
}

/** Undefined for a venue that needs a name and has none. */
export function readDetails(
  tags: Tags,
  kind: VenueKind,
  { lat, lon }: LatLon,
  shape?: Pick<VenueDetails, 'outline' | 'areaM2'>,
): VenueDetails | undefined {
  const name = nameOf(tags, kind);
  if (!name) return undefined;
  const category = CATEGORY_OF_KIND[kind];
  const isPark = category === 'park';
  const emergencyPhone = phoneOf(tags, EMERGENCY_PHONE_KEYS);
  return {
    name,
    otherNames: otherNamesOf(tags, name),
    category,
    kind,
    lat,
    lon,
    outline: isPark ? (shape?.outline ?? null) : null,
    areaM2: isPark ? (statedAreaOf(tags) ?? shape?.areaM2 ?? null) : null,
    address: addressOf(tags, { lat, lon }),
    brand: textOf(tags, 'brand') ?? null,
    operator: textOf(tags, 'operator') ?? null,
    phone: phoneOf(tags, PHONE_KEYS) ?? emergencyPhone,
    emergencyPhone,
    website: websiteOf(tags),
    cuisine: textOf(tags, 'cuisine') ?? null,
    openingHours: hoursOf(tags),
    ...readFacts(tags, kind),
    dogSeasons: readSeasons(tags),
    rating: ratingOf(tags),
    emergency: kind === 'vet' && EMERGENCY_KEYS.some((key) => saysYes(tags, key)),
  };
}
