import { readEntry } from '@/import/read-entry';
import { runImport } from '@/import/run-import';
import { stageSamples } from '@/import/samples/load-samples';
import { readAllVersions } from '@/import/staging/live-versions';
import { stageImport } from '@/import/staging/stage';
import { venueIdOf } from '@/services/venues/stored-venue';
import type { TestServer } from './test-server';

type Server = Pick<TestServer, 'db' | 'context' | 'clock'>;

export interface TestVenue {
  lat: number;
  lon: number;
  /** OpenStreetMap tags, or the CSV's columns. Give an `id` such as `node/1` to update a venue. */
  tags: Record<string, string>;
}

let lastNodeId = 1_000_000;

async function allVersions({ db }: Server) {
  const versions = [];
  for await (const page of readAllVersions(db)) versions.push(...page);
  return versions;
}

/** Imports OpenStreetMap venues into a running server. Returns their ids, '' for a skipped one. */
export async function importVenues(server: Server, venues: TestVenue[]): Promise<string[]> {
  const entries = venues.map(({ tags, ...position }) => {
    const id = tags.id ?? `node/${++lastNodeId}`;
    return { where: id, position, tags: { ...tags, id } };
  });
  await runImport(server.db, [{ name: 'test.osm', read: () => entries }], {
    now: server.clock.now,
  });
  await server.context.venueSearch.catchUp();

  const ids = new Map<string, string>();
  for (const { number, venue, listings } of await allVersions(server)) {
    ids.set(`${venue.name}|${venue.lat}|${venue.lon}`, venueIdOf(number));
    for (const { origin } of listings) ids.set(origin, venueIdOf(number));
  }
  return entries.map((entry) => {
    const reading = readEntry(entry);
    if ('skipped' in reading) return '';
    const { name, lat, lon } = reading.details;
    return ids.get(entry.where) ?? ids.get(`${name}|${lat}|${lon}`) ?? '';
  });
}

/** Adds venues labelled as samples. A later import retires those within 50 km. */
export async function importSamples(server: Server, venues: TestVenue[]): Promise<string[]> {
  const samples = venues.map(({ tags, ...position }) => {
    const reading = readEntry({ where: 'sample', position, tags });
    if ('skipped' in reading) throw new Error(`Not a valid sample: ${reading.skipped.cause}`);
    return reading.details;
  });
  await stageImport(server.db, (stage) => stageSamples(stage, samples, server.clock.now));
  await server.context.venueSearch.catchUp();
  const numbers = (await allVersions(server)).map(({ number }) => number).sort((a, b) => a - b);
  return numbers.slice(-venues.length).map(venueIdOf);
}
