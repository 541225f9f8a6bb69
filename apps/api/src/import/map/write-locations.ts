import { setImmediate } from 'node:timers/promises';
import type { LocationKind } from '@pet-friends/contracts/city-map';
import { foldedForms } from '@pet-friends/core/fold-text';
import { findableWords } from '@pet-friends/core/search-words';
import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { boundsOf, firstOf, middleOf, toLatLon, type Point } from '@/city-map/geometry';
import { CONTEXT_MARK, WHOLE_NAME_MARK, writeLocationIndex } from '@/city-map/location-index';
import type { MapFile } from '@/city-map/map-file';
import { readRegions } from '@/city-map/regions';
import { citiesAround } from '@/services/cities/city-list';
import { gapBetween } from '../readers/osm-rings';
import { createLocationIndexer } from './location-indexer';
import { readNamedThings, type Mention } from './mentions';

/** "Alexanderplatz station" finds the station, and not the square. */
const KIND_WORDS: Partial<Record<LocationKind, string>> = {
  station: 'station',
  square: 'square',
  park: 'park',
};
/** Most abbreviations, such as "Str." and "Ave", need no entry, since their word starts with them. */
const ABBREVIATIONS = new Map(
  Object.entries({
    avenida: ['avda'],
    boulevard: ['bd', 'blvd'],
    court: ['ct'],
    highway: ['hwy'],
    lane: ['ln'],
    mount: ['mt'],
    parkway: ['pkwy'],
    road: ['rd'],
    saint: ['st'],
    sainte: ['ste'],
    sankt: ['st'],
  }),
);
const LISTED_TOWN_WITHIN_M = 6000;
const TOWN_SQUARES_PER_DEGREE = 25;
const ROWS_PER_COMMIT = 10_000;

function remembered<Value extends object | string>(
  workOut: (key: string) => Value,
): (key: string) => Value {
  const cache = new LRUCache<string, Value>({ max: 20_000, memoMethod: (key) => workOut(key) });
  return (key) => cache.get(key) ?? cache.memo(key);
}

/** In English and in its own language, since a pasted address often ends with one of them. */
function namesOfCountry(region: string): string[] {
  const { language } = new Intl.Locale('und', { region }).maximize();
  return ['en', language].flatMap(
    (one) => new Intl.DisplayNames(one, { type: 'region' }).of(region) ?? [],
  );
}

/** A point on the thing itself: the middle of a bent street's bounds may be far from it. */
function positionOf(leading: Mention[], middle: Point): Point {
  return leading
    .map(({ points }) => firstOf(points))
    .reduce((best, point) => (gapBetween(point, middle) < gapBetween(best, middle) ? point : best));
}

/** Makes one location of each named thing, and the index that finds them. */
export async function writeLocations(file: MapFile, names: Sqlite.Database): Promise<void> {
  const insert = file.prepare('insert into locations values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const regionsAt = readRegions(file);
  const nameWordsOf = remembered((name) => [
    ...findableWords(name).flatMap((word) => [word, ...(ABBREVIATIONS.get(word) ?? [])]),
    ...name.split(';').flatMap((one) => foldedForms(one).map((form) => WHOLE_NAME_MARK + form)),
  ]);
  const contextWordsOf = remembered((text) =>
    findableWords(text).map((word) => CONTEXT_MARK + word),
  );
  const countryNamesOf = remembered(namesOfCountry);
  // A small extract may not reach its town's centre.
  const listedTownIn = remembered((square) => {
    const point = square.split(',').map((step) => Number(step) / TOWN_SQUARES_PER_DEGREE) as Point;
    const [town] = citiesAround(toLatLon(point), LISTED_TOWN_WITHIN_M);
    return { name: town?.name, countryNames: town ? countryNamesOf(town.country) : [] };
  });

  function contextOf({ name, kind }: Mention, at: Point, listedTown: string | undefined): string {
    const { district, town } = regionsAt(at);
    const parts = new Set([
      kind === 'city' || kind === 'district' ? '' : district,
      town ?? listedTown,
    ]);
    return [...parts].filter((part) => part && part !== name).join(', ');
  }

  const indexer = createLocationIndexer();
  file.exec('begin');
  for (const mentions of readNamedThings(names)) {
    const main = mentions.reduce((best, one) => (one.weight > best.weight ? one : best));
    const bounds = boundsOf(mentions.map(({ points }) => points));
    const leading = mentions.filter(({ weight }) => weight > main.weight - 0.5);
    const at = positionOf(leading, middleOf(bounds));
    const square = at.map((degrees) => Math.round(degrees * TOWN_SQUARES_PER_DEGREE));
    const { name: listedTown, countryNames } = listedTownIn(square.join());
    const context = contextOf(main, at, listedTown) || (countryNames[0] ?? '');
    const spellings = new Set([main.name]);
    const surroundings = new Set([context, KIND_WORDS[main.kind] ?? '', ...countryNames]);
    for (const { otherNames = [], postcode = '' } of mentions) {
      for (const name of otherNames) spellings.add(name);
      surroundings.add(postcode);
    }
    const words = [...spellings].map(nameWordsOf).concat([...surroundings].map(contextWordsOf));
    const number = indexer.add(at, main.weight, words);
    insert.run(number, main.name, main.kind, context, ...at, ...bounds);
    if ((number + 1) % ROWS_PER_COMMIT > 0) continue;
    // Rows that overflowed the cache would lock the draft's readers out until their commit.
    file.exec('commit; begin');
    // The lease's heartbeat needs the event loop.
    await setImmediate();
  }
  writeLocationIndex(file, indexer.finish());
  file.exec('commit');
}
