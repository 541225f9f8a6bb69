import { foldedForms } from '@pet-friends/core/fold-text';
import Sqlite from 'better-sqlite3';
import { readCityLines, type CityLine } from './geonames';
import { createRegionNamer } from './regions';

// A build step: turns GeoNames' list into the file that `city-list.ts` reads.

// A city's rank is its place by population, so that the best match has the lowest key.
const TABLES = `
  create table cities (
    rank integer primary key, id integer, name text, region text, regionCode text,
    country text, lat real, lon real, timeZone text
  );
  create table names (
    isAlternate integer, name text, rank integer, primary key (isAlternate, name, rank)
  ) without rowid;`;
const INDEXES = `
  create index cities_by_id on cities (id);
  create index cities_by_position on cities (lat, lon);`;

/** Each folded name, and whether it is only an alternate. */
function namesOf({ name, asciiName, alternateNames }: CityLine): Map<string, boolean> {
  const names = new Map([
    ...alternateNames.flatMap(foldedForms).map((form) => [form, true] as const),
    ...[asciiName, name].flatMap(foldedForms).map((form) => [form, false] as const),
  ]);
  names.delete('');
  return names;
}

function writeCityList(file: string): void {
  const cities = readCityLines().sort((a, b) => b.population - a.population);
  const regionOf = createRegionNamer(cities);
  const list = new Sqlite(':memory:').exec(TABLES);
  const addCity = list.prepare(
    'insert into cities values (:rank, :id, :name, :region, :regionCode, :country, :lat, :lon, :timeZone)',
  );
  const addName = list.prepare('insert into names values (?, ?, ?)');
  list.transaction(() => {
    cities.forEach((city, rank) => {
      addCity.run({ ...city, rank, region: regionOf(city) });
      for (const [name, isAlternate] of namesOf(city)) addName.run(Number(isAlternate), name, rank);
    });
  })();
  list.exec(INDEXES).prepare('vacuum into ?').run(file);
  list.close();
}

writeCityList(process.argv[2] as string);
