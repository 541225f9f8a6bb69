import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { makeBackup } from '@/backup/make-backup';
import { restoreBackup } from '@/backup/restore-backup';
import { mapFolder } from '@/city-map/map-file';
import { createImporter, temporaryFolder } from '../import/support';
import { startSite } from '../operations/site';
import { serveFolder, settingsFor } from '../operations/support';
import { startProgram } from '../support/programs';
import { HAS_POSTGRES } from '../support/test-database';
import { createVisitors } from '../support/visitors';
import { at, extract, node, street, viewMap } from './support';

const townOf = (name: string) =>
  extract([street(name, '0 0, 400 300'), node(9, 0, { amenity: 'drinking_water' })]);
const HERE = at(100, 75);

test('servers share the map, keep it through a killed import, and follow an update', async () => {
  const site = await startSite();
  const file = join(await temporaryFolder(), 'town.osm.pbf');
  // SQLite allows only one.
  const servers = [await site.serve(), ...(HAS_POSTGRES ? [await site.serve()] : [])] as const;
  async function expectStreets(...names: string[]) {
    for (const { nobody } of servers) expect(await viewMap(nobody).streetsAt(HERE)).toEqual(names);
  }
  await expectStreets();
  await writeFile(file, townOf('Old Vennel'));
  await site.command('import-venues', file);
  await expectStreets('Old Vennel');

  await writeFile(file, townOf('New Vennel'));
  const stalled = await startProgram(
    [process.execPath, '--import', 'tsx', 'test/city-map/stalled-import.ts', file],
    /stalled$/,
    { cwd: join(import.meta.dirname, '../..'), env: { ...process.env, ...site.environment } },
  );
  await stalled.stop('SIGKILL');
  expect(await readdir(mapFolder(site.dataDir))).toHaveLength(2);
  await expectStreets('Old Vennel');

  // Spares the wait for the killed import's lease to lapse.
  await servers[0].db.updateTable('venueState').set({ importSeenAt: 0 }).execute();
  await site.command('import-venues', file);
  await expectStreets('New Vennel');
  expect(await readdir(mapFolder(site.dataDir))).toHaveLength(1);
});

test('a backup carries the map, and a restore puts it in place of the present one', async () => {
  const [dataDir, backup] = [await temporaryFolder(), await temporaryFolder()];
  const first = await serveFolder(dataDir);
  const { importFiles } = createImporter(first.context.db, dataDir);
  await importFiles({ town: townOf('Old Vennel') });
  await makeBackup(settingsFor(dataDir), backup);
  await importFiles({ town: townOf('New Vennel'), other: townOf('Other Vennel') });
  await first.close();

  await restoreBackup(settingsFor(dataDir), backup, { force: true });
  const { url, context, close } = await serveFolder(dataDir);
  onTestFinished(close);
  const map = viewMap(await createVisitors(url, context.db, Date.now).member('ana'));
  expect(await map.streetsAt(HERE)).toEqual(['Old Vennel']);
  expect(await map.find('old vennel')).toMatchObject([{ name: 'Old Vennel' }]);
  expect(await map.amenities()).toMatchObject([{ kind: 'water' }]);
});
