import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { csv, temporaryFolder } from './support';

function importVenues(folder: string, file: string) {
  const command = ['--import', 'tsx', 'src/cli/main.ts', 'import-venues', join(folder, file)];
  return promisify(execFile)(process.execPath, command, {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATA_DIR: folder, DATABASE_URL: '' },
  });
}

test('the command shows its progress, and ends with counts and reasons', async () => {
  const folder = await temporaryFolder();
  const content = csv('name,category,lat,lon', 'Amber,cafe,52.52,13.4', ',cafe,52.5,13.4');
  await writeFile(join(folder, 'a.csv'), content);
  const { stdout } = await importVenues(folder, 'a.csv');
  expect(stdout).toMatch(/Reading .*a\.csv/);
  expect(stdout.split('\n').slice(-4)).toEqual([
    '1 added, 0 updated, 0 unchanged, 1 skipped',
    '  1 × no name: row 3',
    expect.stringMatching(/^Sample places retired: \d{3}$/),
    '',
  ]);
});

test('a missing file fails with one line', async () => {
  await expect(importVenues(await temporaryFolder(), 'gone.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^pet-friends-map: .*gone\.osm\.pbf: there is no such file.*\n$/),
  });
});
