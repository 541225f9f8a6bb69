import type { SampleCity } from './sample-cities';

export interface SampleKind {
  /** How many each city gets, besides its core venues. */
  count: number;
  /** Name patterns; `%` is the namesake. */
  names: Record<SampleCity['language'], string[]>;
  /** Tags, each with the values to draw from. An empty value leaves the tag out. */
  tags: Record<string, string[]>;
}

const SHOP_HOURS = [
  'Mo-Fr 09:00-18:00; Sa 10:00-14:00',
  'Mo-Sa 10:00-19:00',
  'Tu-Sa 09:30-17:30',
  'Mo-Sa 09:00-20:00; Su 11:00-17:00',
  '',
];
const AT_THE_TABLE = {
  dog: ['inside', 'inside', 'inside', 'yes', 'yes', 'leashed', 'outside', 'outside', '', 'no'],
  'dog:water_bowl': ['yes', 'yes', 'no', ''],
  'dog:size': ['any', 'any', 'any', 'medium', 'small', '', ''],
  outdoor_seating: ['yes', 'yes', 'no', ''],
};

/** By the value that a CSV's `category` column would have. */
export const SAMPLE_KINDS = {
  cafe: {
    count: 90,
    names: {
      de: ['Café %', 'Kaffeehaus %', 'Rösterei %', 'Backstube %', 'Espressobar %'],
      en: ['% Coffee', 'Café %', '% Roasters', '% Bakehouse', '% Espresso Bar'],
      ja: ['カフェ %', '%珈琲店', '喫茶%', '%茶房', '%ベーカリー'],
    },
    tags: {
      ...AT_THE_TABLE,
      cuisine: ['coffee_shop', 'coffee_shop;cake', 'breakfast;brunch', 'tea', 'ice_cream', ''],
      opening_hours: [
        'Mo-Fr 07:30-18:00; Sa,Su 09:00-18:00',
        'Mo-Su 08:00-20:00',
        'Tu-Su 09:00-17:00',
        'Mo-Fr 07:00-16:00; Sa 08:00-16:00',
        'Mo-Su 10:00-22:00',
        '',
      ],
    },
  },
  restaurant: {
    count: 80,
    names: {
      de: ['Gasthaus %', 'Bistro %', 'Küche %', 'Lokal %', 'Weinstube %'],
      en: ['% Kitchen', '% Tavern', '% Table', 'Bistro %', '% Dining Room'],
      ja: ['%食堂', 'ビストロ %', '%亭', 'ダイニング %', '%キッチン'],
    },
    tags: {
      ...AT_THE_TABLE,
      cuisine: ['regional', 'italian;pizza', 'french', 'vegetarian', 'seafood', 'burger', 'thai'],
      opening_hours: [
        'Mo-Su 12:00-23:00',
        'Tu-Sa 12:00-14:30,18:00-22:30',
        'Mo-Th 17:00-24:00; Fr,Sa 17:00-02:00; Su 12:00-22:00',
        'We-Su 18:00+',
        'Mo-Su 11:30-22:00',
        '',
      ],
    },
  },
  park: {
    count: 24,
    names: {
      de: ['%-Park', '%-Garten'],
      en: ['% Gardens', '% Green', '% Meadow'],
      ja: ['%公園', '%緑地'],
    },
    tags: {
      dog: ['leashed', 'leashed', 'leashed', 'unleashed', 'yes', ''],
      fenced: ['no', 'no', 'yes', ''],
      opening_hours: ['24/7', '24/7', 'Mo-Su 06:00-22:00'],
    },
  },
  dog_park: {
    count: 18,
    names: {
      de: ['Hundewiese %', 'Hundeauslauf %'],
      en: ['% Dog Run', '% Dog Park'],
      ja: ['%ドッグラン', '%わんわん広場'],
    },
    tags: {
      fenced: ['yes', 'yes', 'no'],
      'dog:water_bowl': ['yes', 'no', ''],
      opening_hours: ['24/7', 'Mo-Su 07:00-21:00'],
    },
  },
  vet: {
    count: 22,
    names: {
      de: ['Tierarztpraxis %', 'Kleintierklinik %'],
      en: ['% Veterinary Clinic', '% Animal Hospital'],
      ja: ['%動物病院', '%ペットクリニック'],
    },
    tags: {
      opening_hours: ['Mo-Fr 09:00-12:00,15:00-19:00', 'Mo-Fr 08:00-18:00; Sa 09:00-13:00', ''],
    },
  },
  groomer: {
    count: 20,
    names: {
      de: ['Hundesalon %', 'Fellpflege %'],
      en: ['% Grooming', '% Dog Spa'],
      ja: ['トリミング %', 'ドッグサロン %'],
    },
    tags: { 'dog:size': ['any', 'any', 'medium', ''], opening_hours: SHOP_HOURS },
  },
  pet_shop: {
    count: 22,
    names: {
      de: ['Futterladen %', 'Tierbedarf %'],
      en: ['% Pet Supplies', '% Pet Pantry'],
      ja: ['ペット用品 %', '%ペットショップ'],
    },
    tags: { 'dog:water_bowl': ['yes', ''], opening_hours: SHOP_HOURS },
  },
  boarding: {
    count: 7,
    names: { de: ['Hundetagesstätte %'], en: ['% Doggy Daycare'], ja: ['犬の保育園 %'] },
    tags: { dog: ['yes', 'inside'], opening_hours: SHOP_HOURS },
  },
  training: {
    count: 7,
    names: { de: ['Hundeschule %'], en: ['% Dog School'], ja: ['%しつけ教室'] },
    tags: { dog: ['yes', 'inside'], opening_hours: SHOP_HOURS },
  },
} satisfies Record<string, SampleKind>;

/** Kinds for an outing, which lie a walk away from the centre. */
export const OUTING_KINDS = {
  pub: {
    count: 8,
    names: { de: ['Schänke %', 'Biergarten %'], en: ['The % Arms'], ja: ['酒場 %'] },
    tags: { ...AT_THE_TABLE, opening_hours: ['Mo-Su 16:00-01:00', 'Tu-Su 12:00-24:00'] },
  },
  ice_cream: {
    count: 5,
    names: { de: ['Eisdiele %'], en: ['% Gelato'], ja: ['ジェラート %'] },
    tags: { ...AT_THE_TABLE, cuisine: ['ice_cream'], opening_hours: ['Mo-Su 12:00-20:00'] },
  },
  stay: {
    count: 6,
    names: { de: ['Pension %'], en: ['% Guest House'], ja: ['%旅館'] },
    tags: { dog: ['inside', 'inside', 'yes'], 'dog:size': ['any', 'medium', 'small', ''] },
  },
  beach: {
    count: 2,
    names: { de: ['Strand %'], en: ['% Sands'], ja: ['%浜'] },
    tags: {
      dog: ['unleashed', 'leashed'],
      'dog:conditional': ['no @ (May 01-Sep 30)', ''],
    },
  },
} satisfies Record<string, SampleKind>;

export type SampleCategory = keyof typeof SAMPLE_KINDS;
