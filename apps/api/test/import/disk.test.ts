import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '@/db/database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { runImport, type ImportOptions } from '@/import/run-import';
import { activeVenues, startImporter, temporaryFolder } from './support';

const REFUSAL = /^The disk is full\. Nothing was imported\.$/;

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
    /^The disk is full: .* MB free, and .* in reserve\. Nothing was imported\.$/,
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
