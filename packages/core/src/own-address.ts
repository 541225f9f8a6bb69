import { MAIL_HOST, undisguise } from './email-address';
import { WordScanner, type Offsets } from './word-scanner';

// An address that is known can be found in spellings that no general rule could tell from prose.

/** What may stand between two letters of an address, once a text is reduced to its words. */
const GAPS = ['', 'dot', 'underscore', 'dash', 'plus'];
const AT = ['at', 'a t'];
const AT_MAIL_HOST = new RegExp(`@${MAIL_HOST}\\.`);
/** A name this long does not turn up inside another word by chance. */
const DISTINCT_NAME_LETTERS = 6;

/** Given where a part of an address may start in a text, it says where that part ends. */
type Reader = (text: WordScanner, from: Offsets) => Offsets;

function wordsOf(text: string): string {
  const spoken = undisguise(text).replaceAll('@', ' at ');
  return (spoken.match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');
}

function lettersOf(part: string): string[] {
  return [...wordsOf(part).replaceAll(' ', '')];
}

function pastLetters(text: WordScanner, from: Offsets, letters: string[]): Offsets {
  let reached = from;
  for (const [index, letter] of letters.entries()) {
    if (!reached) break;
    reached = text.past(index > 0 ? text.past(reached, GAPS) : reached, [letter]);
  }
  return reached;
}

/** Reads any one of these parts of an address, without their signs. */
function anyOf(parts: string[]): Reader {
  const spellings = [...new Set(parts)].map(lettersOf).filter(({ length }) => length > 0);
  return (text, from) =>
    spellings.reduce((ends, letters) => ends | pastLetters(text, from, letters), 0n);
}

/** A "+tag" in the name may be left out, and so may the host's ending. */
function readersOf(address: string): Record<'name' | 'provider' | 'host', Reader> {
  const [mailbox = '', domain = ''] = address.split('@');
  const untagged = mailbox.replace(/(?!^)\+.*/, '');
  const isDistinct = lettersOf(untagged).length >= DISTINCT_NAME_LETTERS;
  const labels = domain.split('.').slice(0, -1);
  const name = anyOf([mailbox, untagged]);
  const provider = anyOf(labels.filter((label, index) => index === 0 || label.length > 2));
  const host = anyOf([domain]);
  return {
    name: (text, from) => name(text, isDistinct ? from : from & text.wordStarts),
    provider: (text, from) => provider(text, from) & text.wordEnds,
    host: (text, from) => host(text, from) & text.wordEnds,
  };
}

/** A test of whether a reader of a text could write to the address. */
export function addressFinder(address: string): (typed: string) => boolean {
  const { name, provider, host } = readersOf(address);
  return (typed) => {
    const text = new WordScanner(wordsOf(typed));
    const named = name(text, text.anywhere);
    if (host(text, text.past(named, ['', ...AT])) || provider(text, text.past(named, AT)))
      return true;
    // "Luna, live wire" is harmless for luna@live.com, but nobody writes "gmail" by chance.
    if (!AT_MAIL_HOST.test(address)) return false;
    const providerFirst = name(text, text.past(provider(text, text.anywhere), ['', 'is ']));
    return Boolean(provider(text, text.past(named, ['', 'on '])) || providerFirst & text.wordEnds);
  };
}

/** How much of an address a username gives away. */
export function addressInUsername(username: string, address: string): 'whole' | 'name' | 'none' {
  const { name, provider } = readersOf(address);
  const text = new WordScanner(wordsOf(username));
  if (addressFinder(address)(username) || provider(text, name(text, text.anywhere))) return 'whole';
  return name(text, text.start) & text.end ? 'name' : 'none';
}
