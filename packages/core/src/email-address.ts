const NAME_END = String.raw`[\p{L}\p{N}_+-]`;
const LABEL = String.raw`[\p{L}\p{N}-]{1,63}`;
const ANY_DOT = String.raw`(?:\.| \. | dot )`;
const WORD_END = String.raw`(?![\p{L}\p{N}])`;

// Endings that are also everyday words ("it", "me", "at") would catch ordinary sentences.
const USUAL_ENDING = `(?:com|net|org|edu|gov|info|io|co|eu|uk|de|fr|fi|nl|ch|se|dk|pl|es|ca|au|nz|jp|br)${WORD_END}`;
export const MAIL_HOST =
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
  // name@gmail
  `${NAME_END}@${MAIL_HOST}${WORD_END}`,
].map((pattern) => new RegExp(pattern, 'u'));

export function undisguise(text: string): string {
  return text
    .normalize('NFKD')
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

const MASK = '[address hidden]';
/** Enough for "ada dot lane at mail dot example dot co dot uk". */
const MOST_WORDS_IN_ADDRESS = 12;

/** The text with each shortest run of words that holds an address hidden, and the rest as typed. */
export function maskEmailAddresses(text: string, holdsAddress = containsEmailAddress): string {
  if (!holdsAddress(text)) return text;
  const kept: string[] = [];
  for (const word of text.split(/(?<=\s)(?=\S)/)) {
    kept.push(word);
    const last = kept.slice(-MOST_WORDS_IN_ADDRESS);
    if (!holdsAddress(last.join(''))) continue;
    let count = 1;
    while (!holdsAddress(last.slice(-count).join(''))) count += 1;
    kept.splice(-count, count, MASK + word.slice(word.trimEnd().length));
  }
  const masked = kept.join('');
  return holdsAddress(masked) ? MASK : masked;
}
