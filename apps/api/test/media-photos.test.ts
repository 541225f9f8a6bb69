import sharp from 'sharp';
import { expect, test } from 'vitest';
import { download, filesOnDisk, uploadedKey } from './support/media';
import { photoWithOddScanHeader, samplePhoto } from './support/samples';
import { startTestServer } from './support/test-server';

async function start() {
  const server = await startTestServer();
  return { server, ada: await server.member('ada') };
}

const CORNERS = [255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0];
/** For each EXIF orientation, which upright corner is stored top left, top right, and so on. */
const STORED_CORNERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

test.each(STORED_CORNERS.map((corners, index) => [index + 1, corners] as const))(
  'a 3000 × 4000 photo in EXIF orientation %i is served upright at 1536 × 2048',
  async (orientation, corners) => {
    const { server, ada } = await start();
    const pixels = [...corners].flatMap((corner) => CORNERS.slice(3 * +corner, 3 * +corner + 3));
    const [width, height] = orientation <= 4 ? [3000, 4000] : [4000, 3000];
    const photo = await sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
      .resize(width, height, { fit: 'fill', kernel: 'nearest' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const served = sharp((await download(server, await uploadedKey(ada, photo))).bytes);
    const facts = await served.metadata();
    expect([facts.width, facts.height, facts.orientation]).toEqual([1536, 2048, undefined]);
    const shrunk = await served.resize(2, 2, { fit: 'fill' }).raw().toBuffer();
    expect([...shrunk].map((value) => (value > 127 ? 255 : 0))).toEqual(CORNERS);
  },
);

test('no size of a photo holds its position or its author', async () => {
  const { server, ada } = await start();
  const photo = await sharp(await samplePhoto())
    .withExif({
      IFD0: { Artist: 'ada@example.org' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">ada@example.org</x:xmpmeta>')
    .toBuffer();
  expect(photo.includes('ada@example.org')).toBe(true);

  const key = await uploadedKey(ada, photo);
  for (const query of ['', '?size=card', '?size=thumb']) {
    const { bytes } = await download(server, key + query);
    const { exif, xmp } = await sharp(bytes).metadata();
    expect([exif, xmp, bytes.includes('example.org')]).toEqual([undefined, undefined, false]);
  }
});

test('lists can load smaller copies', async () => {
  const { server, ada } = await start();
  const key = await uploadedKey(ada, await samplePhoto(2400, 1200));
  const widthOf = async (query: string) =>
    (await sharp((await download(server, key + query)).bytes).metadata()).width;
  expect(await Promise.all(['', '?size=card', '?size=thumb'].map(widthOf))).toEqual([
    2048, 1080, 320,
  ]);
});

test('a photo is judged by its content, whatever it is called', async () => {
  const { server, ada } = await start();
  const png = await sharp(await samplePhoto())
    .png()
    .toBuffer();
  const { text } = await ada.upload(png, { name: '../clip.mp4', type: 'video/mp4' });
  const { headers } = await download(server, JSON.parse(text).key);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('a whole JPEG with an odd scan header is accepted, and one that is cut off is not', async () => {
  const { ada } = await start();
  const photo = await photoWithOddScanHeader();
  expect((await ada.upload(photo)).status).toBe(200);
  expect((await ada.upload(photo.subarray(0, photo.length * 0.9))).status).toBe(415);
});

test('a transparent PNG lands on white', async () => {
  const { server, ada } = await start();
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#00000000' } });
  const { bytes } = await download(server, await uploadedKey(ada, await clear.png().toBuffer()));
  expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
});

const heic = () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(200, '\0'), 'latin1');
const svg = () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const cutOff = async () => (await samplePhoto(2000, 2000)).subarray(0, 5000);
const oversized = async () => Buffer.concat([await samplePhoto()], 31 * 2 ** 20);
async function pixelBomb() {
  const photo = await samplePhoto();
  const frameHeader = photo.indexOf(Uint8Array.of(0xff, 0xc0));
  photo.writeUInt16BE(60_000, frameHeader + 5);
  photo.writeUInt16BE(60_000, frameHeader + 7);
  return photo;
}

test.each([
  ['HEIC sent as JPEG', heic, 415, 'HEIC'],
  ['SVG', svg, 415, 'Send a JPEG'],
  ['an empty file', () => Buffer.alloc(0), 415, 'Send a JPEG'],
  ['a photo that is cut off', cutOff, 415, 'damaged or incomplete'],
  ['a decompression bomb', pixelBomb, 413, 'megapixels'],
  ['a photo over 30 MB', oversized, 413, '30 MB'],
])('%s is refused with the cause, and leaves nothing', async (_name, make, status, cause) => {
  const { server, ada } = await start();
  const reply = await ada.upload(await make());
  expect([reply.status, reply.text]).toEqual([status, expect.stringContaining(cause)]);
  expect(await filesOnDisk(server)).toEqual([]);
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
});
