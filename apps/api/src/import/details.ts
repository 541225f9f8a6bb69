import type { LatLon } from '@pet-friends/core/distance';
import { localeAt } from '@/services/venues/locale';
import type { PlaceDetails } from '@/services/venues/stored-venue';
import { readFacts } from './facts';
import type { Kind } from './kinds';
import { numberOf, textOf, wordOf, type Tags } from './tags';

const OTHER_NAME_KEY =
  /^(name:[a-z]{2,3}([-_][A-Za-z]+)*|(alt|short|old|official|int|loc)_name(:[a-z]{2,3})?)$/;
const MAX_OTHER_NAMES = 30;

/** Countries that write the house number before the street. */
const NUMBER_FIRST = new Set('US CA GB IE FR LU AU NZ ZA IN SG MY PH TH VN IL'.split(' '));

function otherNamesOf(tags: Tags, name: string): string[] {
  const keys = Object.keys(tags).filter((key) => OTHER_NAME_KEY.test(key));
  // Sorted, so that the order of a file's tags makes no difference.
  const others = keys.sort().flatMap((key) => textOf(tags, key)?.split(/ ?; ?/) ?? []);
  return [...new Set(others)].filter((other) => other && other !== name).slice(0, MAX_OTHER_NAMES);
}

function nameOfKind({ category, isDogPark }: Kind): string | undefined {
  if (isDogPark) return 'Dog park';
  return category === 'vet' ? 'Vet' : undefined;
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
  const given = textOf(tags, 'website', 'contact:website', 'url')?.split(/; ?(?=http|www)/)[0];
  if (!given) return null;
  const address = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]|$)/u.test(given) ? `https://${given}` : given;
  return /^https?:\/\/\S+$/i.test(address) && isUrl(address) ? address : null;
}

function phoneOf(tags: Tags): string | null {
  const first = textOf(tags, 'phone', 'contact:phone', 'contact:mobile')?.split(/[;,]/)[0];
  return first && /(\d\D*){3}/.test(first) ? first.trim() : null;
}

function ratingOf(tags: Tags): number | null {
  const rating = numberOf(tags, 'rating');
  return rating !== undefined && rating >= 1 && rating <= 5 ? rating : null;
}

/** Undefined for a place that needs a name and has none. */
export function readDetails(
  tags: Tags,
  kind: Kind,
  { lat, lon }: LatLon,
): PlaceDetails | undefined {
  const name = textOf(tags, 'name') ?? nameOfKind(kind);
  if (!name) return undefined;
  const takesEmergencies = [wordOf(tags, 'emergency'), wordOf(tags, 'veterinary:emergency')];
  return {
    name,
    otherNames: otherNamesOf(tags, name),
    category: kind.category,
    isDogPark: kind.isDogPark,
    lat,
    lon,
    address: addressOf(tags, { lat, lon }),
    phone: phoneOf(tags),
    website: websiteOf(tags),
    cuisine: textOf(tags, 'cuisine') ?? null,
    openingHours: textOf(tags, 'opening_hours') ?? null,
    ...readFacts(tags, kind.isDogPark),
    rating: ratingOf(tags),
    emergency: kind.category === 'vet' && takesEmergencies.includes('yes'),
  };
}
