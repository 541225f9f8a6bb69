/** Letters that stand for another one, although Unicode gives them no accent to take off. */
// prettier-ignore
const SAME_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'e',
  ŋ: 'n', ς: 'σ', ґ: 'г', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي',
  ک: 'ك',
};

/** How letters are spelled out on a keyboard that lacks them. */
// prettier-ignore
const LATIN_SPELLINGS: Record<string, string> = {
  'a\u0308': 'ae', 'o\u0308': 'oe', 'u\u0308': 'ue', 'a\u030a': 'aa', ø: 'oe', æ: 'a', đ: 'dj',
  а: 'a', б: 'b', в: 'v', г: 'g', ґ: 'g', д: 'd', ђ: 'dj', е: 'e', є: 'ye', ж: 'zh', з: 'z',
  'и\u0306': 'y', и: 'i', і: 'i', ј: 'j', к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o',
  п: 'p', р: 'r', с: 's', т: 't', ћ: 'c', у: 'u', ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', џ: 'dz',
  ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
  ου: 'ou', α: 'a', β: 'v', γ: 'g', δ: 'd', ε: 'e', ζ: 'z', η: 'i', θ: 'th', ι: 'i', κ: 'k', λ: 'l',
  μ: 'm', ν: 'n', ξ: 'x', ο: 'o', π: 'p', ρ: 'r', σ: 's', ς: 's', τ: 't', υ: 'y', φ: 'f', χ: 'ch',
  ψ: 'ps', ω: 'o',
};

function replacing(table: Record<string, string>): (text: string) => string {
  const keys = new RegExp(Object.keys(table).join('|'), 'g');
  return (text) => text.replace(keys, (key) => table[key] ?? key);
}

const unifyLetters = replacing(SAME_LETTERS);
const spellInLatin = replacing(LATIN_SPELLINGS);

const BACKTICK = 0x60;
const FIRST_BEYOND_ASCII = 0x80;
const LAST_LATIN = 0x24f;
const APOSTROPHES = /[`´‘’‛′ʹʻʼʽ＇׳]/g;
// Accents, Hebrew and Arabic vowel points, and invisible characters. The vowel signs of Indic
// scripts and the voicing marks of kana tell words apart, so they stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1dc0-\u1dff\ufe00-\ufe0f\u00ad\u200c-\u200f\u2060]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export const PUNCTUATION = /[^\p{L}\p{N}\p{M}' ]+/gu;

function simplify(decomposed: string): string {
  return unifyLetters(decomposed.replace(IGNORED, ''))
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .normalize('NFC');
}

type Spellings = [plain: string, spelledOut?: string];

function spellAnyScript(text: string): Spellings {
  const decomposed = text.replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase();
  const plain = simplify(decomposed);
  const latin = spellInLatin(decomposed);
  return latin === decomposed ? [plain] : [plain, simplify(latin)];
}

const latinLetters: (Spellings | undefined)[] = new Array(LAST_LATIN + 1);

/**
 * The ways to type a text without case or accents: "Grüne" is "grune" and then "gruene", and
 * "Кафе" is "кафе" and then "kafe". Punctuation stays, with every apostrophe as `'`.
 */
export function spellingsOf(text: string): string[] {
  // Latin letters do not depend on their neighbours, so each is worked out only once.
  const lower = text.toLowerCase();
  let plain = '';
  let spelledOut = '';
  let done = 0;
  for (let at = 0; at < lower.length; at += 1) {
    const code = lower.charCodeAt(at);
    if (code < FIRST_BEYOND_ASCII && code !== BACKTICK) continue;
    if (code > LAST_LATIN) return spellAnyScript(text) as string[];
    const letter = (latinLetters[code] ??= spellAnyScript(lower.charAt(at)));
    const before = lower.slice(done, at);
    plain += before + letter[0];
    spelledOut += before + (letter[1] ?? letter[0]);
    done = at + 1;
  }
  const rest = lower.slice(done);
  return plain === spelledOut ? [plain + rest] : [plain + rest, spelledOut + rest];
}

/** Each spelling as bare words with single spaces, so that whole names can be compared. */
export function foldedForms(text: string): string[] {
  return spellingsOf(text).map((spelling) =>
    spelling.replace(PUNCTUATION, ' ').replace(/'/g, '').replace(/ +/g, ' ').trim(),
  );
}
