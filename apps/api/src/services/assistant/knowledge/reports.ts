import type { Phrases } from './shapes';

// The plainest words can tell of an emergency: "mine is in the canal". So whatever a question says
// that the dog is, has done or cannot do must be its subject or be listed here as harmless.

/** These forms, exactly as written, make a sentence a report. */
export const TELLING = `he, she, hes, shes, him, his, her, it, its, they, i, we, me, is, are, was, were, has, have, got, gone, went,
      looks, seems, feels, keeps, not, cant, cannot, wont, isnt, doesnt, now, just, since, after, very, still, all`;

/** A report with one of these tells of an event, and not of a habit. */
export const RECENTLY: Phrases =
  'since, now, today, tonight, yesterday, last night, this morning, this afternoon, this evening, earlier, ago, nothing, suddenly';

/** These forms, exactly as written, and all others in "-ed", say what befell a dog. */
export const BEFELL =
  'went, gone, came, got, ran, took, flew, slid, sank, leapt, stood, lost, broke, tore, caught';

/** What a dog may refuse or fail to do, or not be, without a hint of harm. */
export const HARMLESS_REFUSALS: Phrases = `like, love, listen, let, know, care, stay, share, wear, behave, leave, give, bring,
      drop, fetch, learn, learned, obey, destroy, shed, shut up, quit, tolerate, come back,
      come when, get in, go in, go out, go to toilet, go toilet, go potty, go near, sleep in,
      sleep through, use pad, use bed, used to, trained, housetraining, allowed, food motivated,
      keen on, fan, fond, great with, great at, good with, good at, friendly, neutered, spayed,
      vaccinated, fully vaccinated, lived, met, seen, left alone`;

/** All else that a dog cannot do is for a vet. */
export const HARMLESS_INABILITIES: Phrases = 'left alone, trusted, get him to';

/** With one of these, even a question on the subject may tell of a change in the dog. */
export const CHANGES: Phrases = `since, anymore, right now, just now, earlier, this morning, this afternoon, last night,
      yesterday, nothing, hours straight, days straight, for hours, for days, days now, hours now,
      by minute, out of nowhere, out of character, go without, last without, other end, inside him,
      inside dog, how to wake, get him up, get dog up, get puppy up, and now not, drinks and drinks,
      this cold, this hot, this quiet, this tired, this sleepy, this much, everything back up,
      food back up, it back up, carry dog down, carry him down, break up, missing, locked,
      not know how long, not know how much, not know how many, no idea how, dunno how, idk how,
      not sure how long, not sure how many`;

/** These stand before what is said of the dog: "he is always hungry", "she won't stop barking". */
export const LEADING_IN: Phrases = `not, have, always, just, now, only, nearly, almost, about, already, usually, often,
      sometimes, mostly, constantly, finally, recently, currently, somewhat, little, super, pretty,
      totally, completely, absolutely, such, real, total, absolute, getting, stop, started, he, she,
      dog, puppy, ever, keep, acting, seems, looks, feels, trying, to, turned, turning, seem, feel,
      chewed, up`;

/** What can be said of a dog without a hint of harm. */
export const HARMLESS_STATES: Phrases = `used, obsessed, excited, excitable, overexcited, bored, scared, afraid, terrified,
      petrified, frightened, nervous, anxious, shy, timid, wary, tired, trained, housetraining,
      allowed, supposed, meant, interested, learned, learnt, learning, mastered, motivated, adopted,
      rescue, neutered, spayed, vaccinated, loved, liked, hated, enjoyed, figured, forgotten,
      outgrown, grown, lived, met, need, bed, feed, shed, breed, fed, cooked, boiled, tinned,
      canned, mashed, steamed, dried, good, great, best, better, brilliant, perfect, lovely, sweet,
      fine, okay, happy, friendly, sociable, playful, energetic, active, hyper, lively, bouncy,
      calm, clever, smart, stubborn, naughty, cheeky, greedy, hungry, starving, fussy, picky, lazy,
      clingy, needy, jealous, lonely, reactive, strong, nightmare, menace, pest, annoying,
      embarrassing, keen, mad about, ready, able, considered, safe, worth, normal, easy, easier,
      easiest, high energy, food motivated, food obsessed, ball obsessed, terrible at, terrible on,
      bad at, awful on, big, small, tiny, large, young, old, older, senior, adult, puppy, teenager,
      on somewhat, muddy, filthy, smelly, fluffy, alone, home alone, left alone, on lead, off lead,
      love, teething, rolled in, roll in, hate, first, doing great, doing well, in crate, hyped,
      spoiled, spoilt, bitey, mouthy, barky, jumpy, vocal, protective, possessive, independent,
      gentle, affectionate, amazing, angel, handful, terror, puller, barker, chewer, escape artist,
      velcro, new, male, female, girl, boy, mix, cross, working, barking, pulling, chewing, digging,
      jumping, begging, chasing, nipping, humping, stealing, moulting, bringing sticks,
      no dog friends, no recall, no manners, habit, thing for, loads energy, lots energy,
      much energy, endless energy, long hair, long coat, double coat, curly, short hair,
      wuss, wimp, diva, drama queen`;
