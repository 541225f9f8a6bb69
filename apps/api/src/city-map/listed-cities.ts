import type { NamedLocation } from '@pet-friends/contracts/city-map';
import { foldedForms } from '@pet-friends/core/fold-text';
import { canForgive, termFinds } from '@pet-friends/core/slips';
import { citiesNamed, type NamedCity } from '@/services/cities/city-list';
import { searchCities } from '@/services/cities/search-cities';
import { distanceCost, FIT, type Sought } from './match-locations';

export type Scored = NamedLocation & { score: number };

const NAMESAKES = 20;
/** A slip is looked for among this many of the largest cities that start with the same letters. */
const SLIP_CANDIDATES = 150;
const SURE_LETTERS = 3;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** The list is in order of size: 3 for the world's largest cities, and below 0 for a village. */
const weightOf = ({ rank }: NamedCity): number => Math.min(3, 8 - 2 * Math.log10(rank + 1));

function citiesWithinOneSlip(typed: string): NamedCity[] {
  if (!canForgive(typed)) return [];
  return citiesNamed(typed.slice(0, SURE_LETTERS), SLIP_CANDIDATES).filter(({ name }) =>
    foldedForms(name).some((form) => termFinds(typed, form, true)),
  );
}

/** The bundled cities, scored like the locations of an extract. */
export function findListedCities({ text, from, isForgiving }: Sought): Scored[] {
  const [typed = ''] = foldedForms(text.split(',')[0] ?? '');
  const cities = isForgiving ? citiesWithinOneSlip(typed) : searchCities(text, NAMESAKES).cities;
  return cities.map((city) => {
    const { name, region, country, lat, lon } = city;
    const forms = foldedForms(name);
    // It may have been found by another of its names, such as "München".
    const otherFit = forms.some((form) => form.startsWith(typed)) ? 'startOfName' : 'wordsOfName';
    const fit = FIT[forms.includes(typed) ? 'wholeName' : otherFit];
    const context = [region, countryNames.of(country)].filter((part) => part && part !== name);
    const cost = distanceCost(from, lon, lat);
    // "Man" is a whole city's name, but more often the start of a longer one.
    const doubt = typed.length <= SURE_LETTERS ? cost / 3 : 0;
    // A village far away is unlikely, even by its whole name. One nearby is as likely as a district.
    const score = fit + Math.max(weightOf(city), 1.5 - 1.5 * cost) - cost - doubt;
    return { name, kind: 'city', context: context.join(', '), lat, lon, sample: false, score };
  });
}
