import { randomBytes } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { mapFilesIn, mapFolder } from '@/city-map/map-file';
import { WORTH_A_THREAD_BYTES } from '@/import/map/map-import';
import { openSource } from '@/import/readers/open-source';
import { describeReport } from '@/import/report';
import { runImport } from '@/import/run-import';
import { at, extract, node, startCity, street } from './support';

const townOf = (name: string, east = 0) => extract([street(name, `${east} 0, ${east + 400} 300`)]);
const HERE = at(100, 75);
const THERE = at(50_100, 75);

test('extracts live side by side, and an update replaces only its own', async () => {
  const { server, importFiles, streetsAt, find, coverage } = await startCity();
  await importFiles({ here: townOf('Old Vennel'), there: townOf('Far Vennel', 50_000) });
  expect(await streetsAt(HERE)).toEqual(['Old Vennel']);
  expect(await find('Old Vennel')).toHaveLength(1);
  const before = await coverage();

  const report = await importFiles({ here: townOf('New Vennel') });
  expect(describeReport(report)).toContain('On the map from here: streets, locations (1)');
  expect([await streetsAt(HERE), await streetsAt(THERE)]).toEqual([['New Vennel'], ['Far Vennel']]);
  expect(await find('Old Vennel')).toEqual([]);
  const after = await coverage();
  expect(after.extracts).toEqual(before.extracts);
  expect(after.version).not.toBe(before.version);
  expect(await readdir(mapFolder(server.dataDir))).toHaveLength(2);
});

test('an extract of another area under the same name is no update', async () => {
  const { importFiles, streetsAt } = await startCity();
  await importFiles({ 'map.osm': townOf('Old Vennel') });
  await importFiles({ 'map.osm': townOf('Far Vennel', 50_000) });
  expect([await streetsAt(HERE), await streetsAt(THERE)]).toEqual([['Old Vennel'], ['Far Vennel']]);
});

test('a failed import, a full disk and a dry run leave the old map whole, and no draft', async () => {
  const { server, importFiles, streetsAt, coverage } = await startCity();
  const { db, dataDir } = server;
  await importFiles({ here: townOf('Old Vennel') });
  const state = async () => [await coverage(), await readdir(mapFolder(dataDir))];
  const before = await state();

  await expect(importFiles({ here: townOf('New Vennel').subarray(0, -9) })).rejects.toThrow(
    'cut off',
  );
  await expect(importFiles({ here: townOf('New Vennel'), bad: '<osm><way' })).rejects.toThrow(
    'bad',
  );
  const sources = [openSource(join(dataDir, 'here'))];
  const full = { dataDir, diskReserveBytes: Number.MAX_SAFE_INTEGER };
  await expect(runImport(db, sources, { now: 0, disk: full })).rejects.toThrow('disk is full');
  const foretold = await runImport(db, sources, { now: 0, disk: { dataDir }, dryRun: true });
  expect(foretold.maps).toMatchObject([{ source: 'here', counts: { locations: 1 } }]);

  expect(await state()).toEqual(before);
  expect(await streetsAt(HERE)).toEqual(['Old Vennel']);
});

test('a large PBF, which another thread reads, gives the same and fails as cleanly', async () => {
  const { server, importFiles, streetsAt, find, venues } = await startCity();
  const large = extract([
    node(0, 0, { note: randomBytes(WORTH_A_THREAD_BYTES).toString('base64') }),
    ...Array.from({ length: 450 }, (_, at) =>
      node(at / 2, 50, { amenity: 'cafe', name: `Café ${at}` }),
    ),
    street('Old Vennel', '0 0, 400 300'),
  ]);
  expect(await importFiles({ large })).toMatchObject({ added: 450, maps: [{ source: 'large' }] });
  await expect(importFiles({ large: large.subarray(0, -9) })).rejects.toThrow(
    /large: it is cut off/,
  );
  expect(await readdir(mapFolder(server.dataDir))).toHaveLength(1);
  expect(await streetsAt(HERE)).toEqual(['Old Vennel']);
  expect(await find('Old Vennel')).toHaveLength(1);
  expect((await venues()).at(-1)).toMatchObject({ name: 'Café 449', near: 'Old Vennel' });
});

test('a damaged map file is logged, and the others are still served', async () => {
  const { server, importFiles, streetsAt } = await startCity();
  await importFiles({ here: townOf('Old Vennel') });
  const [path] = mapFilesIn(mapFolder(server.dataDir));
  await importFiles({ there: townOf('Far Vennel', 50_000) });
  await writeFile(path!, 'not a map');
  expect([await streetsAt(HERE), await streetsAt(THERE)]).toEqual([[], ['Far Vennel']]);
  expect(server.logLines.join()).toContain('cannot be read');
});
