import { readdirSync, statfsSync, statSync, type StatsFs } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '@/db/database';
import { openServedDatabase } from '@/db/served-database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { runImport, type ImportOptions } from '@/import/run-import';
import { activeVenues, startImporter, temporaryFolder } from './support';

vi.mock('node:fs', async (original) => {
  const fs = await original<{ statfsSync: typeof statfsSync }>();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const MB = 2 ** 20;
const REFUSAL = /^The disk is full\. Nothing was imported\.$/;

function bytesIn(folder: string) {
  return readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
}

/** A data folder whose file, like those of release 0.2.0, cannot shrink in steps. */
async function earlierFolder(unusedBytes = 0) {
  const dataDir = await temporaryFolder();
  new Sqlite(join(dataDir, SQLITE_FILE_NAME))
    .exec(`create table gone as select zeroblob(${unusedBytes}); drop table gone`)
    .close();
  return dataDir;
}

function cafes(count: number) {
  const entries = Array.from({ length: count }, (_, at) => ({
    where: `row ${at}`,
    position: { lat: 50, lon: 10 },
    tags: { category: 'cafe', name: `Café ${at}`, address: 'Long Road '.repeat(50) },
  }));
  return [{ name: 'cafes.csv', read: () => entries }];
}

test('an import stops at the reserve, and takes back what it had stored', async () => {
  const { db } = await startImporter();
  const disk = { dataDir: await temporaryFolder(), diskReserveBytes: 0 };
  const progress: ImportOptions['progress'] = (step) => {
    if (step === 'Storing places') disk.diskReserveBytes = Infinity;
  };
  await expect(runImport(db, cafes(600), { now: 0, disk, progress })).rejects.toThrow(
    /^The disk is full: .* MB free, .* in reserve\. Nothing was imported\.$/,
  );
  expect(await db.selectFrom('venueVersions').select('number').execute()).toEqual([]);
});

test('an import that fills the disk says so, and the space comes back', async () => {
  const dataDir = await temporaryFolder();
  const { db } = await openDatabase({ dataDir, databaseUrl: undefined });
  onTestFinished(() => db.destroy());
  const size = (suffix: string) => statSync(join(dataDir, SQLITE_FILE_NAME + suffix)).size;
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  const before = size('');
  // SQLite then fails as it does on a full disk.
  await sql.raw(`pragma max_page_count = ${before / 4096 + 300}`).execute(db);

  await expect(runImport(db, cafes(3000), { now: 0 })).rejects.toThrow(REFUSAL);
  expect(size('') + size('-wal')).toBeLessThan(before + 50_000);
  await runImport(db, cafes(500), { now: 0 });
  expect(await activeVenues(db)).toHaveLength(500);
});

test.each([
  ['a new', temporaryFolder],
  ['an earlier', earlierFolder],
])('with no reserve, an import into %s file leaves itself room to undo', async (_, makeFolder) => {
  const dataDir = await makeFolder();
  const { db } = await openDatabase({ dataDir, databaseUrl: undefined });
  onTestFinished(() => db.destroy());
  const before = bytesIn(dataDir);
  let leastFree = Infinity;
  const measuring = vi.mocked(statfsSync).mockImplementation(() => {
    const bavail = 17 * MB + before - bytesIn(dataDir);
    leastFree = Math.min(leastFree, bavail);
    return { bavail, blocks: 0, bsize: 1 } as StatsFs;
  });
  onTestFinished(() => void measuring.mockReset());

  const disk = { dataDir, diskReserveBytes: 0 };
  await expect(runImport(db, cafes(10_000), { now: 0, disk })).rejects.toThrow('The disk is full');
  expect(leastFree).toBeGreaterThan(4 * MB);
  expect(leastFree).toBeLessThan(13 * MB);
  expect(bytesIn(dataDir)).toBeLessThanOrEqual(before);
});

test("a server's first start gives back the room that an upgrade left unused", async () => {
  const dataDir = await earlierFolder(5 * MB);
  await (await openServedDatabase({ dataDir, databaseUrl: undefined })).close();
  expect(bytesIn(dataDir)).toBeLessThan(2 * MB);
});
