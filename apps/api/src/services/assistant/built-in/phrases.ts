/**
 * Matches any of these whole phrases in folded text. Phrases are separated by white space, `_`
 * stands for a space within one, `*` for any ending, and the rest is a regular expression.
 */
export function anyOf(phrases: string): RegExp {
  const choices = phrases.trim().split(/\s+/).join('|');
  return new RegExp(`\\b(?:${choices.replaceAll('_', ' ').replaceAll('*', '\\w*')})\\b`);
}
