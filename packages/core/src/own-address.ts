import { MAIL_HOST, undisguise } from './email-address';

// An address that is known can be found in spellings that no general rule could tell from prose.

/** What may stand between two letters of an address, once a text is reduced to its words. */
const GAP = ' ?(?:(?:dot|underscore|dash|plus) ?)?';
const WORD_START = String.raw`(?<![^ \d])`;
const WORD_END = String.raw`(?![^ \d])`;
/** A name this long does not turn up inside another word by chance. */
const DISTINCT_NAME_LETTERS = 6;

function wordsOf(text: string): string {
  const spoken = undisguise(text).replaceAll('@', ' at ');
  return (spoken.match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');
}

function lettersOf(part: string): string[] {
  return [...wordsOf(part).replaceAll(' ', '')];
}

/** A pattern for any one of these parts of an address. It holds none of their signs. */
function anyOf(parts: string[]): string {
  const spellings = parts.map((part) => lettersOf(part).join(GAP)).filter(Boolean);
  return spellings.length > 0 ? `(?:${spellings.join('|')})` : '(?!)';
}

/** A "+tag" in the name may be left out, and so may the host's ending. */
function patternsOf(address: string): Record<'name' | 'provider' | 'host', string> {
  const [mailbox = '', host = ''] = address.split('@');
  const untagged = mailbox.replace(/(?!^)\+.*/, '');
  const start = lettersOf(untagged).length < DISTINCT_NAME_LETTERS ? WORD_START : '';
  const labels = host.split('.').slice(0, -1);
  return {
    name: start + anyOf([mailbox, untagged]),
    provider: anyOf(labels.filter((label, index) => index === 0 || label.length > 2)) + WORD_END,
    host: anyOf([host]) + WORD_END,
  };
}

/** Whether a reader of the text could write to the address. */
export function spellsAddress(text: string, address: string): boolean {
  const { name, provider, host } = patternsOf(address);
  const spellings = [`${name} ?(?:a ?t ?)?${host}`, `${name} ?a ?t ?${provider}`];
  // "Luna, live wire" is harmless for luna@live.com, but nobody writes "gmail" by chance.
  if (new RegExp(`@${MAIL_HOST}\\.`).test(address))
    spellings.push(`${name} ?(?:on )?${provider}`, `${provider} (?:is )?${name}${WORD_END}`);
  return new RegExp(spellings.join('|')).test(wordsOf(text));
}

/** How much of an address a username gives away. */
export function addressInUsername(username: string, address: string): 'whole' | 'name' | 'none' {
  const { name, provider } = patternsOf(address);
  const words = wordsOf(username);
  if (spellsAddress(username, address) || new RegExp(`${name} ?${provider}`).test(words))
    return 'whole';
  return new RegExp(`^${name}$`).test(words) ? 'name' : 'none';
}
