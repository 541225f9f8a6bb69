import { expect, test } from 'vitest';
import type { ColumnOptions } from '@/import/columns';
import { describeReport } from '@/import/report';
import { csv, startImporter } from './support';

const HEADINGS = ['OBJECTID', 'PARK NAME', 'Type', 'Enclosed', 'Rule', 'ACRES', 'Y', 'X'];
const ROWS = [
  [1, 'Alder Run', 'Dog Run', 'Y', 'Off-Leash', 2.5, 44.23, -76.48],
  [2, 'Birch Field', 'dog field', 'N', 'On leash', null, 44.24, -76.48],
  [3, 'Cedar Court', 'Tennis', 'Y', null, 1, 44.25, -76.48],
];
const LIST = csv('Parks department,2027', HEADINGS.join(), ...ROWS.map((row) => row.join()));
const LAYER = JSON.stringify({
  features: ROWS.map((row) => ({
    properties: Object.fromEntries(HEADINGS.map((heading, at) => [heading, row[at]])),
    // In metres, as planning departments keep it.
    geometry: { type: 'Point', coordinates: [381_000, 4_898_000] },
  })),
});
const OPTIONS = {
  column: ['name=Park Name', 'lat=Y', 'lon=X', 'fenced=enclosed', 'leash=Rule', 'area_acres=ACRES'],
  set: ['category=dog_park', 'leash=off_leash', 'operator=Parks department'],
  only: ['TYPE=dog run', 'Type=Dog Field'],
};

test.each([
  ['CSV', LIST],
  ['GeoJSON', LAYER],
])("a city's %s goes in as published", async (_format, file) => {
  const { importFiles, venues } = await startImporter();
  expect(await importFiles({ file }, OPTIONS)).toMatchObject({ skipped: {}, warnings: {} });
  const both = { kind: 'dog_park', operator: 'Parks department', lon: -76.48 };
  expect(await venues()).toMatchObject([
    { ...both, name: 'Alder Run', areaM2: 10_117, facts: { fenced: 'yes', leash: 'off_leash' } },
    { ...both, name: 'Birch Field', areaM2: null, facts: { fenced: 'no', leash: 'required' } },
  ]);
});

test('filters on two columns must both hold', async () => {
  const { importFiles, names } = await startImporter();
  await importFiles({ LIST }, { ...OPTIONS, only: [...OPTIONS.only, 'Enclosed=N'] });
  expect(await names()).toEqual(['Birch Field']);
});

test('the report names the values that a filter left out', async () => {
  const { importFiles } = await startImporter();
  const file = csv('lat,lon,Status', '1,9,Open', '2,9,Open.', '3,9,', '4,9,Open.');
  const report = await importFiles({ file }, { set: ['category=dog_park'], only: ['Status=Open'] });
  expect(describeReport(report)).toContain('Left out by --only:\n  3 × Open., (blank)');
});

test('an option settles which of two like columns is read', async () => {
  const { importFiles, venues } = await startImporter();
  const file = csv('name,category,lat,latitude,lon', 'Amber,cafe,1,2,3');
  await importFiles({ file }, { column: ['lat=latitude'] });
  expect(await venues()).toMatchObject([{ lat: 2 }]);
});

test('a size is an area, in any unit and spelling, or else the largest dog', async () => {
  const { importFiles, venues } = await startImporter();
  const areas = [
    '1200',
    '1,200',
    '1.200,4',
    '1 200 m²',
    '0,12 ha',
    '12,917 sq ft',
    '1.200e3',
    '１２００',
  ];
  const sizes = [...areas, 'Small', '0.3', '1,200 acres'];
  const rows = sizes.map((size, at) => `${at};10;${size}`);
  const options = { column: ['size=Size'], set: ['category=dog_park'] };
  const { warnings } = await importFiles({ file: csv('lat;lon;Size', ...rows) }, options);
  expect((await venues()).map(({ areaM2, facts }) => areaM2 ?? facts.sizeLimit)).toEqual([
    ...areas.map(() => 1200),
    'small',
    undefined,
    undefined,
  ]);
  expect(warnings).toEqual({
    area: { count: 2, examples: ['row 11 ("0.3")', 'row 12 ("1,200 acres")'] },
  });
});

test('a value that is not understood is named, and broken WKT skips its row', async () => {
  const { importFiles } = await startImporter();
  const file = csv('wkt,fenced', 'POINT (10 50),on two sides', 'POLYGON ((10 50,yes');
  expect(await importFiles({ file }, { set: ['category=dog_park'] })).toMatchObject({
    added: 1,
    warnings: { fact: { examples: ['row 2 ("on two sides")'] } },
    skipped: { position: { examples: ['row 3 ("POLYGON ((10 50")'] } },
  });
});

const COLUMNS = 'Its columns are OBJECTID, PARK NAME, Type, Enclosed, Rule, ACRES, Y, X';
const PLACED = ['lat=Y', 'lon=X'];

test.each<[file: string, ColumnOptions, ...phrases: string[]]>([
  [LIST, {}, COLUMNS, '--column name=HEADER', '--set category=', '--column lat=HEADER'],
  [LIST, { ...OPTIONS, column: [...PLACED, 'name=Title'] }, 'lacks "title"', COLUMNS],
  [LIST, { ...OPTIONS, only: ['Type=Pool'] }, 'keeps none', 'Dog Run, dog field, Tennis'],
  [LAYER, {}, 'no known category', COLUMNS, '--set category='],
  [LAYER, { set: ['category=park'] }, 'no valid position', COLUMNS, '--column lat=HEADER'],
  [LAYER, { set: ['category=park'], column: PLACED }, 'no name', COLUMNS, '--column name=HEADER'],
  [LAYER, { ...OPTIONS, column: [...PLACED, 'name=Title'] }, 'no column "title"', COLUMNS],
  [LIST, { column: ['title=Type'] }, 'there is no field "title", only name, category'],
  [LIST, { column: ['name'] }, 'write it as --column FIELD=HEADER'],
  [LIST, { set: ['category=zoo'] }, 'use one such as dog_park'],
])('refusal %# says what was found and what would help', async (file, options, ...phrases) => {
  const { importFiles, names } = await startImporter();
  const refusal = await importFiles({ file }, options).catch((error: Error) => error.message);
  for (const phrase of phrases) expect(refusal).toContain(phrase);
  expect(await names()).toEqual([]);
});
