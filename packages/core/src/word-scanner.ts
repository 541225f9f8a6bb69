/** A set of offsets in a text, with a bit for each: `|` joins two sets, and `&` keeps what they share. */
export type Offsets = bigint;

/**
 * Reads words from many offsets at once, so that each step takes time in proportion to the text. It
 * is for patterns that come from a member: as a regular expression, one would take many milliseconds
 * to compile, and could backtrack for minutes.
 */
export class WordScanner {
  readonly start: Offsets = 1n;
  readonly end: Offsets;
  readonly anywhere: Offsets;
  readonly wordStarts: Offsets;
  /** A digit ends a word as a space does. */
  readonly wordEnds: Offsets;
  private readonly found = new Map<string, Offsets>();

  constructor(private readonly words: string) {
    this.end = 1n << BigInt(words.length);
    this.anywhere = this.before('');
    this.wordEnds = this.where((offset) => /[ \d]/.test(words[offset] ?? ' '));
    this.wordStarts = this.start | (this.wordEnds << 1n);
  }

  /** Reads on past a space, if there is one, and then past any one of the options. */
  past(from: Offsets, options: string[]): Offsets {
    const atSpace = from & this.before(' ');
    const starts = (from ^ atSpace) | (atSpace << 1n);
    let reached = 0n;
    for (const option of options)
      reached |= (starts & this.before(option)) << BigInt(option.length);
    return reached;
  }

  private before(letters: string): Offsets {
    const offsets =
      this.found.get(letters) ?? this.where((offset) => this.words.startsWith(letters, offset));
    this.found.set(letters, offsets);
    return offsets;
  }

  private where(holds: (offset: number) => boolean): Offsets {
    let bits = '0b';
    for (let offset = this.words.length; offset >= 0; offset -= 1)
      bits += holds(offset) ? '1' : '0';
    return BigInt(bits);
  }
}
