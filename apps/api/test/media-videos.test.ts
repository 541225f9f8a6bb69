import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { expect, test } from 'vitest';
import { download, filesOnDisk, uploadedKey } from './support/media';
import { startTestServer } from './support/test-server';
import { sampleVideo } from './support/videos';

async function start() {
  const server = await startTestServer();
  return { server, ada: await server.member('ada') };
}

const read = (bytes: Buffer) =>
  new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
const POSITION = '+52.5200+013.4050/';

test.each(['mp4', 'mov', 'webm'] as const)(
  'a %s video is served as an MP4 with picture and sound, and without position or author',
  async (container) => {
    const { server, ada } = await start();
    const video = await sampleVideo({
      container,
      trackTitle: 'ada@example.org',
      tags: {
        artist: 'ada@example.org',
        raw: { [container === 'webm' ? 'LOCATION' : '©xyz']: POSITION },
      },
    });
    expect([video.includes('ada@example.org'), video.includes(POSITION)]).toEqual([true, true]);

    const { bytes, headers } = await download(server, await uploadedKey(ada, video));
    expect(headers.get('content-type')).toBe('video/mp4');
    expect([bytes.includes('example.org'), bytes.includes(POSITION)]).toEqual([false, false]);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    const served = read(bytes);
    expect((await served.getTracks()).map((track) => track.type)).toEqual(['video', 'audio']);
    expect(await served.computeDuration()).toBeCloseTo(2, 1);
  },
);

test('a video keeps its rotation', async () => {
  const { server, ada } = await start();
  const key = await uploadedKey(ada, await sampleVideo({ rotation: 90 }));
  const picture = await read((await download(server, key)).bytes).getPrimaryVideoTrack();
  expect(await picture!.getRotation()).toBe(90);
});

test('a video is served in ranges', async () => {
  const { server, ada } = await start();
  const key = await uploadedKey(ada, await sampleVideo());
  const { bytes } = await download(server, key);

  const part = await download(server, key, { range: 'bytes=10-109' });
  expect([part.status, part.headers.get('content-range'), part.bytes]).toEqual([
    206,
    `bytes 10-109/${bytes.length}`,
    bytes.subarray(10, 110),
  ]);
  expect((await download(server, key, { range: `bytes=${bytes.length}-` })).status).toBe(416);
});

test('a video of exactly 60 s is taken', async () => {
  const { ada } = await start();
  expect(await uploadedKey(ada, await sampleVideo({ seconds: 60 }))).toMatch(/\.mp4$/);
});

async function lyingAboutLength() {
  const video = await sampleVideo({ seconds: 90 });
  for (const header of ['mvhd', 'mdhd']) video.writeUInt32BE(1, video.indexOf(header) + 20);
  return video;
}
async function claimingBillionsOfFrames() {
  const video = await sampleVideo();
  video.writeUInt32BE(0xffffffff, video.indexOf('stts') + 12);
  video.writeUInt32BE(0xffffffff, video.indexOf('stsz') + 12);
  return video;
}
const cut = (container: 'mp4' | 'mov' | 'webm', bytes: number) => async () =>
  (await sampleVideo({ container, seconds: 10 })).subarray(0, -bytes);

test.each([
  ['a video of 61 s', () => sampleVideo({ seconds: 61 }), 413, '60 seconds'],
  ['a long video whose header says short', lyingAboutLength, 413, '60 seconds'],
  ['a video that claims billions of frames', claimingBillionsOfFrames, 415, 'damaged'],
  ['an MP4 without its last bytes', cut('mp4', 20), 415, 'incomplete'],
  ['a MOV that ends within its index', cut('mov', 200), 415, 'video'],
  ['half a WebM', cut('webm', 6000), 415, 'incomplete'],
])('%s is refused with the cause, and leaves nothing', async (_name, make, status, cause) => {
  const { server, ada } = await start();
  const reply = await ada.upload(await make());
  expect([reply.status, reply.text]).toEqual([status, expect.stringContaining(cause)]);
  expect(await filesOnDisk(server)).toEqual([]);
});
