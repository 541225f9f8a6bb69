import { foldedForms } from '@pet-friends/core/fold-text';
import { citiesNamed, type NamedCity } from './city-list';

/** How many namesakes are looked through for the region or country typed after the name. */
const MAX_NAMESAKES = 200;
const MAX_NAME_WORDS = 5;

const OTHER_COUNTRY_NAMES: Record<string, string> = {
  GB: 'UK Great Britain',
  US: 'USA America',
  AE: 'UAE',
};
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function liesIn({ region, regionCode, country }: NamedCity, typed: string[]): boolean {
  const names = [region, regionCode, countryNames.of(country), OTHER_COUNTRY_NAMES[country]];
  const whereabouts = foldedForms(names.join(' '));
  return typed.every((word) => ` ${whereabouts.join(' ')}`.includes(` ${word}`));
}

/** Takes a name, whole or begun, and perhaps its region or country: "Springfield, IL". */
export function searchCities(query: string, limit: number): { cities: NamedCity[] } {
  const [text] = foldedForms(query);
  if (!text) return { cities: [] };
  const named = citiesNamed(text, limit);
  if (named.length > 0 && !query.includes(',')) return { cities: named };

  const words = text.split(' ');
  for (let length = Math.min(words.length - 1, MAX_NAME_WORDS); length > 0; length--) {
    const namesakes = citiesNamed(words.slice(0, length).join(' '), MAX_NAMESAKES);
    const cities = namesakes.filter((city) => liesIn(city, words.slice(length)));
    if (cities.length > 0) return { cities: cities.slice(0, limit) };
  }
  return { cities: named };
}
