import type { Db, Trx } from '@/db/database';
import { localeAt } from './locale';
import { VENUE_PAGE_SIZE } from './read-venues';
import { editVenue, readEdits } from './write-venues';

async function refreshPage(trx: Trx, first: number): Promise<void> {
  const rows = await trx
    .selectFrom('venueVersions')
    .select(['number', 'addedBy', 'lat', 'lon'])
    .where((eb) => eb.between('number', first, first + VENUE_PAGE_SIZE - 1))
    .execute();
  const groups = new Map<string, [typeof rows, ReturnType<typeof localeAt>]>();
  for (const row of rows) {
    const locale = localeAt(row);
    const key = `${row.addedBy} ${locale.timeZone} ${locale.region}`;
    const group = groups.get(key) ?? [[], locale];
    group[0].push(row);
    groups.set(key, group);
  }
  for (const [group, locale] of groups.values()) {
    const numbers = group.map(({ number }) => number);
    await trx
      .updateTable('venueVersions')
      .set(locale)
      .where('number', 'in', numbers)
      .where('addedBy', '=', group[0]?.addedBy ?? 0)
      .execute();
  }
}

async function refreshMovedVenues(trx: Trx): Promise<void> {
  for (const [id, { corrections: { lat, lon } = {} }] of await readEdits(trx, 'lat')) {
    if (lat === undefined || lon === undefined) continue;
    await editVenue(trx, id, ({ corrections }) => ({
      corrections: { ...corrections, ...localeAt({ lat, lon }) },
    }));
  }
}

/**
 * Works out the zone, country and region of stored venues again, if a migration has asked for it.
 * Run it before search loads them. It goes on from where it was stopped.
 */
export async function refreshLocales(
  db: Db,
  progress?: (step: string, left: string) => void,
): Promise<void> {
  for (;;) {
    const { staleLocales } = await db
      .selectFrom('venueState')
      .select('staleLocales')
      .executeTakeFirstOrThrow();
    if (staleLocales === 0) return;
    progress?.('Upgrading the stored places', `${staleLocales.toLocaleString('en')} to go`);
    const left = Math.max(0, staleLocales - VENUE_PAGE_SIZE);
    await db.transaction().execute(async (trx) => {
      await trx.updateTable('venueState').set({ staleLocales: left }).execute();
      await refreshPage(trx, left + 1);
      if (left === 0) await refreshMovedVenues(trx);
    });
  }
}
