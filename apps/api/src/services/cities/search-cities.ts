import type { City } from '@pet-friends/contracts/cities';
import { foldedForms } from '@pet-friends/core/fold-text';
import type { CityLine } from './city-file';
import { readCities } from './directory';
import { buildNameIndex, type NameIndex } from './name-index';

const MAX_RESULTS = 30;
/** How many namesakes are looked through for the region or country typed after the name. */
const MAX_NAMESAKES = 200;
const MAX_NAME_WORDS = 5;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
let nameIndex: Promise<NameIndex> | undefined;

/** Builds the index in the background, if it is not there yet. The first search does so too. */
export async function prepareCitySearch(): Promise<NameIndex> {
  await readCities([]);
  return (nameIndex ??= buildNameIndex());
}

function liesIn({ regionCode, country }: CityLine, region: string, typed: string[]): boolean {
  const whereabouts = foldedForms(`${region} ${regionCode} ${countryNames.of(country)}`);
  return typed.every((word) => ` ${whereabouts.join(' ')}`.includes(` ${word}`));
}

/** Takes a name, whole or begun, and perhaps its region or country: "Springfield, IL". */
export async function searchCities(query: string): Promise<{ cities: City[] }> {
  const [text] = foldedForms(query);
  if (!text) return { cities: [] };
  const index = await prepareCitySearch();
  const named = index.find(text, MAX_RESULTS);
  if (named.length > 0 && !query.includes(',')) return { cities: await readCities(named) };

  const words = text.split(' ');
  for (let length = Math.min(words.length - 1, MAX_NAME_WORDS); length > 0; length--) {
    const namesakes = index.find(words.slice(0, length).join(' '), MAX_NAMESAKES);
    const cities = await readCities(namesakes, (line, region) =>
      liesIn(line, region, words.slice(length)),
    );
    if (cities.length > 0) return { cities: cities.slice(0, MAX_RESULTS) };
  }
  return { cities: await readCities(named) };
}
