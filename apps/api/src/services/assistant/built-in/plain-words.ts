import { anyOf, without } from './phrases';

const LITTLE_WORDS = anyOf(`
  a an the i im id me my we us our you your it its is are am be was do does did can could should
  would will have to for in on at by of or with within about there that thats this what whats which
  when how any some all very much many really just again lot please good best nice need* want* like
  tell today tonight tomorrow now later \\w{0,6}days? hi hello hey thanks \\d*
`);

export const DOG_WORDS = anyOf('dog* pup* pets? he she him his her them their');

/** Whether the text holds nothing but these phrases and the little words between them. */
export function saysOnly(words: string, phrases: RegExp[]): boolean {
  return without(words, [...phrases, LITTLE_WORDS]).trim() === '';
}
