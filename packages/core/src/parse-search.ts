import { keysOf, vocabularyOf, type KindWords, type Vocabulary } from './kind-words';
import { withoutGivens } from './search-words';
import type { VenueFilters } from './venue-filters';
import { VENUE_CATEGORIES, type VenueKind } from './venue-kinds';

/** Words that were taken for more than text. The app shows each such part as a chip. */
export interface SearchPart {
  typed: string;
  /** What to search for in order to take this part back. */
  textWithout: string;
  /** Missing from the part that names a location. */
  filters?: VenueFilters;
}

export interface ParsedSearch {
  /** What is left to be matched with names and addresses. */
  text: string;
  filters: VenueFilters;
  /** "Alexanderplatz" in "cafe near Alexanderplatz". It may turn out to name nothing. */
  location?: string;
  /** After "in" or "at", which many names hold, only a location's exact name will do. */
  isLocationInDoubt?: boolean;
  parts: SearchPart[];
}

const FILTER_PHRASES: [phrases: string, filters: VenueFilters][] = [
  ['open, open now, open right now, now open, still open, currently open', { openNow: true }],
  ['fenced, fenced in, fence, enclosed', { fenced: true }],
  ['off leash, off the leash, off lead, unleashed, leash free, no leash', { offLeash: true }],
  ['outdoor seating, outside seating, outdoor tables, terrace, patio', { outdoorSeating: true }],
  ['water bowl, water bowls, dog bowl', { waterBowl: true }],
  ['dogs inside, dog inside, dogs indoors, inside, indoors', { dogs: 'inside' }],
  ['small dog, small dogs', { dogSize: 'small' }],
  ['medium dog, medium dogs', { dogSize: 'medium' }],
  ['large dog, large dogs, big dog, big dogs', { dogSize: 'large' }],
];
const listOf = (phrases: string): string[] => phrases.split(',').flatMap(keysOf);
const FILTERS = new Map(
  FILTER_PHRASES.flatMap(([phrases, filters]) => listOf(phrases).map((key) => [key, filters])),
);
const NEAR = new Set(listOf('near, near to, around, close to, next to, in der Nähe von, près de'));
const IN = new Set(listOf('in, at, by, bei, beim, nahe, am'));
/** Dropped from a text of which something was understood. */
const FILLERS = new Set(listOf('a, an, the, my, and, or, with, for, that, is, are, mit, und'));
const MOST_PHRASE_WORDS = 4;

type Meaning = VenueFilters | 'near' | 'in';

/** Words `from` up to `to` of the text. Plain text has no meaning. */
interface Run {
  from: number;
  to: number;
  meaning?: Meaning;
}

function filtersOfKind(kind: VenueKind): VenueFilters {
  const category = VENUE_CATEGORIES.find((one) => one === kind);
  return category ? { category: [category] } : { kind: [kind] };
}

function meaningOf(key: string, vocabulary: Vocabulary): Meaning | undefined {
  if (NEAR.has(key)) return 'near';
  if (IN.has(key)) return 'in';
  const kind = vocabulary.kindCalled(key);
  return FILTERS.get(key) ?? (kind && filtersOfKind(kind));
}

/** From left to right, the longest phrase that means something. */
function runsOf(keys: string[], vocabulary: Vocabulary): Run[] {
  const runs: Run[] = [];
  for (let from = 0; from < keys.length; from = (runs.at(-1) as Run).to) {
    let run: Run = { from, to: from + 1 };
    for (let to = from + 1; to <= Math.min(keys.length, from + MOST_PHRASE_WORDS); to += 1) {
      const meaning = meaningOf(keys.slice(from, to).join(''), vocabulary);
      if (meaning) run = { from, to, meaning };
    }
    runs.push(run);
  }
  return runs;
}

function filtersOf({ meaning }: Run): VenueFilters | undefined {
  return typeof meaning === 'object' ? meaning : undefined;
}

/** A location goes on to the end, but for filters there. Kinds belong to it: "near Hyde Park". */
function locationIn(runs: Run[]): { preposition: Run; last: Run } | undefined {
  const at = runs.findIndex(({ meaning }) => typeof meaning === 'string');
  const named = runs.slice(at + 1).filter((run) => {
    const filters = filtersOf(run);
    return !filters || filters.kind || filters.category;
  });
  const [preposition, last] = [runs[at], named.at(-1)];
  return preposition && last && { preposition, last };
}

function merge(all: VenueFilters, more: VenueFilters): VenueFilters {
  return {
    ...all,
    ...more,
    ...(all.kind && more.kind && { kind: [...all.kind, ...more.kind] }),
    ...(all.category && more.category && { category: [...all.category, ...more.category] }),
  };
}

/** Turns typed text into filters, a location phrase and the remaining text. */
export function parseSearch(typed: string, kindWords?: KindWords): ParsedSearch {
  const words = withoutGivens(typed)
    .split(/[\s,]+/)
    .filter(Boolean);
  const keys = words.map((word) => keysOf(word)[0] ?? '');
  const isFiller = ({ from }: Run): boolean => FILLERS.has(keys[from] as string);
  const textOf = ({ from, to }: Run): string => words.slice(from, to).join(' ');
  const partOf = (run: Run): SearchPart => ({
    typed: textOf(run),
    textWithout: [...words.slice(0, run.from), ...words.slice(run.to)].join(' '),
    filters: filtersOf(run),
  });

  const all = runsOf(keys, vocabularyOf(kindWords));
  const found = locationIn(all.filter((run) => run.meaning || !isFiller(run)));
  const location = found && { from: found.preposition.from, to: found.last.to };
  const runs = all.filter(({ from }) => !location || from < location.from || from >= location.to);
  const parts = [...runs.filter(filtersOf), ...(location ? [location] : [])].map(partOf);
  if (parts.length === 0) return { text: words.join(' '), filters: {}, parts };
  return {
    text: runs
      .filter((run) => !run.meaning && !isFiller(run))
      .map(textOf)
      .join(' '),
    filters: parts.reduce((merged, { filters = {} }) => merge(merged, filters), {}),
    ...(found && {
      location: textOf({ from: found.preposition.to, to: found.last.to }),
      isLocationInDoubt: found.preposition.meaning === 'in',
    }),
    parts,
  };
}
