import { randomUUID } from 'node:crypto';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { sampleDog } from './support/samples';
import { startTestServer, TEST_NOW } from './support/test-server';
import { sampleStroll, sampleWalk, steadily, type Mark } from './support/walks';

const START = TEST_NOW - 6 * HOUR_MS;
const { save, list, read } = walkEndpoints;
const signedIn = async () => (await startTestServer()).member('ada');

test.each<[about: string, segments: Mark[][], durationSec: number, distanceM: number]>([
  [
    'a stale first fix 2 km away, with good accuracy',
    [[[0, 2200, 20], ...steadily([10, 0], [110, 110], 10)]],
    110,
    110,
  ],
  [
    '600 m covered during a pause',
    [steadily([0, 0], [300, 400], 60), steadily([900, 1000], [1140, 1300], 60)],
    540,
    700,
  ],
  [
    'a detour that only a fix with 80 m accuracy saw',
    [[...steadily([0, 0], [30, 40], 30), [60, 140, 80], ...steadily([90, 110], [120, 150], 30)]],
    120,
    150,
  ],
  [
    'a bus ride in the middle',
    [
      [
        ...steadily([0, 0], [300, 400], 10),
        ...steadily([310, 500], [600, 3400], 10),
        ...steadily([610, 3410], [2400, 5200], 10),
      ],
    ],
    2400,
    2200,
  ],
  ['exactly 60 s', [steadily([0, 0], [60, 70], 10)], 60, 70],
  ['five hours of walking', [steadily([0, 0], [18_000, 18_000], 60)], 14_400, 14_400],
  [
    'a phone that fell silent after 30 minutes and woke after five hours',
    [[...steadily([0, 0], [1800, 2000], 60), [18_000, 2000]]],
    1800,
    2000,
  ],
  [
    'a resume more than 4 h after the start',
    [steadily([0, 0], [600, 700], 60), steadily([15_000, 700], [15_600, 1400], 60)],
    600,
    700,
  ],
])('a walk is measured rightly with %s', async (_about, segments, durationSec, distanceM) => {
  const ada = await signedIn();
  expect(await ada.call(save, sampleWalk(START, segments))).toMatchObject({
    durationSec,
    distanceM,
  });
});

test('a walk under 60 s is refused, however long it was paused', async () => {
  const ada = await signedIn();
  const segments = [steadily([0, 0], [30, 40], 10), steadily([600, 40], [629, 80], 29)];
  const { status, body } = await ada.send(save, sampleWalk(START, segments));
  expect([status, body.error?.fields?.segments]).toEqual([400, expect.stringContaining('60')]);
  expect((await ada.call(list, { query: {} })).walks).toEqual([]);
});

test('the route breaks at a pause, and the list carries its outline', async () => {
  const ada = await signedIn();
  const walk = sampleWalk(START, [
    steadily([0, 0], [600, 1300], 10),
    steadily([900, 1400], [960, 1480], 20),
  ]);
  const { sketch } = await ada.call(save, walk);
  const { route } = await ada.call(read, { params: walk.params });
  expect(route.map((line) => line.length)).toEqual([61, 4]);
  expect(sketch.length).toBeLessThanOrEqual(32);
  expect([sketch[0], sketch.at(-1)]).toEqual([route[0]![0], route[1]!.at(-1)]);
});

test('replays, also simultaneous ones, return the first result and change nothing', async () => {
  const ada = await signedIn();
  const walk = sampleStroll(START, 10);
  const replies = await Promise.all(Array.from({ length: 8 }, () => ada.call(save, walk)));
  const changed = await ada.call(save, { ...sampleStroll(START, 50), params: walk.params });
  expect(new Set([...replies, changed].map((reply) => JSON.stringify(reply))).size).toBe(1);
  expect((await ada.call(list, { query: {} })).walks).toEqual([changed]);
});

test("another member's walks and dogs are as good as missing", async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  const dog = await ada.call(dogEndpoints.create, { body: sampleDog() });
  const walk = sampleStroll(START, 10);
  await ada.call(save, walk);

  const replies = [
    await ben.send(read, { params: walk.params }),
    await ben.send(save, walk),
    await ben.send(save, sampleStroll(START, 10, [dog.id])),
    await ben.send(save, sampleStroll(START, 10, [randomUUID()])),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await ben.call(list, { query: {} })).walks).toEqual([]);
});

test('a walk outlives its dog', async () => {
  const ada = await signedIn();
  const { id } = await ada.call(dogEndpoints.create, { body: sampleDog() });
  const walk = sampleStroll(START, 10, [id]);
  const saved = await ada.call(save, walk);
  await ada.call(dogEndpoints.remove, { params: { id } });
  expect(await ada.call(save, walk)).toEqual(saved);
  expect((await ada.call(list, { query: {} })).walks).toEqual([saved]);
});

const [first, second] = sampleWalk(START, [
  steadily([0, 0], [120, 100], 60),
  steadily([100, 100], [220, 200], 60),
]).body.segments;
const fix = first!.points[0]!;

test.each([
  ['no segments', []],
  ['segments that overlap', [first, second]],
  ['an end before the start', [{ ...first, startedAt: first!.endedAt, endedAt: first!.startedAt }]],
  ['a start that is no date', [{ ...first, startedAt: 'noon' }]],
  ['a latitude off the globe', [{ ...first, points: [{ ...fix, lat: 91 }] }]],
  ['a negative accuracy', [{ ...first, points: [{ ...fix, accuracy: -1 }] }]],
  ['too many points', [{ ...first, points: Array(20_001).fill(fix) }]],
])('%s are refused by name', async (_about, segments) => {
  const ada = await signedIn();
  const { status, body } = await ada.send(save, {
    params: { id: randomUUID() },
    body: { dogIds: [], segments: segments as never },
  });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([400, ['segments']]);
});
