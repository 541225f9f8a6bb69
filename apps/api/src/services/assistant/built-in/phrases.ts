/**
 * Matches any of these whole phrases in folded text that has one clause a line. Phrases are
 * separated by white space. Within one, `_` stands for a space, `~` for a gap of up to four words,
 * `*` for any ending, and the rest is a regular expression.
 */
export function anyOf(phrases: string): RegExp {
  const choices = phrases
    .trim()
    .replace(/\s+/g, '|')
    .replaceAll('~', '\\s(?:\\w+\\s){0,4}')
    .replaceAll('_', ' ')
    .replaceAll('*', '\\w*');
  return new RegExp(`\\b(?:${choices})\\b`, 'm');
}

/** The phrases as a part of a longer one. */
export function oneOf(phrases: string): string {
  return `(${phrases.trim().replace(/\s+/g, '|')})`;
}

/** What is left of the text once these phrases are taken out. */
export function without(text: string, phrases: RegExp[]): string {
  return phrases
    .reduce((rest, phrase) => rest.replace(new RegExp(phrase, 'gm'), ''), text)
    .replace(/^ +| +(?= |$)/gm, '');
}

/** Goes before a verb that tells of the dog only where the member is not its subject. */
export const NOT_THE_MEMBER = '(?<!\\b(i|we|ive|weve|im)_(just_|have_|already_|really_)?)';
