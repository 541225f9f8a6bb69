import { expect, test } from 'vitest';
import { cafe, startSearching, vet } from './searching';

const SPELLINGS: [name: string, typed: string[]][] = [
  ['Grüne Pfote', ['gruene', 'grune', 'grüne', 'GRÜNE', 'grue']],
  ['Schoene Aussicht', ['schöne']],
  ['Bistro Léo', ['léo', 'le\u0301o', 'leo']],
  ['Smørrebrød på Åsen', ['smorrebrod', 'smoerrebroed', 'aasen', 'asen']],
  ['Łódź Işık', ['lodz', 'isik', 'IŞIK']],
  ["Milo's Deli", ['milo’s', 'milo´s', 'milos', 'milo’', 'milo`s deli']],
  ["L'Osteria", ['osteria', 'losteria', 'l osteria']],
  [
    'Bark & Brew',
    ['bark and brew', 'bark & brew', 'brew bark', '  bark  ', 'bark an', 'bark&brew'],
  ],
  ['Wuff-Wuff B.B.Q.', ['wuffwuff', 'wuff wuff', 'bbq', 'b.b.q']],
  ['K9', ['k9', '(k9', 'Ｋ９']],
  ['さくら珈琲店', ['珈琲', 'さくら', 'サクラ', 'ｻｸﾗ', '琲', '珈琲店 さくら']],
  ['ドッグ・ガーデン', ['ドッグガーデン', 'がーでん']],
  ['ร้านกาแฟสุนัขน่ารัก', ['กาแฟ', 'ร้านกาแฟสุนัขน่ารัก']],
  ['행복한애견카페', ['애견']],
  ['Ёжик в тумане', ['ежик', 'ТУМАНЕ', 'tumane']],
  ['Ο Σκύλος', ['ΣΚΥΛΟΣ', 'σκυλοσ', 'skylos']],
  ['مَقْهَى الأصدقاء', ['مقهي', 'الاصدقاء']],
  ['कुत्ता घर', ['कुत्ता']],
];

test('case, accents, spelled-out letters, punctuation and word order make no difference', async () => {
  const { search } = await startSearching(SPELLINGS.map(([name]) => cafe(name)));
  for (const [name, typed] of SPELLINGS) {
    for (const q of typed) {
      expect
        .soft(await search({ q }), q)
        .toMatchObject({ venues: [{ name }], closeMatches: false });
    }
  }
});

test('addresses, cuisines and names in other languages are searched', async () => {
  const { names } = await startSearching([
    cafe('Kiosk Eck', { 'addr:street': 'Lindenstraße', 'addr:housenumber': '4' }),
    cafe('Da Nino', { cuisine: 'italian;ice_cream' }),
    cafe('Zur Mühle', { 'name:en': 'The Mill' }),
  ]);
  for (const q of ['lindenstrasse', 'LINDENSTRASSE', 'Lindenstraße 4', 'eck linden']) {
    expect(await names({ q })).toEqual(['Kiosk Eck']);
  }
  expect(await names({ q: 'ice cream' })).toEqual(['Da Nino']);
  expect(await names({ q: 'mill' })).toEqual(['Zur Mühle']);
});

const WRITTEN_OTHERWISE: [tags: Record<string, string>, typed: string[]][] = [
  [cafe('Wag Inn'), ['waginn']],
  [cafe('PawMart'), ['paw mart', 'paw ma']],
  [cafe('Noodle Dog House'), ['noodledog', 'doghouse', 'noodledoghouse']],
  [vet('Tierklinik Sankt Florian'), ['St. Florian', 'saint florian']],
  [cafe("St Brendan's Green"), ['saint brendans']],
  [
    cafe('Kiosk Eck', { 'addr:street': 'Amselstraße', 'addr:housenumber': '4' }),
    ['Amselstr. 4', 'Amsel Str.', 'Amsel Straße'],
  ],
  [cafe('Zinc Table', { 'addr:street': 'Coburger Straße' }), ['Coburgerstr.', 'coburgerstrasse']],
  [cafe('Tin Cup', { 'addr:street': 'Finkenstr.' }), ['Finkenstraße', 'finken strasse']],
  [
    vet('Abbey', { 'addr:street': 'Mill Road', 'addr:postcode': 'LE2 7QX' }),
    ['LE2 7QX', 'le27qx', 'mill rd'],
  ],
  [
    vet('Riverside Surgery', { brand: 'VetsUnited', operator: 'Quillon Ltd' }),
    ['vetsunited', 'quillon'],
  ],
  [{ shop: 'pet', brand: 'Futterwelt' }, ['futterwelt']],
  [{ natural: 'beach', name: 'Hundestrand Nord', dog: 'designated' }, ['hundestrand']],
];

test('joined, split and shortened words match, as do postcodes, brands and operators', async () => {
  const { search } = await startSearching(WRITTEN_OTHERWISE.map(([tags]) => tags));
  for (const [{ name, brand }, typed] of WRITTEN_OTHERWISE) {
    for (const q of typed) {
      expect
        .soft(await search({ q }), q)
        .toMatchObject({ venues: [{ name: name ?? brand }], closeMatches: false });
    }
  }
});

test('words that only say what the app is for are passed over', async () => {
  const { names } = await startSearching([cafe('Zinc Table'), vet('Alder Practice')]);
  for (const q of [
    'dog friendly cafe',
    'Pet-Friendly cafés',
    'cafe near me',
    'zinc dogs allowed',
  ]) {
    expect(await names({ q }), q).toEqual(['Zinc Table']);
  }
  expect(await names({ q: 'dog friendly nearby' })).toHaveLength(2);
});

test('a place that bans dogs is not found by its name in a search for dog-friendly ones', async () => {
  const { names } = await startSearching([cafe('Café Strict', { dog: 'no' })]);
  expect(await names({ q: 'cafe near me' })).toEqual(['Café Strict']);
  expect(await names({ q: 'dog friendly cafe' })).toEqual([]);
});

test('punctuation is never a pattern', async () => {
  const { names } = await startSearching([cafe('Zinc Table')]);
  for (const q of ['zzz%', 'z_nc', 'z.*q', '[xy]+', "' or 1=1"]) {
    expect(await names({ q })).toEqual([]);
  }
});

test('category words find the category, alone or beside a name', async () => {
  const { names } = await startSearching([
    cafe('Sunrise'),
    { leisure: 'dog_park', name: 'Birch Meadow' },
    { leisure: 'park', name: 'Rose Garden' },
    vet('Dr. Ames'),
    { shop: 'pet', name: 'Kibble' },
    { amenity: 'restaurant', name: 'Zinc Table' },
  ]);
  expect(await names({ q: 'coffee' })).toEqual(['Sunrise']);
  expect(await names({ q: 'cafr' })).toEqual(['Sunrise']);
  expect(await names({ q: 'dog park' })).toEqual(['Birch Meadow']);
  expect(await names({ q: 'parks' })).toEqual(['Birch Meadow', 'Rose Garden']);
  expect(await names({ q: 'pet store' })).toEqual(['Kibble']);
  for (const q of ['animal hospital', 'vet', 'ames vet', 'vetrinarian']) {
    expect(await names({ q })).toEqual(['Dr. Ames']);
  }
});

test('one slip in each long word is forgiven, and the reply says so', async () => {
  const { search, names } = await startSearching([
    { shop: 'pet_grooming', name: 'Beckmann Parlour' },
    cafe('Nook', { 'addr:street': 'Quay', 'addr:postcode': '10115' }),
  ]);
  const slips = [
    'bekmann',
    'beckmnan',
    'veckmann',
    'eckmann',
    'ebckmann',
    'xbeckmann',
    'beckkmann',
  ];
  for (const q of [...slips, 'bekman', 'palrour bekmann']) {
    expect.soft(await search({ q }), q).toMatchObject({
      venues: [{ name: 'Beckmann Parlour' }],
      closeMatches: true,
    });
  }
  for (const q of ['vekmann', 'nuk', 'beko', '10116']) expect(await names({ q })).toEqual([]);
});

test('slips are tried only when nothing matches as typed, on later pages too', async () => {
  const { search } = await startSearching([
    cafe('Beckmann Corner'),
    cafe('Bekmann Bakery'),
    cafe('Beckmann Yard'),
  ]);
  expect(await search({ q: 'bekmann' })).toMatchObject({
    venues: [{ name: 'Bekmann Bakery' }],
    closeMatches: false,
  });
  const first = await search({ q: 'veckmann', limit: 1 });
  expect(await search({ q: 'veckmann', cursor: first.nextCursor })).toMatchObject({
    venues: [{ name: 'Beckmann Yard' }],
    closeMatches: true,
  });
});
