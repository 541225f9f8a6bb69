// All that the assistant knows is in this folder, as plain lists that need no programmer to correct.

/**
 * Words and phrases with commas between them. Case, accents and typos do not matter. A plain word
 * finds all its forms ("bleed" finds "Bleeding"); one with an ending ("fitting") finds only itself.
 * `spellings.ts` says which little words are passed over, and that "not" stands for "can't" and "won't".
 */
export type Phrases = string;

/** It holds when the question has a phrase from each list of `says`, close together. */
export interface Rule {
  says: Phrases[];
  /** A phrase from this list, anywhere in the question, cancels the rule. */
  unless?: Phrases;
}

export interface GuideEntry {
  /** The question must name one of these. */
  about: Phrases;
  /** Vaguer words, such as "dinner". They count only where no entry is named, and the vet comes first. */
  orElse?: Phrases;
  /** These only help to choose between entries. */
  also?: Phrases;
  /** Owners tell of it without asking anything: "She barks at the postman." */
  isHabit?: true;
  /** It is often only the setting of a question, so any other subject comes first. */
  isSetting?: true;
  /** The answer is free, and links the vets nearby. */
  isHealth?: true;
  answer: string;
  /** In place of `answer`, for a dog under a year. */
  forPuppy?: string;
}
