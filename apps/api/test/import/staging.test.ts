import { expect, test } from 'vitest';
import type { Db } from '@/db/database';
import { readAllVersions } from '@/import/staging/live-versions';
import { stageImport, type Stage } from '@/import/staging/stage';
import { SILENCE_MS } from '@/import/staging/lease';
import { readVenueRevision } from '@/services/venues/changes';
import { addVenue, closeVenue } from '@/services/venues/write-venues';
import { csv, startImporter } from './support';

const HEADER = 'name,category,lat,lon,rating';
const AMBER = { 'a.csv': csv(HEADER, 'Amber,cafe,50,10,') };

/** Stages a new name for the first venue, and a new venue. */
async function stageTwoChanges(db: Db, stage: Stage) {
  const [live] = (await readAllVersions(db).next()).value;
  const named = (name: string) => ({ ...live, venue: { ...live.venue, name } });
  const number = await stage.reserve(1);
  await stage.put([named('Renamed'), { ...named('New'), number, isNew: true }]);
}

async function countVersions(db: Db) {
  return (await db.selectFrom('venueVersions').select('number').execute()).length;
}

test('staged rows stay unseen, and others keep writing, until the import ends', async () => {
  const { db, importFiles, names } = await startImporter();
  await importFiles(AMBER);
  await stageImport(db, async (stage) => {
    await stageTwoChanges(db, stage);
    const added = { name: 'By hand', category: 'park', lat: 1, lon: 1 } as const;
    await db.transaction().execute((trx) => addVenue(trx, added, 0));
    expect(await names()).toEqual(['Amber', 'By hand']);
  });
  expect(await names()).toEqual(['Renamed', 'New', 'By hand']);
  expect(await countVersions(db)).toBe(3);
});

test('what a failed import staged never goes live, even with the next', async () => {
  const { db, importFiles, names } = await startImporter();
  await importFiles(AMBER);
  const failing = stageImport(db, async (stage) => {
    await stageTwoChanges(db, stage);
    throw new Error('disk full');
  });
  await expect(failing).rejects.toThrow('disk full');
  expect(await names()).toEqual(['Amber']);

  await importFiles({ 'b.csv': csv(HEADER, 'Basil,cafe,51,10,') });
  expect(await names()).toEqual(['Amber', 'Basil']);
});

test('an import that falls silent loses its lease, and cannot go live afterwards', async () => {
  const { db, importFiles, names } = await startImporter();
  await importFiles(AMBER);
  const stalled = stageImport(db, async (stage) => {
    await stageTwoChanges(db, stage);
    // Repeated, since this process is alive after all and its heartbeat may come in between.
    const fallSilent = () =>
      db
        .updateTable('venueState')
        .set({ importSeenAt: Date.now() - 2 * SILENCE_MS })
        .execute();
    await fallSilent();
    await stageImport(db, async () => undefined, { onWait: () => void fallSilent() });
  });
  await expect(stalled).rejects.toThrow('another took over');
  expect(await names()).toEqual(['Amber']);
  expect(await countVersions(db)).toBe(1);
});

test('imports started together run one after the other', async () => {
  const { importFiles, names } = await startImporter();
  await Promise.all([importFiles(AMBER), importFiles({ 'b.csv': AMBER['a.csv'] })]);
  expect(await names()).toEqual(['Amber']);
});

test('one bad file among several leaves the venues as they were', async () => {
  const { db, importFiles, names } = await startImporter();
  await expect(importFiles({ ...AMBER, 'b.osm': '<osm><node' })).rejects.toThrow(
    /b\.osm: .*line 1/,
  );
  expect(await names()).toEqual([]);
  expect(await readVenueRevision(db)).toBe(0);
});

test('files of many batches are added and updated in full', async () => {
  const { db, importFiles, venues } = await startImporter();
  const rated = (rating: number) => ({
    'a.csv': csv(
      HEADER,
      ...Array.from({ length: 2300 }, (_, at) => `Café ${at},cafe,50,10,${rating}`),
    ),
  });
  expect(await importFiles(rated(3))).toMatchObject({ added: 2300 });
  await db.transaction().execute((trx) => closeVenue(trx, 'v_2300'));
  expect(await importFiles(rated(4))).toMatchObject({ added: 0, updated: 2300 });
  expect((await venues()).filter(({ rating }) => rating === 4)).toHaveLength(2299);
  expect(await countVersions(db)).toBe(2300);
});
