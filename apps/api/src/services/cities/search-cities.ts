import type { City } from '@pet-friends/contracts/cities';
import { foldedForms } from '@pet-friends/core/fold-text';
import { citiesNamed, type NamedCity } from './city-list';

const MAX_RESULTS = 30;
/** How many namesakes are looked through for the region or country typed after the name. */
const MAX_NAMESAKES = 200;
const MAX_NAME_WORDS = 5;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function liesIn({ region, regionCode, country }: NamedCity, typed: string[]): boolean {
  const whereabouts = foldedForms(`${region} ${regionCode} ${countryNames.of(country)}`);
  return typed.every((word) => ` ${whereabouts.join(' ')}`.includes(` ${word}`));
}

/** Takes a name, whole or begun, and perhaps its region or country: "Springfield, IL". */
export function searchCities(query: string): { cities: City[] } {
  const [text] = foldedForms(query);
  if (!text) return { cities: [] };
  const named = citiesNamed(text, MAX_RESULTS);
  if (named.length > 0 && !query.includes(',')) return { cities: named };

  const words = text.split(' ');
  for (let length = Math.min(words.length - 1, MAX_NAME_WORDS); length > 0; length--) {
    const namesakes = citiesNamed(words.slice(0, length).join(' '), MAX_NAMESAKES);
    const cities = namesakes.filter((city) => liesIn(city, words.slice(length)));
    if (cities.length > 0) return { cities: cities.slice(0, MAX_RESULTS) };
  }
  return { cities: named };
}
