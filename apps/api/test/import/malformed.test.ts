import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeReport } from '@/import/report';
import { flipped, flips } from '../support/damage';
import { startTestServer } from '../support/test-server';
import { oddValue, pathsIn, withPart } from '../sweep/malformed';
import { CAFE_TAGS, elementsWith, FORMATS } from './formats';
import { toPbf } from './osm-files';
import { createImporter } from './support';

type File = string | Uint8Array;

const FILES_PER_TEST = Number(process.env.FILES_PER_TEST ?? 40);
const LONG = 200_000;
/** Long runs of what makes a careless pattern, or Unicode's ordering of accents, take minutes. */
const HUGE_VALUES = [
  ['rating', '9'],
  ['address', ','],
  ['website', 'a.'],
  ['name', '\u0301\u0316'],
  ['opening_hours', ' '],
] as const;

const sample = <T>(arbitrary: fc.Arbitrary<T>) => fc.sample(fc.noBias(arbitrary), FILES_PER_TEST);

/** Imports each file beside a running server, and returns how many were refused. */
async function importEach(files: File[]) {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const { importFiles, venues } = createImporter(server.db, server.dataDir);
  let refusals = 0;
  for (const file of files) {
    const before = await venues();
    const outcome = await importFiles({ file }).catch((error: Error) => error);
    if (outcome instanceof Error) {
      refusals++;
      expect(outcome.message).toMatch(/^\S+file: .{9,400}\. Nothing was imported\.$/);
      // A TypeError, say, is a slip of ours and tells the operator nothing.
      expect((outcome.cause as Error).name, outcome.message).toBe('Error');
      expect(await venues()).toEqual(before);
      continue;
    }
    expect(describeReport(outcome).length).toBeLessThan(1000);
    await server.context.venueSearch.catchUp();
    await ada.call(venueSearchEndpoints.search, { query: { lat: 48.5, lon: 2.5, q: 'café' } });
    for (const { id } of (await venues()).slice(-3)) {
      await ada.call(venueEndpoints.read, { params: { id }, query: {} });
    }
  }
  expect(server.logLines).toEqual([]);
  return refusals;
}

describe.each(Object.entries(FORMATS))('%s', (format, write) => {
  const whole = Buffer.from(write(CAFE_TAGS));

  test('whole, it is imported', async () => {
    expect(await importEach([whole])).toBe(0);
  });

  test('cut off, it is refused wherever that can be told', async () => {
    const files = sample(fc.nat(whole.length - 1)).map((length) => whole.subarray(0, length));
    const share = (await importEach(files)) / files.length;
    expect(share).toBeGreaterThanOrEqual(['CSV', 'PBF'].includes(format) ? 0.5 : 1);
  });

  test('with flipped bytes, it is read or refused', async () => {
    const files = sample(flips).map((changes) => Buffer.from(flipped(whole, changes)));
    expect(await importEach(files)).toBeGreaterThan(0);
  });

  test('with odd or huge values, it is read or refused', async () => {
    const keys = [...Object.keys(CAFE_TAGS), 'id', 'alt_name', 'check_date', '__proto__'];
    const odd = sample(fc.tuple(fc.constantFrom(...keys), oddValue)).map(([key, value]) => ({
      ...CAFE_TAGS,
      [key]: typeof value === 'string' ? value : JSON.stringify(value ?? null),
    }));
    const huge = HUGE_VALUES.map(([key, run]) => ({ ...CAFE_TAGS, [key]: `${run.repeat(LONG)}x` }));
    expect(await importEach([...odd, ...huge].map(write))).toBeLessThan(odd.length);
  });

  test.skipIf(format === 'PBF')('in another encoding, it is refused', async () => {
    const text = whole.toString();
    const utf16 = Buffer.from(`\ufeff${text}`, 'utf16le');
    const files = [Buffer.from(text, 'latin1'), utf16, Buffer.from(utf16).swap16()];
    expect(await importEach(files)).toBe(files.length);
  });
});

test.each(['GeoJSON', 'Overpass JSON'] as const)(
  '%s with a wrong type anywhere is read or refused',
  async (format) => {
    const document: unknown = JSON.parse(FORMATS[format](CAFE_TAGS));
    const changes = sample(fc.tuple(fc.constantFrom(...pathsIn(document)), oddValue));
    const files = changes.map(([path, value]) => JSON.stringify(withPart(document, path, value)));
    expect(await importEach(files)).toBeGreaterThan(0);
  },
);

test('PBF blocks that are wrong under a right checksum are read or refused', async () => {
  const files = sample(flips).map((changes) =>
    toPbf(elementsWith(CAFE_TAGS), { spoil: (content) => flipped(content, changes) }),
  );
  expect(await importEach(files)).toBeGreaterThan(0);
});

test('a wrong block length is refused without reading the rest of a large PBF', async () => {
  const { dataDir, db } = await startTestServer();
  const file = Buffer.concat([FORMATS.PBF(CAFE_TAGS), Buffer.alloc(LONG, 0x7f)]);
  await expect(createImporter(db, dataDir).importFiles({ file })).rejects.toThrow('is damaged');
});

test('deep nesting and huge names are read or refused', async () => {
  const lists = '['.repeat(LONG) + ']'.repeat(LONG);
  const name = 'x'.repeat(LONG);
  const refused = await importEach([
    `{"features":[${lists}]}`,
    `{"elements":[${lists}]}`,
    `{"features":[{"geometry":{"coordinates":${lists}}}]}`,
    `{"features":[],"other":${lists}}`,
    `{"elements":[],"remark":"error ${name}"}`,
    `<osm>${'<way>'.repeat(LONG)}${'</way>'.repeat(LONG)}</osm>`,
    `<osm><${name}>`,
    `<${name}/>`,
    `name,category,lat,lon\n${'"'.repeat(LONG + 1)}`,
    `name,category,lat,lon\n${','.repeat(LONG)}x\n`,
  ]);
  expect(refused).toBe(8);
});
