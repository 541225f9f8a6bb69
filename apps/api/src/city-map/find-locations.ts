import type { LocationKind, NamedLocation } from '@pet-friends/contracts/city-map';
import { metresBetween } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { widened } from './geometry';
import { findListedCities, type Scored } from './listed-cities';
import { FAMILIES, readLocationIndex } from './location-index';
import { matchLocations, type Sought } from './match-locations';
import type { OpenExtract } from './open-extracts';

export interface LocationQuery {
  q: string;
  lat?: number;
  lon?: number;
  limit: number;
}

type Row = [string, LocationKind, string, number, number, ...Bounds];

const HOUSE_NUMBER = /(?<=^|[\s,])\d{1,5}(?: ?\p{L}|[-/]\d{1,5})?(?=$|[\s,])/gu;
const STREETS_TRIED = 12;
const HOUSES_PER_STREET = 5;
/** How far a house can be from the points by which its street is known. */
const HOUSE_REACH_M = 400;
/** Added to the street's score. */
const HOUSE_FIT = { whole: 2, begun: -0.5, missing: -3 };
const SAME_WITHIN_M = { anyContext: 300, oneContext: 3000, region: 6000 };

function findNamed(
  extract: OpenExtract,
  sought: Sought,
  limit: number,
): (Scored & { bounds: Bounds })[] {
  const select = extract.file.prepare<[number], Row>(
    'select name, kind, context, lon, lat, west, south, east, north from locations where id = ?',
  );
  const index = (extract.index ??= readLocationIndex(extract.file));
  return matchLocations(index, sought, limit).map(({ number, score }) => {
    const [name, kind, context, lon, lat, ...bounds] = select.raw().get(number) as Row;
    return { name, kind, context, lat, lon, sample: extract.isSample, score, bounds };
  });
}

const bareNumber = (number: string): string => number.replaceAll(' ', '').toLowerCase();

/** Where no house has the number, its street is the next best answer. */
function findHouses(extract: OpenExtract, sought: Sought, typed: RegExpExecArray): Scored[] {
  const wanted = bareNumber(typed[0]);
  const text = sought.text.slice(0, typed.index) + sought.text.slice(typed.index + typed[0].length);
  const select = extract.file.prepare<unknown[], { number: string; lon: number; lat: number }>(
    `select number, lon, lat from addresses where street = ? and number between ? and ? || '~'
     and lon >= ? and lat >= ? and lon <= ? and lat <= ? group by number order by length(number)`,
  );
  const digits = String(parseInt(wanted));
  return findNamed(extract, { ...sought, text }, STREETS_TRIED).flatMap((street) => {
    const houses = select
      .all(street.name, digits, digits, ...widened(street.bounds, HOUSE_REACH_M))
      .filter(({ number }) => bareNumber(number).startsWith(wanted))
      .slice(0, HOUSES_PER_STREET)
      .map(({ number, lon, lat }): Scored => ({
        ...street,
        name: typed.index === 0 ? `${number} ${street.name}` : `${street.name} ${number}`,
        kind: 'address',
        lat,
        lon,
        score: street.score + HOUSE_FIT[bareNumber(number) === wanted ? 'whole' : 'begun'],
      }));
    if (houses.length > 0 || street.kind !== 'street') return houses;
    return { ...street, score: street.score + HOUSE_FIT.missing };
  });
}

/** Extracts overlap, a town is also in the city list, and a long street may have a gap. */
function isSame(a: NamedLocation, b: NamedLocation): boolean {
  if (a.name !== b.name || FAMILIES[a.kind] !== FAMILIES[b.kind]) return false;
  const likeness = a.context === b.context ? 'oneContext' : 'anyContext';
  return metresBetween(a, b) <= SAME_WITHIN_M[FAMILIES[a.kind] === 'region' ? 'region' : likeness];
}

/** Best first. As with venues, a slip is forgiven only when nothing matches as it was typed. */
export function findLocations(extracts: OpenExtract[], query: LocationQuery): NamedLocation[] {
  const { q: text, lat, lon, limit } = query;
  const from = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const numbers = [...text.matchAll(HOUSE_NUMBER)].slice(0, 2);
  const search = (sought: Sought): Scored[] => [
    ...findListedCities(sought),
    ...extracts.flatMap((extract) => [
      // Twice as many, since some will turn out to be the same.
      ...findNamed(extract, sought, 2 * limit),
      ...numbers.flatMap((typed) => findHouses(extract, sought, typed)),
    ]),
  ];
  const exact = search({ text, from, isForgiving: false });
  const found = exact.length > 0 ? exact : search({ text, from, isForgiving: true });

  const locations: NamedLocation[] = [];
  for (const { name, kind, context, lat, lon, sample } of found.sort((a, b) => b.score - a.score)) {
    const location = { name, kind, context, lat, lon, sample };
    if (locations.some((other) => isSame(other, location))) continue;
    if (locations.push(location) === limit) break;
  }
  return locations;
}
