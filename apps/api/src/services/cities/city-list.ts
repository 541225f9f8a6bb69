import { createRequire } from 'node:module';
import type { City } from '@pet-friends/contracts/cities';
import {
  metresBetween,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@pet-friends/core/distance';
import { foldedForms } from '@pet-friends/core/fold-text';
import Sqlite from 'better-sqlite3';

// The build writes this file. It is the same on every server, and no part of the operator's data.
const list = new Sqlite(createRequire(import.meta.url).resolve('#city-list'), { readonly: true });

const CITY = 'id, name, region, country, lat, lon, timeZone';
/** Sorts after every character of a name. */
const LAST_CHARACTER = '\u{10ffff}';
const NO_LIMIT = -1;
/** A map may put a city's centre elsewhere than the list does. */
const SAME_CITY_M = 6000;

export interface NamedCity extends City {
  /** Such as `US.IL`. */
  regionCode: string;
  /** By population, the largest first. */
  rank: number;
}

export type Town = Pick<NamedCity, 'lat' | 'lon' | 'timeZone' | 'country' | 'regionCode'>;

const inBox = list.prepare<[number, number, number, number], Town>(
  `select lat, lon, timeZone, country, regionCode from cities
   where lat between ? and ? and lon between ? and ?`,
);
const byId = list.prepare<[number], City>(`select ${CITY} from cities where id = ?`);
// The second test on longitude is for neighbours on either side of 180°.
const nearby = list.prepare<[LatLon & { up: number; across: number }], LatLon & { rank: number }>(
  `select rank, lat, lon from cities where lat between :lat - :up and :lat + :up
   and min(abs(lon - :lon), 360 - abs(lon - :lon)) <= :across order by rank`,
);
const byRank = list.prepare<[number], NamedCity>(
  `select ${CITY}, regionCode, rank from cities where rank = ?`,
);
const ranksByName = list
  .prepare<[number, string, string, number], number>(
    `select distinct rank from names where isAlternate = ? and name between ? and ?
     order by rank limit ?`,
  )
  .pluck();

function cityAt(rank: number): NamedCity {
  return byRank.get(rank) as NamedCity;
}

export function findCity(id: number): City | undefined {
  return byId.get(id);
}

/** The largest first. */
export function citiesAround(centre: LatLon, metres: number): City[] {
  const { lat, lon } = centre;
  const up = metres / METRES_PER_DEGREE;
  const across = up / Math.cos(Math.min(90, Math.abs(lat) + up) * RADIANS_PER_DEGREE);
  return nearby
    .all({ lat, lon, up, across })
    .filter((city) => metresBetween(centre, city) <= metres)
    .map(({ rank }) => cityAt(rank));
}

/** The towns up to some degrees of latitude away, and as far to the east and west. */
export function townsWithin({ lat, lon }: LatLon, degrees: number): Town[] {
  const width = degrees / Math.cos(lat * RADIANS_PER_DEGREE);
  return inBox.all(lat - degrees, lat + degrees, lon - width, lon + width);
}

/** A whole name beats a beginning, then a main name an alternate, and then population decides. */
export function citiesNamed(foldedText: string, limit: number): NamedCity[] {
  const ranks = new Set<number>();
  for (const last of [foldedText, foldedText + LAST_CHARACTER]) {
    for (const isAlternate of [0, 1]) {
      if (ranks.size >= limit) break;
      for (const rank of ranksByName.all(isAlternate, foldedText, last, limit)) ranks.add(rank);
    }
  }
  return [...ranks].slice(0, limit).map(cityAt);
}

/** Whether the city at a position has this whole name, in any language. */
export function isCityCalled(position: LatLon, name: string): boolean {
  const [folded = ''] = foldedForms(name);
  return [0, 1]
    .flatMap((isAlternate) => ranksByName.all(isAlternate, folded, folded, NO_LIMIT))
    .map(cityAt)
    .some((city) => metresBetween(city, position) <= SAME_CITY_M);
}
