import { METRES_IN } from '@pet-friends/core/distance-text';
import { PLACES } from '@/services/assistant/knowledge/names';
import {
  ANY_VENUE,
  BEFORE_LOCATION,
  CUISINES,
  VENUE_CONDITIONS,
  VENUE_NOUNS,
  VENUE_WORDS,
  SEEKING,
} from '@/services/assistant/knowledge/requests';
import type { GuideEntry } from '@/services/assistant/knowledge/shapes';
import { mentions, spansOf, wordsBeyond } from './phrases';
import type { Question } from './question';
import { unusualWords } from './vocabulary';
import type { Word } from './words';

/** A sentence, boiled down to what one would type into Discover. */
export interface VenueRequest {
  /** "cafe". It is empty for a venue of any kind, and missing where none is asked for. */
  sort: string | undefined;
  conditions: string[];
  cuisine: string | undefined;
  location: string | undefined;
  locationWords: Word[];
  radius: number | undefined;
  mustBeOpen: boolean;
}

/** These lose to any other kind: "buy a coffee", "eat at a pub". */
const VAGUE = 'buy, get new, sells, shop, store, eat, drink, hungry';
const NEARBY = 'near me, nearby, around here, round here';
const ANY_KIND = Object.values(VENUE_WORDS).join();
const UNIT_METRES: Record<string, number> = { m: 1, k: METRES_IN.km };

export function radiusIn(text: string): number | undefined {
  const [, amount, unit = ''] =
    /(\d+(?:[.,]\d+)?|half an?|\ba|\bone) ?(km|kilomet|mi(?:les?|\b)|m\b|met)/i.exec(text) ?? [];
  if (!amount) return undefined;
  const number = Number(amount.replace(',', '.')) || (/half/i.test(amount) ? 0.5 : 1);
  return (
    number * (/^mi/i.test(unit) ? METRES_IN.mi : (UNIT_METRES[unit.charAt(0).toLowerCase()] ?? 1))
  );
}

/** "Hyde Park" in "a cafe near Hyde Park tonight": words that have a capital, or are no usual ones. */
function locationIn(words: Word[]): Word[] {
  const unusual = unusualWords(words);
  const isName = (word: Word): boolean =>
    unusual.includes(word) ||
    mentions(PLACES, [word]) ||
    (word.written !== 'dog' && word.typed.toLowerCase() !== word.written) ||
    (/^\p{Lu}\p{Ll}/u.test(word.typed) && !word.opensClause && !/day$|^dog$/.test(word.text));
  const continuesName = (word: Word): boolean =>
    !word.opensClause &&
    (isName(word) ||
      mentions('park, street, road, square, station, hill, town, bridge, market', [word]));
  for (const { to } of spansOf(BEFORE_LOCATION, words)) {
    const rest = words.slice(to);
    const end = rest.findIndex((word) => !continuesName(word));
    const run = end < 0 ? rest : rest.slice(0, end);
    if (run.some(isName)) return run;
  }
  return [];
}

/** The longest wording wins, then a kind that is named outright, then the first after "where" or "find". */
function sortIn(words: Word[]): string | undefined {
  const asked = spansOf(SEEKING, words)[0]?.from ?? 0;
  const [best] = Object.entries(VENUE_WORDS)
    .flatMap(([sort, list]) => spansOf(list, words).map((span) => ({ sort, ...span })))
    .map(({ sort, from, to }) => {
      const isVague = wordsBeyond(VAGUE, words.slice(from, to)).length === 0;
      return {
        sort,
        rank: Number(isVague) * 1000 + Number(from < asked) * 100 + from - (to - from) * 2,
      };
    })
    .sort((a, b) => a.rank - b.rank);
  return best?.sort;
}

export function readVenueRequest({ text, words: all }: Question): VenueRequest {
  const locationWords = locationIn(all);
  const words = all.filter((word) => !locationWords.includes(word));
  const conditions = Object.keys(VENUE_CONDITIONS).filter((key) =>
    mentions(VENUE_CONDITIONS[key], words),
  );
  const [dish] = spansOf(CUISINES, words);
  const isForRunning = conditions.includes('off leash') || conditions.includes('fenced');
  const implied = (dish && 'restaurant') ?? (isForRunning ? 'park' : undefined);
  const isForAny =
    mentions(ANY_VENUE, words) ||
    (conditions.includes('outdoor seating') && mentions(NEARBY, words));
  return {
    sort: sortIn(words) ?? implied ?? (isForAny ? '' : undefined),
    conditions,
    cuisine: dish && words[dish.from]?.text,
    location: locationWords.map(({ typed }) => typed).join(' ') || undefined,
    locationWords,
    radius: radiusIn(text),
    mustBeOpen: mentions('open', words),
  };
}

/** "A good dog park?" asks for one. "He barks in the park" tells of a habit. */
export function namesKindOutright(words: Word[], entry: GuideEntry | undefined): boolean {
  const nouns = spansOf(VENUE_NOUNS, words);
  const subjects = entry ? spansOf(entry.about, words) : [];
  const isNoun = ({ from, to }: (typeof nouns)[number]): boolean =>
    nouns.some((noun) => noun.from <= from && to <= noun.to);
  return nouns.length > 0 && subjects.every(isNoun);
}

/** "Quiet pub with a garden" and "any cafes that do treats" ask for one, whatever else they name. */
export function describesKind(words: Word[]): boolean {
  const isQualified = spansOf(ANY_KIND, words).some(
    ({ from }) =>
      from === 2 && mentions('dog friendly, pet friendly, off lead', words.slice(0, from)),
  );
  return (
    isQualified ||
    spansOf(VENUE_NOUNS, words).some(
      ({ from, to }) =>
        (to <= 3 && mentions('with, without, that', words.slice(to, to + 1))) ||
        words[from]?.follows?.includes('any') ||
        (from <= 2 && mentions('need, want', words.slice(from - 1, from))) ||
        mentions('dog friendly, pet friendly, recommend', words.slice(Math.max(0, from - 4), from)),
    )
  );
}
