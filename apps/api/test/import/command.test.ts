import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { csv, temporaryFolder } from './support';

function importVenues(folder: string, file: string, ...options: string[]) {
  const command = ['--import', 'tsx', 'src/cli/main.ts', 'import-venues', join(folder, file)];
  return promisify(execFile)(process.execPath, [...command, ...options], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATA_DIR: join(folder, 'data'), DATABASE_URL: '' },
  });
}

test('the command takes its options, reports, and changes nothing in a dry run', async () => {
  const folder = await temporaryFolder();
  const rows = ['Mühle,52.52,13.4,1', 'Basil,52.51,13.4,1', ',52.5,13.4,1', 'Shut,52.4,13.4,0'];
  await writeFile(join(folder, 'a.csv'), csv('Title,Y,X,Open', ...rows), 'latin1');
  await writeFile(join(folder, 'b.csv'), csv('Title,Y,X,Open', rows[0]!), 'latin1');
  const options = [
    '--column name=Title --column lat=Y --column lon=X --set category=cafe --only Open=1',
    '--encoding windows-1252 --source cafes',
  ].flatMap((line) => line.split(' '));
  async function run(file: string, ...more: string[]) {
    const { stdout } = await importVenues(folder, file, ...options, ...more);
    expect(stdout).toMatch(/Reading .*\.csv/);
    return stdout.slice(stdout.search(/^\d+ added/m));
  }
  const DRY = 'This was a dry run: nothing has changed.\n';

  const foretold = await run('a.csv', '--dry-run');
  expect(existsSync(join(folder, 'data'))).toBe(false);
  const report = await run('a.csv');
  expect(report).toMatch(
    /^2 added, 0 updated, 0 unchanged, 1 skipped\n {2}1 × no name: row 4\nLeft out by --only:\n {2}1 × 0\nSample places retired: \d{3}\n$/,
  );
  expect(foretold).toBe(report + DRY);

  const update = await run('b.csv', '--dry-run');
  expect(update).toContain('Places retired as no longer listed: 1');
  expect((await run('b.csv')) + DRY).toBe(update);
}, 120_000);

test('a missing file fails with one line', async () => {
  await expect(importVenues(await temporaryFolder(), 'gone.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^pet-friends-map: .*gone\.osm\.pbf: there is no such file.*\n$/),
  });
});
