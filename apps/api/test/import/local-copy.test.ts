import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { makeLocalCopy } from '@/import/local-copy';
import { CAFE_TAGS, FORMATS } from './formats';
import { csv, temporaryFolder } from './support';

const LIST = csv('name,category,lat,lon', 'Amber,cafe,50,10');

async function serveList() {
  const server = createServer(({ url = '' }, reply) => {
    if (url.startsWith('/latest.csv')) reply.writeHead(302, { location: '/2027.csv' }).end();
    else if (url === '/2027.csv') reply.end(LIST);
    else if (url === '/packed') reply.setHeader('content-encoding', 'gzip').end(gzipSync(LIST));
    else if (url === '/gone') reply.writeHead(404).end('No such list');
    else {
      if (url === '/cut') reply.setHeader('content-length', 2 * LIST.length);
      // It ends with a whole row, so only the transport can tell.
      reply.write(LIST, () => reply.socket?.end());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test('an address is fetched through a redirect, with progress, under the name asked for', async () => {
  const address = `${await serveList()}/latest.csv`;
  const steps: string[] = [];
  const copy = await makeLocalCopy(`${address}?key=secret`, {
    folder: await temporaryFolder(),
    progress: (...told) => steps.push(told.join(': ')),
  });
  expect(copy).toMatchObject({ name: address, fileName: 'latest.csv' });
  expect(await readFile(copy.path, 'utf8')).toBe(LIST);
  expect(steps.at(-1)).toBe(`Downloading ${address}: 0.0 of 0.0 MB`);
});

test('a compressed answer is unpacked', async () => {
  const copy = await makeLocalCopy(`${await serveList()}/packed`, {
    folder: await temporaryFolder(),
  });
  expect(await readFile(copy.path, 'utf8')).toBe(LIST);
});

test.each([
  ['/gone', 'the server answered 404 Not Found'],
  ['/cut', 'the download broke off after 0.0 MB'],
  ['/cut-between-chunks', 'the download broke off after 0.0 MB'],
])('%s is refused', async (path, fault) => {
  const address = (await serveList()) + path;
  await expect(makeLocalCopy(address, { folder: await temporaryFolder() })).rejects.toThrow(
    `${address}: ${fault}. Nothing was imported.`,
  );
});

async function convert(bytes: Uint8Array, encoding: string) {
  const folder = await temporaryFolder();
  await writeFile(join(folder, 'file'), bytes);
  return readFile((await makeLocalCopy(join(folder, 'file'), { folder, encoding })).path);
}

test('text in a named encoding is converted, and a PBF is left alone', async () => {
  const windows = Buffer.from('M\xfcller\x92s Stra\xdfe \x80', 'latin1');
  expect(String(await convert(windows, 'windows-1252'))).toBe('Müller’s Straße €');
  expect(String(await convert(Buffer.from('\ufeff犬', 'utf16le'), 'utf-16le'))).toBe('犬');
  const pbf = Buffer.from(FORMATS.PBF(CAFE_TAGS));
  expect(await convert(pbf, 'windows-1252')).toEqual(pbf);
  await expect(convert(windows, 'dos')).rejects.toThrow('"dos" encoding is not supported');
});
