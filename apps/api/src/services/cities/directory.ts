import type { City } from '@pet-friends/contracts/cities';
import { readCityLines, scanCities, type CityLine } from './city-file';
import { createRegionNamer, type RegionNamer } from './regions';

/** All that stays in memory: a city's other columns are read from the file, by its row. */
interface Directory {
  ids: Uint32Array;
  /** Where each row starts in the file, and where the last one ends. */
  offsets: Uint32Array;
  regions: RegionNamer;
}

async function loadDirectory(): Promise<Directory> {
  const ids: number[] = [];
  const offsets = [0];
  const regions = await createRegionNamer();
  await scanCities((city, bytes) => {
    ids.push(city.id);
    offsets.push((offsets.at(-1) ?? 0) + bytes);
    regions.notice(city);
  });
  return { ids: Uint32Array.from(ids), offsets: Uint32Array.from(offsets), regions };
}

let directory: Promise<Directory> | undefined;

/** The cities on these rows of the list, less those that `keep` turns down. */
export async function readCities(
  rows: number[],
  keep: (line: CityLine, region: string) => boolean = () => true,
): Promise<City[]> {
  const { offsets, regions } = await (directory ??= loadDirectory());
  const lines = await readCityLines(rows.map((row) => [offsets[row] ?? 0, offsets[row + 1] ?? 0]));
  return lines.flatMap((line) => {
    const { id, name, country, lat, lon, timeZone } = line;
    const region = regions.nameOf(line);
    return keep(line, region) ? { id, name, region, country, lat, lon, timeZone } : [];
  });
}

export async function findCity(id: number): Promise<City | undefined> {
  const row = (await (directory ??= loadDirectory())).ids.indexOf(id);
  return row < 0 ? undefined : (await readCities([row]))[0];
}
