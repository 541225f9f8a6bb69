import { keysOf, vocabularyOf, type KindWords, type Vocabulary } from './kind-words';
import { meaningOf, type Meaning } from './search-phrases';
import { withoutGivens } from './search-words';
import type { VenueFilters } from './venue-filters';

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
  /** What marks it as a location. Many names hold an "in" or an "at", so those are less sure. */
  preposition?: 'near' | 'in';
  parts: SearchPart[];
  /** Every word sets a filter, as in "open cafe", so the whole is hardly meant as a name. */
  isAllFilters?: boolean;
}

const MOST_PHRASE_WORDS = 4;
const ARTICLE = /^(a|an|the|der|dem) /i;

/** Words `from` up to `to` of the text. Plain text has no meaning. */
interface Run {
  from: number;
  to: number;
  meaning?: Meaning;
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

function isText({ meaning }: Run): boolean {
  return meaning === undefined;
}

/** Its name is the words from `nameFrom` on. */
interface LocationRun extends Run {
  nameFrom: number;
  meaning?: ParsedSearch['preposition'];
}

/** A location goes on to the end, but for filters there. Kinds belong to it: "near Hyde Park". */
function afterPreposition(runs: Run[]): LocationRun | undefined {
  const last = runs
    .filter((run) => isText(run) || filtersOf(run)?.kind || filtersOf(run)?.category)
    .at(-1);
  for (const { from, to, meaning } of runs) {
    if (last && to < last.to && (meaning === 'near' || meaning === 'in'))
      return { from, nameFrom: to, to: last.to, meaning };
  }
  return undefined;
}

/** The plain text, if it stands together beside some filter: "vet Prenzlauer Berg". */
function besideFilters(runs: Run[]): LocationRun | undefined {
  const texts = runs.filter(isText);
  const [from, to] = [texts[0]?.from, texts.at(-1)?.to];
  if (from === undefined || to === undefined) return undefined;
  const filters = runs.filter(filtersOf);
  const isApart = filters.length > 0 && filters.every((run) => run.from < from || run.from >= to);
  return isApart ? { from, nameFrom: from, to } : undefined;
}

function merge(all: VenueFilters, more: VenueFilters): VenueFilters {
  return {
    ...all,
    ...more,
    ...(all.kind && more.kind && { kind: [...all.kind, ...more.kind] }),
    ...(all.category && more.category && { category: [...all.category, ...more.category] }),
  };
}

function parse(
  typed: string,
  kindWords: KindWords | undefined,
  locationIn: (runs: Run[]) => LocationRun | undefined,
): ParsedSearch {
  const asked = withoutGivens(typed);
  const words = asked.split(/[\s,]+/).filter(Boolean);
  const textOf = ({ from, to }: Run): string => words.slice(from, to).join(' ');
  const partOf = (run: Run): SearchPart => ({
    typed: textOf(run),
    textWithout: [...words.slice(0, run.from), ...words.slice(run.to)].join(' '),
    filters: filtersOf(run),
  });

  const keys = words.map((word) => keysOf(word)[0] ?? '');
  const all = runsOf(keys, vocabularyOf(kindWords));
  const location = locationIn(all);
  const runs = all.filter(({ from }) => !location || from < location.from || from >= location.to);
  const parts = [...runs.filter(filtersOf), ...(location ? [location] : [])].map(partOf);
  const hasPhrase = parts.length > 0 || asked !== typed || all.length < words.length;
  // Where nothing else was understood, fillers are words of a name: "The Good Dog".
  if (!hasPhrase) return { text: typed, filters: {}, parts };
  return {
    text: runs.filter(isText).map(textOf).join(' '),
    filters: parts.reduce((merged, { filters = {} }) => merge(merged, filters), {}),
    location: location && textOf({ ...location, from: location.nameFrom }).replace(ARTICLE, ''),
    preposition: location?.meaning,
    parts,
    isAllFilters: all.every(filtersOf),
  };
}

/** Turns typed text into filters, a location phrase and the remaining text. */
export function parseSearch(typed: string, kindWords?: KindWords): ParsedSearch {
  return parse(typed, kindWords, afterPreposition);
}

/** Takes the remaining text for a location, though no "near" says so. */
export function parseWithBareLocation(typed: string, kindWords?: KindWords): ParsedSearch {
  return parse(typed, kindWords, besideFilters);
}
