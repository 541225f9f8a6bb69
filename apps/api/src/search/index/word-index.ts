import { chunksOf, wordsOfChunk } from '@pet-friends/core/search-words';
import { asForgiven, canForgive, startsWithinOneSlip, WORD_END } from '@pet-friends/core/slips';
import { FOUND, IN_NAME, soleNameWordsOf, textsOfVenue } from '@pet-friends/core/venue-text';
import type { Rows } from './rows';

/** Neighbours share streets, towns and cuisines, so each chunk of text is folded once. */
function wordsIn(rows: Rows): { word: string; postings: number[] }[] {
  const byChunk = new Map<string, number[]>();
  const words: ReturnType<typeof wordsIn> = [];
  const note = (text: string, posting: number): void => {
    for (const chunk of chunksOf(text)) {
      const known = byChunk.get(chunk);
      if (known) {
        known.push(posting);
        continue;
      }
      const postings = [posting];
      byChunk.set(chunk, postings);
      for (const word of wordsOfChunk(chunk)) words.push({ word, postings });
    }
  };
  for (let row = 0; row < rows.count; row += 1) {
    const label = rows.labelAt(row);
    const [names, others] = textsOfVenue(Object.assign(label, rows.extrasAt(row)));
    note(names, row * 2 + 1);
    note(others, row * 2);
    for (const word of soleNameWordsOf(label.name)) words.push({ word, postings: [row * 2 + 1] });
  }
  return words;
}

type Numbers = Uint16Array | Uint32Array;

function numbersUpTo(most: number, count: number): Numbers {
  return most < 2 ** 16 ? new Uint16Array(count) : new Uint32Array(count);
}

/** One tile's words in order, each with the rows that have it. */
export class WordIndex {
  private readonly text: string;
  /** Where each word starts in `text`, and where a further one would. */
  private readonly starts: Numbers;
  private readonly postingStarts: Numbers;
  /** A row times two, plus one if the word is in its name. */
  private readonly postings: Numbers;

  constructor(rows: Rows) {
    const words = wordsIn(rows).sort((a, b) => (a.word < b.word ? -1 : 1));
    const postingCount = words.reduce((sum, { postings }) => sum + postings.length, 0);
    this.text = [...words.map(({ word }) => word), ''].join(WORD_END);
    this.starts = numbersUpTo(this.text.length, words.length + 1);
    this.postingStarts = numbersUpTo(postingCount, words.length + 1);
    this.postings = numbersUpTo(2 * rows.count, postingCount);
    let next = 0;
    words.forEach(({ word, postings }, index) => {
      for (const posting of postings) this.postings[next++] = posting;
      this.starts[index + 1] = this.startOf(index) + word.length + 1;
      this.postingStarts[index + 1] = next;
    });
  }

  /** Flags the rows that have a word which the term finds, and says whether there are any. */
  mark(term: string, isForgiving: boolean, flags: Uint8Array): boolean {
    if (isForgiving && canForgive(term)) return this.markWithinOneSlip(asForgiven(term), flags);
    let index = this.firstFrom(term);
    const first = index;
    while (this.startsWith(index, term)) this.markWord(index++, flags);
    return index > first;
  }

  /** One slip leaves a term's first two letters as they are, or else all from its fourth on. */
  private markWithinOneSlip(term: string, flags: Uint8Array): boolean {
    let isFound = false;
    const check = (index: number): void => {
      const word = this.text.slice(this.startOf(index), this.startOf(index + 1));
      if (!startsWithinOneSlip(word, term)) return;
      this.markWord(index, flags);
      isFound = true;
    };
    const head = term.slice(0, 2);
    for (let index = this.firstFrom(head); this.startsWith(index, head); index += 1) check(index);
    const tail = term.slice(3);
    for (let at = this.text.indexOf(tail); at >= 0; at = this.text.indexOf(tail, at + 1)) {
      if (this.couldBeFourthLetter(at)) check(this.wordHolding(at));
    }
    return isFound;
  }

  /** A letter missing or added before it makes it the third or the fifth. */
  private couldBeFourthLetter(offset: number): boolean {
    return this.isStart(offset - 2) || this.isStart(offset - 3) || this.isStart(offset - 4);
  }

  private isStart(offset: number): boolean {
    return offset <= 0 || this.text[offset - 1] === WORD_END;
  }

  private markWord(index: number, flags: Uint8Array): void {
    const end = this.postingStarts[index + 1] as number;
    for (let at = this.postingStarts[index] as number; at < end; at += 1) {
      const posting = this.postings[at] as number;
      flags[posting >> 1] = (flags[posting >> 1] as number) | FOUND | ((posting & 1) * IN_NAME);
    }
  }

  private startOf(index: number): number {
    return this.starts[index] as number;
  }

  private startsWith(index: number, prefix: string): boolean {
    return this.text.startsWith(prefix, this.startOf(index));
  }

  /** The first word that does not sort before the term. */
  private firstFrom(term: string): number {
    return this.firstWhere((start) => {
      for (let at = 0; at < term.length; at += 1) {
        const order = this.text.charCodeAt(start + at) - term.charCodeAt(at);
        if (order !== 0) return order > 0;
      }
      return true;
    });
  }

  private wordHolding(offset: number): number {
    return this.firstWhere((start) => start > offset) - 1;
  }

  private firstWhere(holds: (wordStart: number) => boolean): number {
    let low = 0;
    let high = this.starts.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (holds(this.startOf(middle))) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
