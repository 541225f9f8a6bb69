import { readDetails } from '@/import/details';
import { kindOfCategory, kindOfTags } from '@/import/kinds';
import { localeAt } from '@/services/venues/locale';
import { encodePlace } from '@/services/venues/place-format';
import { addVenue } from '@/services/venues/write-venues';
import type { TestServer } from './test-server';

export interface TestPlace {
  lat: number;
  lon: number;
  /** OpenStreetMap tags, or the CSV's columns, such as `rating`. */
  tags: Record<string, string>;
}

/** Imports OpenStreetMap places into a running server. Returns their ids, '' for a skipped one. */
export async function importPlaces(
  server: Pick<TestServer, 'db' | 'context' | 'clock'>,
  places: TestPlace[],
  source: 'osm' | 'sample' = 'osm',
): Promise<string[]> {
  const ids: string[] = [];
  await server.db.transaction().execute(async (trx) => {
    for (const { tags, ...at } of places) {
      const kind = kindOfTags(tags) ?? kindOfCategory(tags);
      const extra = { rating: Number(tags.rating) || null, countryOf: () => localeAt(at).country };
      const details = kind && tags.access !== 'private' && readDetails(tags, kind, at, extra);
      const id = details ? await addVenue(trx, details, server.clock.now) : '';
      ids.push(id);
      if (!details) continue;
      const state = { source, status: 'active', fetchedAt: server.clock.now } as const;
      await trx
        .updateTable('venueVersions')
        .set({ place: encodePlace({ ...details, ...localeAt(at), ...state }) })
        .where('number', '=', Number(id.slice(2)))
        .execute();
    }
  });
  await server.context.venueSearch.catchUp();
  return ids;
}

/** The same for places labelled as samples. */
export function importSamples(server: Parameters<typeof importPlaces>[0], places: TestPlace[]) {
  return importPlaces(server, places, 'sample');
}
