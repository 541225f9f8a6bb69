import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { keysOf, type KindWords } from '@pet-friends/core/kind-words';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import { countries } from 'countries-list';
import type { KindWordList } from './thread/kind-words';

// Run by the build. The words are those of OpenStreetMap's iD editor, which has a name and some
// search terms for each kind of thing on the map, in over a hundred languages.

const TRANSLATIONS = dirname(
  createRequire(import.meta.url).resolve(
    '@openstreetmap/id-tagging-schema/dist/translations/en.json',
  ),
);

const KIND_OF_PRESET: Record<string, VenueKind> = {
  'amenity/cafe': 'cafe',
  'amenity/ice_cream': 'ice_cream',
  'amenity/restaurant': 'restaurant',
  'amenity/pub': 'pub',
  'amenity/bar': 'pub',
  'amenity/biergarten': 'pub',
  'leisure/park': 'park',
  'leisure/dog_park': 'dog_park',
  'natural/beach': 'beach',
  'amenity/veterinary': 'vet',
  'shop/pet_grooming': 'groomer',
  'shop/pet': 'pet_shop',
  'tourism/hotel': 'stay',
  'tourism/hostel': 'stay',
  'tourism/guest_house': 'stay',
  'tourism/camp_site': 'stay',
  'amenity/animal_boarding': 'boarding',
};
/** What owners type, and iD lacks. */
const FURTHER_WORDS: Record<string, [words: string, kind: VenueKind][]> = {
  de: [
    ['Hundeauslauf, Hundeauslaufgebiet, Hundefreilauf, Hundeplatz, Hundespielplatz', 'dog_park'],
    ['Hundestrand, Hundebadestelle', 'beach'],
    ['Tierbedarf, Tierfutter, Hundefutter', 'pet_shop'],
    ['Hundeschule, Hundetrainer', 'training'],
    ['Hundepension', 'boarding'],
  ],
  fi: [['koira-aitaus', 'dog_park']],
  fr: [['glacier', 'ice_cream']],
};
/** Their terms are dishes, drinks and the names of parks: "Pizzeria" must not list every restaurant. */
const LOOSE_TERMS: VenueKind[] = ['restaurant', 'pub', 'park', 'boarding'];
/** So short a term is more often "cat" or "tea" than a kind of venue. */
const EVERYDAY_WORD = /^[a-z]{1,5}$/;
/** A term of more presets than this, such as "animal", says little. */
const MOST_PRESETS_A_TERM = 3;

interface Preset {
  name?: string;
  aliases?: string;
  terms?: string;
}

function keysIn(list = ''): string[] {
  return list
    .replace(/\(.*?\)/g, '')
    .split(/[,/\n]/)
    .flatMap(keysOf)
    .filter(Boolean);
}

function readLocale(locale: string): [word: string, kind: VenueKind][] {
  const file = JSON.parse(readFileSync(join(TRANSLATIONS, `${locale}.min.json`), 'utf8'));
  const presets: Record<string, Preset> = file[locale]?.presets?.presets ?? {};
  const users = new Map<string, string[]>();
  for (const [id, { terms }] of Object.entries(presets)) {
    for (const term of new Set(keysIn(terms))) users.set(term, [...(users.get(term) ?? []), id]);
  }
  const ours = Object.entries(KIND_OF_PRESET).map(([id, kind]) => {
    const { name = '', aliases = '', terms } = presets[id] ?? {};
    const names = keysIn(`${name},${aliases}`);
    const telling = keysIn(terms).filter((term) => {
      const ids = users.get(term) ?? [];
      if (ids.some((other) => (KIND_OF_PRESET[other] ?? kind) !== kind)) return false;
      if (LOOSE_TERMS.includes(kind) || EVERYDAY_WORD.test(term))
        return names.some((one) => one.startsWith(term) && 2 * term.length > one.length);
      return ids.filter((other) => !other.startsWith(id)).length < MOST_PRESETS_A_TERM;
    });
    return { kind, names, telling };
  });
  const listed = (part: 'names' | 'telling'): [string, VenueKind][] =>
    ours.flatMap((one) => one[part].map((word): [string, VenueKind] => [word, one.kind]));
  const all = [...listed('names'), ...listed('telling')];
  const isPartOfAnother = ([term, kind]: [string, VenueKind]): boolean =>
    all.some(([word, other]) => other !== kind && word.includes(term));
  const further = (FURTHER_WORDS[locale] ?? []).flatMap(([words, kind]) =>
    keysIn(words).map((word): [string, VenueKind] => [word, kind]),
  );
  return [
    ...listed('telling').filter((one) => !isPartOfAnother(one)),
    ...listed('names'),
    ...further,
  ];
}

const kindsByLanguage = new Map<string, Map<string, VenueKind>>();
for (const name of readdirSync(TRANSLATIONS).sort()) {
  const [, locale, language] = /^(([a-z]{2,3})(?:-[A-Z]+)?)\.min\.json$/.exec(name) ?? [];
  // English is in core, where the phone has it too.
  if (!locale || !language || language === 'en') continue;
  kindsByLanguage.set(
    language,
    new Map([...(kindsByLanguage.get(language) ?? []), ...readLocale(locale)]),
  );
}

function byKind(kinds: Map<string, VenueKind>): KindWords {
  const words: Partial<Record<VenueKind, string[]>> = {};
  for (const [word, kind] of kinds) (words[kind] ??= []).push(word);
  return words;
}

const list: KindWordList = {
  byLanguage: Object.fromEntries([...kindsByLanguage].map(([key, kinds]) => [key, byKind(kinds)])),
  languagesByCountry: Object.fromEntries(
    Object.entries(countries).map(([code, { languages }]) => [code, languages]),
  ),
};
const target = process.argv[2] as string;
mkdirSync(dirname(target), { recursive: true });
writeFileSync(target, JSON.stringify(list));
