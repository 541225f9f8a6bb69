import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { POLICY_MARK } from '@pet-friends/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../import/support';
import { serveFolder } from './support';

test("the service worker is served with the page's security policy in its revision", async () => {
  const dataDir = await temporaryFolder();
  await mkdir(join(dataDir, 'web'));
  await writeFile(join(dataDir, 'web', 'service-worker.js'), `keep('1-${POLICY_MARK}')`);
  const { app, close } = await serveFolder(dataDir);
  onTestFinished(close);
  const { body, headers } = await app.inject('/service-worker.js');
  expect(body).toMatch(/^keep\('1-[\da-f]{64}'\)$/);
  expect(headers['cache-control']).toBe('no-cache');
});
