import { foldedForms } from '@pet-friends/core/fold-text';
import { scanCities, type CityLine } from './city-file';

// A million names would take over 100 MB as strings. Here they are lines of `name<tab>entry` in
// buffers, shelved by their first two characters so that a search reads only one shelf.

const SHELVES = 1024;
const LINES_PER_CHUNK = 64;
/** One typed character finds only cities of this size, and names of one character. */
const LARGE_CITY = 100_000;
const INITIALS_SHELF = 0;
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;

export interface NameIndex {
  /** The rows of the best cities with a name that starts with this folded text. */
  find(text: string, limit: number): number[];
}

function shelfOf(text: string): number {
  if (text.length === 1) return INITIALS_SHELF;
  return 1 + ((text.charCodeAt(0) * 37 + text.charCodeAt(1)) % (SHELVES - 1));
}

/** Each folded name, and whether it is only an alternate. */
function namesOf({ name, asciiName, alternateNames }: CityLine): Map<string, boolean> {
  const names = new Map<string, boolean>();
  function add(text: string, isAlternate: boolean): void {
    // Most names are plain words, which need none of the folding's work.
    if (PLAIN_WORDS.test(text)) names.set(text.toLowerCase(), isAlternate);
    else for (const form of foldedForms(text)) names.set(form, isAlternate);
  }
  for (const alternate of alternateNames.split(',')) add(alternate, true);
  add(asciiName, false);
  add(name, false);
  names.delete('');
  return names;
}

async function fillShelves(): Promise<{ shelves: Buffer[]; populations: Uint32Array }> {
  const piles = Array.from({ length: SHELVES }, () => ({
    lines: [] as string[],
    chunks: [] as Buffer[],
  }));
  const populations: number[] = [];
  function shelve(shelf: number, line: string): void {
    const pile = piles[shelf];
    if (pile && pile.lines.push(line) === LINES_PER_CHUNK) {
      pile.chunks.push(Buffer.from(pile.lines.splice(0).join('')));
    }
  }
  await scanCities((city) => {
    const row = populations.push(city.population) - 1;
    for (const [name, isAlternate] of namesOf(city)) {
      const line = `\n${name}\t${2 * row + Number(isAlternate)};`;
      shelve(shelfOf(name), line);
      if (city.population >= LARGE_CITY && !isAlternate) shelve(INITIALS_SHELF, line);
    }
  });
  return {
    shelves: piles.map(({ chunks, lines }) =>
      Buffer.concat([...chunks, Buffer.from(lines.join(''))]),
    ),
    populations: Uint32Array.from(populations),
  };
}

/** By row: a whole name beats a beginning, and then a main name an alternate. Lower is better. */
function gradeMatches(shelf: Buffer, text: string): Map<number, number> {
  // Searching a string is much quicker than searching a buffer, and latin1 keeps the bytes as they are.
  const lines = shelf.toString('latin1');
  const needle = Buffer.from(`\n${text}`).toString('latin1');
  const grades = new Map<number, number>();
  for (let at = lines.indexOf(needle); at >= 0; at = lines.indexOf(needle, at + 1)) {
    const tab = lines.indexOf('\t', at);
    const entry = Number(lines.slice(tab + 1, lines.indexOf(';', tab)));
    const row = entry >> 1;
    const grade = (tab === at + needle.length ? 0 : 2) + (entry & 1);
    grades.set(row, Math.min(grade, grades.get(row) ?? grade));
  }
  return grades;
}

export async function buildNameIndex(): Promise<NameIndex> {
  const { shelves, populations } = await fillShelves();
  return {
    find(text, limit) {
      const grades = gradeMatches(shelves[shelfOf(text)] ?? Buffer.alloc(0), text);
      return Array.from(grades, ([row, grade]) => ({ row, grade, size: populations[row] ?? 0 }))
        .sort((a, b) => a.grade - b.grade || b.size - a.size)
        .slice(0, limit)
        .map(({ row }) => row);
    },
  };
}
