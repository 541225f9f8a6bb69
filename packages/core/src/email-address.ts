const NAME_END = String.raw`[\p{L}\p{N}_+-]`;
const LABEL = String.raw`[\p{L}\p{N}-]{1,63}`;
const ANY_DOT = String.raw`(?:\.| \. | dot )`;
const WORD_END = String.raw`(?![\p{L}\p{N}])`;

// Endings that are also everyday words ("it", "me", "at") would catch ordinary sentences.
const USUAL_ENDING = `(?:com|net|org|edu|gov|info|io|co|eu|uk|de|fr|fi|nl|ch|se|dk|pl|es|ca|au|nz|jp|br)${WORD_END}`;
const MAIL_HOST =
  '(?:gmail|googlemail|outlook|hotmail|yahoo|icloud|aol|proton|protonmail|gmx|posteo|yandex|t-online)';

/** The looser the spelling, the more the host must look like a real one. */
const SPELLINGS = [
  // name@host.anything
  String.raw`${NAME_END}@(?:${LABEL}\.){1,8}\p{L}{2}`,
  // name @ host . com
  `${NAME_END}(?:@ ?| @ )(?:${LABEL}${ANY_DOT}){1,8}${USUAL_ENDING}`,
  // name @host.com, but not a handle such as @rex.de
  `${NAME_END} @(?:${LABEL}\\.){1,8}(?:com|net|org)${WORD_END}`,
  // name at host dot com
  `${NAME_END}(?: at | @)(?:${LABEL}${ANY_DOT}){0,7}${LABEL} dot ${USUAL_ENDING}`,
  // name at gmail.com
  String.raw`${NAME_END}(?: at | ?@ ?)${MAIL_HOST}${ANY_DOT}\p{L}{2}`,
].map((pattern) => new RegExp(pattern, 'u'));

function undisguise(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?[([{<] ?(?:at|@) ?[)\]}>] ?/g, '@')
    .replace(/ ?[([{<] ?(?:dot|\.) ?[)\]}>] ?|。/g, '.');
}

/** Whether a reader would see an e-mail address in the text. Handles and "@ the park" are none. */
export function containsEmailAddress(text: string): boolean {
  const plain = undisguise(text);
  return SPELLINGS.some((spelling) => spelling.test(plain));
}

function wordsOf(text: string): string[] {
  return undisguise(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** How much of an address a username gives away. A "+tag" in the address may be left out. */
export function addressInUsername(username: string, address: string): 'whole' | 'name' | 'none' {
  const [mailbox = '', host = ''] = address.split('@');
  const spell = (part: string): string => wordsOf(part).join('(?:dot)?');
  const name = `(?:${spell(mailbox)}|${spell(mailbox.replace(/(?!^)\+.*/, ''))})`;
  const letters = wordsOf(username).join('');
  if (new RegExp(`${name}(?:at)?${spell(host)}`).test(letters)) return 'whole';
  return new RegExp(`^${name}$`).test(letters) ? 'name' : 'none';
}
