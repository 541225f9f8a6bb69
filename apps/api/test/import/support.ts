import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Db } from '@/db/database';
import { Columns, type ColumnOptions } from '@/import/columns';
import { openSource } from '@/import/readers/open-source';
import { runImport } from '@/import/run-import';
import { readActiveVenues } from '@/services/venues/read-venues';
import { openTestDatabase } from '../support/test-database';
import { TEST_NOW } from '../support/test-server';

export async function activeVenues(db: Db) {
  const venues = [];
  for await (const page of readActiveVenues(db)) venues.push(...page);
  return venues.sort((a, b) => a.number - b.number);
}

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'pet-friends-import-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database, and a way to import files, given by name and content, into it. */
export async function startImporter() {
  const folder = await temporaryFolder();
  const { db, drop } = await openTestDatabase(folder);
  onTestFinished(() => db.destroy().then(drop));
  return createImporter(db, folder);
}

export function createImporter(db: Db, folder: string) {
  let now = TEST_NOW;

  async function importFiles(files: Record<string, string | Uint8Array>, options?: ColumnOptions) {
    const sources = [];
    for (const [name, content] of Object.entries(files)) {
      await writeFile(join(folder, name), content);
      sources.push(openSource(join(folder, name), new Columns(options)));
    }
    return runImport(db, sources, { now: now++, disk: { dataDir: folder } });
  }

  const venues = () => activeVenues(db);
  const names = async () => (await venues()).map(({ name }) => name);
  return { db, importFiles, venues, names };
}

export function csv(header: string, ...rows: string[]) {
  return [header, ...rows, ''].join('\n');
}

export function osmNodes(...nodes: [id: number, lat: number, lon: number, tags: object][]) {
  const elements = nodes.map(([id, lat, lon, tags]) => ({ type: 'node', id, lat, lon, tags }));
  return JSON.stringify({ elements });
}
