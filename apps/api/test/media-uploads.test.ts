import { createWriteStream } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { LIMITS } from '@pet-friends/core/limits';
import { DAY_MS } from '@pet-friends/core/time';
import { expect, test, vi } from 'vitest';
import { tidyMedia } from '@/services/media/tidy';
import { download, filesOnDisk, sampleKey } from './support/media';
import { sampleDog, samplePhoto } from './support/samples';
import { startTestServer } from './support/test-server';

vi.mock('node:fs', async (original) => {
  const fs = await original<{ createWriteStream: typeof createWriteStream }>();
  return { ...fs, createWriteStream: vi.fn(fs.createWriteStream) };
});

const PART_START = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
const PART_END = '\r\n--edge--\r\n';

async function start() {
  const server = await startTestServer();
  const ada = await server.member('ada');

  /** An upload whose body the test writes by hand. */
  function openUpload(headers: Record<string, string | number> = {}) {
    const call = request(`${server.url}/media`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${ada.token}`,
        connection: 'keep-alive',
        'content-type': 'multipart/form-data; boundary=edge',
        ...headers,
      },
    });
    const status = new Promise<number | undefined>((resolve) => {
      call.on('response', (response) => resolve(response.statusCode));
      call.on('error', () => resolve(undefined));
    }).finally(() => call.destroy());
    return { call, status };
  }
  return { server, ada, openUpload };
}

test('a file announced as over 100 MB is refused before it is sent', async () => {
  const { call, status } = (await start()).openUpload({ 'content-length': 2 * LIMITS.videoBytes });
  call.write(PART_START);
  expect(await status).toBe(413);
});

test('a file that grows past 100 MB is refused, and leaves nothing', async () => {
  const { server, openUpload } = await start();
  const { call, status } = openUpload();
  call.write(PART_START);
  call.write(Buffer.alloc(LIMITS.videoBytes + 1));
  call.end(PART_END);
  expect(await status).toBe(413);
  expect(await filesOnDisk(server)).toEqual([]);
});

test('an upload that breaks off leaves nothing', async () => {
  const { server, openUpload } = await start();
  const { call } = openUpload();
  call.write(PART_START + 'x'.repeat(100_000));
  await expect.poll(() => filesOnDisk(server), { timeout: 10_000 }).not.toEqual([]);
  call.destroy();
  await expect.poll(() => filesOnDisk(server), { timeout: 10_000 }).toEqual([]);
  expect(server.logLines).toEqual([]);
});

test.each([
  ['no closing boundary', {}, PART_START + 'x'.repeat(500_000), 400],
  ['no part', {}, '--edge--\r\n', 400],
  ['a part of another name', {}, PART_START.replace('"file"', '"dog"') + 'x' + PART_END, 400],
  ['no boundary', { 'content-type': 'multipart/form-data' }, 'x', 400],
  ['JSON', { 'content-type': 'application/json' }, '{}', 415],
])('a body with %s is refused', async (_name, headers, body, refusal) => {
  const { server, openUpload } = await start();
  const { call, status } = openUpload(headers);
  call.end(body);
  expect([await status, await filesOnDisk(server)]).toEqual([refusal, []]);
});

test('a full disk is named as the cause, leaves nothing, and spoils no later upload', async () => {
  const { server, ada } = await start();
  const noSpace = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' });
  const fullDisk = new Writable({ write: (_chunk, _encoding, done) => done(noSpace) });
  vi.mocked(createWriteStream).mockReturnValueOnce(fullDisk as never);

  const { status, text } = await ada.upload(Buffer.concat([await samplePhoto()], 20 * 2 ** 20));
  expect([status, text]).toEqual([507, expect.stringContaining('no room')]);
  expect(await filesOnDisk(server)).toEqual([]);
  expect((await ada.upload(await samplePhoto())).status).toBe(200);
});

test('an upload that outlives its account is not kept', async () => {
  const { server, ada, openUpload } = await start();
  const { call, status } = openUpload();
  call.write(PART_START);
  call.write(await samplePhoto());
  await expect.poll(() => filesOnDisk(server), { timeout: 10_000 }).not.toEqual([]);
  await server.db
    .updateTable('users')
    .set({ status: 'deleted' })
    .where('id', '=', ada.id)
    .execute();
  call.end(PART_END);
  expect([await status, await filesOnDisk(server)]).toEqual([404, []]);
});

test('a file that nothing has used for a week is swept', async () => {
  const { server, ada } = await start();
  const [used, unused] = [await sampleKey(ada), await sampleKey(ada)];
  await ada.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [used] }) });
  const statusesAfter = async (ms: number) => {
    server.clock.now += ms;
    await tidyMedia(server.context);
    return [(await download(server, used)).status, (await download(server, unused)).status];
  };

  expect(await statusesAfter(7 * DAY_MS)).toEqual([200, 200]);
  expect(await statusesAfter(1)).toEqual([200, 404]);
  expect((await filesOnDisk(server)).filter((name) => name.includes(unused))).toEqual([]);
});

test('what a crash left of an upload is swept, and a running upload is not', async () => {
  const { server } = await start();
  for (const name of ['crashed', 'running']) {
    await mkdir(join(server.dataDir, 'incoming', name), { recursive: true });
  }
  await writeFile(join(server.dataDir, 'incoming/crashed/file'), 'x');
  await utimes(join(server.dataDir, 'incoming/crashed'), 0, 0);
  await tidyMedia(server.context);
  expect(await filesOnDisk(server)).toEqual([join('incoming', 'running')]);
});
