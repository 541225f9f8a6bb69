import { expect, test } from 'vitest';
import { csv, startImporter } from './support';

const HEADER = 'name,category,lat,lon,address,rating';
const ROWS = [
  'Café Léo,cafe,48.5,-1.25,"4 Elm Road, Upton",4.5',
  'Dr. Ames,veterinary,48.6,-1.3,,',
];
const PLAIN = csv(HEADER, ...ROWS);

test.each(
  Object.entries({
    'as documented': PLAIN,
    'with semicolons and decimal commas': csv(
      'name;category;lat;lon;address;rating',
      'Café Léo;cafe;48,5;-1,25;4 Elm Road, Upton;4,5',
      'Dr. Ames;veterinary;48,6;-1,3;;',
    ),
    'with tabs': csv(
      'name\tcategory\tlat\tlon\taddress\trating',
      'Café Léo\tCafé\t48.5\t−1.25\t4 Elm Road, Upton\t4.5',
      'Dr. Ames\tVet\t48.6\t-1.3\t\t',
    ),
    'with a byte-order mark and CRLF': `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`,
    'with decomposed accents': PLAIN.normalize('NFD'),
    'with other headings': csv('Name, CATEGORY,Latitude,lng,"Address",Rating', ...ROWS),
    'with title and blank rows': csv(
      'Our "best, by far\n,,,',
      HEADER,
      ROWS[0]!,
      '',
      ',,,,,',
      ROWS[1]!,
    ),
    'without empty last cells': csv(HEADER, ROWS[0]!, 'Dr. Ames,veterinary,48.6,-1.3'),
    'with other columns': csv(`access,${HEADER}`, ...ROWS.map((row) => `private,${row}`)),
    'without a last line break': PLAIN.trimEnd(),
  }),
)('a CSV %s gives the same venues', async (_how, content) => {
  const { importFiles, venues } = await startImporter();
  expect((await importFiles({ 'a.csv': content })).skipped).toEqual({});
  expect(await venues()).toMatchObject([
    {
      name: 'Café Léo',
      category: 'cafe',
      lat: 48.5,
      lon: -1.25,
      address: '4 Elm Road, Upton',
      rating: 4.5,
    },
    {
      name: 'Dr. Ames',
      category: 'vet',
      lat: 48.6,
      lon: -1.3,
      address: '',
      rating: null,
      source: 'file',
    },
  ]);
});

test('skipped rows and dropped values are named as the spreadsheet numbers them', async () => {
  const { importFiles, names } = await startImporter();
  const report = await importFiles({
    'a.csv': csv(
      'Title\nname,category,lat,lon,dog,rating',
      '"Two\nLines\0",cafe,1,1,maybe,9',
      '',
      ',cafe,2,2,,',
      'Blank,cafe,,3,,',
      'Far,cafe,91,3,,',
      'Inn,museum,4,4,,',
      `${'x'.repeat(300)},cafe,5,5,,`,
    ),
  });
  expect(await names()).toEqual(['Two Lines']);
  expect(report.skipped).toEqual({
    unnamed: { count: 1, examples: ['row 5'] },
    position: { count: 2, examples: ['row 6 ("3")', 'row 7 ("91 3")'] },
    category: { count: 1, examples: ['row 8 ("museum")'] },
    tooLong: { count: 1, examples: ['row 9'] },
  });
  expect(report.warnings).toEqual({
    rating: { count: 1, examples: ['row 3 ("9")'] },
    dog: { count: 1, examples: ['row 3 ("maybe")'] },
  });
});

test.each([
  [csv('name,kind,lat', 'A,cafe,1'), 'the CSV header in row 1 lacks category, lon'],
  [csv('name,category,lat,lon,latitude'), 'row 1 has two "lat" columns'],
  [`${PLAIN}Cut,cafe,48.7,-1`, 'it is cut off in row 4'],
  [`${PLAIN}Cut,cafe,48.7,-1,"4 Elm`, 'row 4 opens a quote that is never closed'],
  [`${PLAIN}Shifted,cafe,48,7,-1,2,,\n`, 'row 4 has 8 cells under 6 headings'],
  [csv(HEADER, 'A,cafe,48.500.000,1,,'), 'row 2 ("48.500.000 1") has no valid position'],
  [Buffer.from(PLAIN, 'latin1'), '--encoding windows-1252'],
])('faulty CSV %# is refused whole', async (content, fault) => {
  const { importFiles, names } = await startImporter();
  await expect(importFiles({ 'a.csv': content })).rejects.toThrow(fault);
  expect(await names()).toEqual([]);
});

test('a row keeps its id when an export writes 7 as 7.0', async () => {
  const { importFiles, venues } = await startImporter();
  await importFiles({ file: csv('id,name,category,lat,lon', '7,Before,cafe,50,10') });
  await importFiles({ file: csv('id,name,category,lat,lon', '7.0,After,cafe,50,10') });
  expect(await venues()).toMatchObject([{ id: 'v_1', name: 'After' }]);
});
