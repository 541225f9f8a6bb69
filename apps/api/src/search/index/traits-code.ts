import {
  DOG_FACT_VALUES,
  DOG_POLICIES,
  VENUE_CATEGORIES,
  VENUE_KINDS,
} from '@pet-friends/core/venue-kinds';
import type { Traits } from '../indexed-venue';

type Choices<Fields> = { [Name in keyof Required<Fields>]: readonly Fields[Name][] };

/** The type checker refuses these until a new trait is among them. */
const TRAITS: Choices<Omit<Traits, 'rating' | 'dogFacts' | 'dogSeasons'>> = {
  category: VENUE_CATEGORIES,
  kind: VENUE_KINDS,
  petFriendly: [null, true, false],
  dogPolicy: DOG_POLICIES,
  membersSayNo: [true],
  noPostedHours: [true],
  sample: [false, true],
  callFirst: [false, true],
};
const { policy: _policy, ...FACTS } = DOG_FACT_VALUES satisfies Choices<Traits['dogFacts']>;

/** 0 stands for a field that is not set. */
function pushCodes<Fields>(codes: number[], choices: Choices<Fields>, fields: Fields): void {
  for (const name in choices) {
    const value = fields[name];
    codes.push(value === undefined ? 0 : choices[name].indexOf(value) + 1);
  }
}

function takeFields<Fields>(codes: number[], choices: Choices<Fields>): Fields {
  const fields = Object.entries<readonly unknown[]>(choices).map(([name, values]) => [
    name,
    values[(codes.shift() as number) - 1],
  ]);
  return Object.fromEntries(fields) as Fields;
}

/** A character for each trait, and then any seasons. JSON would take several times as long. */
export function encodeTraits(traits: Traits): string {
  const codes = [traits.rating === null ? 0 : Math.round(10 * traits.rating) + 1];
  pushCodes(codes, TRAITS, traits);
  pushCodes<Traits['dogFacts']>(codes, FACTS, traits.dogFacts);
  return (
    String.fromCharCode(...codes) + (traits.dogSeasons ? JSON.stringify(traits.dogSeasons) : '')
  );
}

export function decodeTraits(code: string): Traits {
  const [tenths = 0, ...codes] = code.split('').map((character) => character.charCodeAt(0));
  return {
    rating: tenths === 0 ? null : (tenths - 1) / 10,
    ...takeFields(codes, TRAITS),
    dogFacts: takeFields<Traits['dogFacts']>(codes, FACTS),
    dogSeasons: codes.length > 0 ? JSON.parse(code.slice(-codes.length)) : undefined,
  };
}
