import { WORD_END } from './slips';

// Other ways to write the same name: with a space more or less, or with a word shortened.

// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  saint: 'st', sankt: 'st', sint: 'st', street: 'st', sainte: 'ste', santa: 'sta',
  doctor: 'dr', doktor: 'dr', docteur: 'dr', drive: 'dr', mister: 'mr',
  road: 'rd', avenue: 'ave', boulevard: 'blvd', lane: 'ln', square: 'sq', mount: 'mt', fort: 'ft',
  strasse: 'str', platz: 'pl', place: 'pl',
}));

/** "Coburgerstr." and "Coburger Straße" are both in use, so neither waits for the other to fail. */
const JOINED_STREET = /^(.{3,}?)(str(?:a|as|ass|asse)?|platz|allee|gasse|weg|damm)$/;
const LONG_STREET = /strasse$/;

/** Longer texts are taken as typed, which bounds the work. */
const MOST_VARIED_TERMS = 5;
const MOST_SPLIT_LETTERS = 24;
const LEAST_HEAD = 2;
const LEAST_TAIL = 3;

/** What a word is also found by: "st" for "sankt". */
export function shortFormOf(word: string): string | undefined {
  return SHORT_FORMS.get(word);
}

function shortened(terms: string[]): string[] {
  return terms.map((term) => {
    const short = shortFormOf(term);
    return short ? short + WORD_END : term.replace(LONG_STREET, 'str');
  });
}

function withStreetsSplit(terms: string[]): string[] {
  return terms.flatMap((term) => JOINED_STREET.exec(term)?.slice(1) ?? term);
}

function replacing(terms: string[], at: number, count: number, others: string[]): string[] {
  return [...terms.slice(0, at), ...others, ...terms.slice(at + count)];
}

function joinings(terms: string[]): string[][] {
  const pairs = terms.slice(1).map((term, at) => replacing(terms, at, 2, [terms[at] + term]));
  return terms.length > 2 ? [...pairs, [terms.join('')]] : pairs;
}

/** The terms as typed, then with neighbours joined, streets split and words shortened. */
export function variantsOf(terms: string[]): string[][] {
  if (terms.length > MOST_VARIED_TERMS) return [terms];
  const spaced = [terms, ...joinings(terms), withStreetsSplit(terms)];
  const all = [...spaced, ...spaced.map(shortened)];
  return [...new Map(all.map((variant) => [variant.join(' '), variant])).values()];
}

function partsOf(term: string, mostParts: number): string[][] {
  const found: string[][] = [];
  for (let at = LEAST_HEAD; at <= term.length - LEAST_TAIL; at += 1) {
    const [head, tail] = [term.slice(0, at) + WORD_END, term.slice(at)];
    found.push([head, tail]);
    if (mostParts > 2) found.push(...partsOf(tail, 2).map((rest) => [head, ...rest]));
  }
  return found;
}

/** Each way to put back the spaces that one term lacks: "wag inn" for "waginn". */
export function splitsOf(terms: string[]): string[][] {
  if (terms.length > MOST_VARIED_TERMS) return [];
  return terms.flatMap((term, at) =>
    term.length > MOST_SPLIT_LETTERS || !/\D/.test(term)
      ? []
      : partsOf(term, terms.length === 1 ? 3 : 2).map((parts) => replacing(terms, at, 1, parts)),
  );
}
