import Pbf from 'pbf';
import type { Point } from '@/city-map/geometry';
import { FACTS_EACH, type LocationIndex } from '@/city-map/location-index';

/** Turns each location's words into each word's locations. */
export interface LocationIndexer {
  /** Returns the location's number. A word may come more than once. */
  add(at: Point, weight: number, wordLists: string[][]): number;
  finish(): LocationIndex;
}

interface Word {
  /** From 1, in the order of first use. */
  number: number;
  uses: number;
  lastLocation: number;
}

const END_OF_WORDS = 0;

export function createLocationIndexer(): LocationIndexer {
  const known = new Map<string, Word>();
  // Each location's facts and word numbers. A list for each word would take five times the memory.
  const log = new Pbf();
  let count = 0;

  function logWord(text: string): void {
    let word = known.get(text);
    if (!word) known.set(text, (word = { number: known.size + 1, uses: 0, lastLocation: -1 }));
    if (word.lastLocation === count) return;
    word.lastLocation = count;
    word.uses += 1;
    log.writeVarint(word.number);
  }

  return {
    add(at, weight, wordLists) {
      for (const fact of [...at, weight]) log.writeFloat(fact);
      for (const words of wordLists) words.forEach(logWord);
      log.writeVarint(END_OF_WORDS);
      return count++;
    },
    finish() {
      const words = [...known.keys()].sort();
      const starts = new Uint32Array(words.length + 1);
      /** By a word's number, where its next posting goes. */
      const cursors = new Uint32Array(words.length + 1);
      let total = 0;
      words.forEach((text, at) => {
        const { number, uses } = known.get(text) as Word;
        cursors[number] = total;
        starts[at + 1] = total += uses;
      });

      const postings = new Uint32Array(total);
      const facts = new Float32Array(count * FACTS_EACH);
      const from = new Pbf(log.finish());
      for (let location = 0; location < count; location++) {
        for (let at = 0; at < FACTS_EACH; at++)
          facts[location * FACTS_EACH + at] = from.readFloat();
        for (let number; (number = from.readVarint()) !== END_OF_WORDS;) {
          postings[(cursors[number] as number)++] = location;
        }
      }
      return { words, starts, postings, facts };
    },
  };
}
