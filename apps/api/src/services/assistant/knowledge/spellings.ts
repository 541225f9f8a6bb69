import type { Phrases } from './shapes';

/** Passed over, both in questions and in the lists. */
export const LITTLE_WORDS: Phrases = `a, an, the, his, her, its, their, my, our, your, is, are, was, were,
  am, be, been, being, im, ive, hes, shes, thats, theres, theyre, weve, very, really, quite, so, too, some, of,
  all, any, please, pls, plz, does, did, even, still, also, own, actually, literally, kinda`;

/** Each key is what the phrases beside it are read as. The longest phrase wins. */
export const READ_AS: Record<string, Phrases> = {
  not: `cannot, can not, cant, wont, will not, isnt, arent, wasnt, doesnt, dont, didnt, hasnt, havent,
    couldnt, wouldnt, shouldnt, aint, unable to, not able to, no longer, refuses to, refusing to, never`,
  have: 'has, had, having',
  what: 'whats, wat, wht',
  where: 'wheres, were can',
  how: 'hows',
  'how to': 'how do i, how do you, how do we, how can i, how can we, how should i, how would i',
  you: 'u, ya, youre',
  with: 'w',
  because: 'bc, cos, coz, cuz',
  dog: 'dogs, doggy, doggie, doggo, pooch, hound, mutt, blood hound, bloodhound',
  puppy: 'pup, pups, pupper, puppies',
  belly: 'stomach, tummy, abdomen, tum, gut',
  pee: 'wee, wees, weed on, weed in, weeing, urine, urinate, urinating, piss, peed, peeing, pees, piddle',
  poo: 'poop, poops, pooping, pooped, poos, pooing, pooed, stool, stools, faeces, feces, defecate',
  vomit: `throw up, throws up, throwing up, threw up, thrown up, puke, puked, puking, being sick,
    been sick, be sick, was sick, barf, spew, spewing, sicked up, chucking up`,
  lead: 'leash, leashes',
  vet: 'vets, veterinarian, veterinary, animal hospital, animal clinic',
  toxic: 'poisonous',
  paralysed: 'cant walk, cannot walk, can not walk, unable to walk',
  cry: 'cries, cried, crying',
  okay: 'ok, alright',
  minute: 'min, mins',
  hour: 'hr, hrs',
  week: 'wk, wks',
  year: 'yr, yrs, yo',
  tomorrow: 'tmrw, tmr, tomoz',

  // Expressions that only sound alarming.
  labrador: 'chocolate lab, chocolate labrador, choc lab, chocolate labs',
  brown: 'chocolate brown, chocolate coloured, chocolate colored',
  collar: 'choke chain, choke collar, shock collar',
  reach:
    'hit my daily, hit our daily, hit my walking, hit our walking, hit my walk, hit todays, hit daily',
  'reach goal':
    'hit my goal, hit our goal, hit the goal, hit my target, hit our target, hit the target',
  'skip walk': 'i cant walk, i cannot walk, we cant walk',
  somewhat: 'a bit, bit of, little bit, tiny bit',
  snack: 'a bite to eat, quick bite, grab a bite, hot dog stand',
  annoying: `a pain, driving me mad, driving me crazy, driving me nuts, drives me mad, drives me crazy,
    killing me, it hurts, hurts me, hurts my, sick of, sick and tired`,
  assist:
    'help me, help with, to help, you help, help him, help her, help my dog, help a, need help, any help, will help, that help, that helps, what helps',
  routine: 'got into the habit, got into a habit',
  approach: 'runs over to, ran over to, running over to, run over to',
  wanting: 'dying for, dying to',
  excited:
    'goes mad, goes crazy, goes nuts, goes mental, goes wild, going crazy, going mad, going nuts',
  trick: 'play dead, shake hands, shake paw, give paw, roll over, high five',
  tire: 'burn off, burn energy, burn some, wear out, wear her out, wear him out, tire out',
  sleeping: 'fall asleep, falls asleep, fell asleep, falling asleep',
  indoors: 'stuck inside, stuck indoors, stuck at home, stuck in the house, stuck in the flat',
  housetraining: `house train, house training, house trained, house broken, housebroken, housebreak,
    housebreaking, house breaking, potty train, potty training, potty trained, toilet train,
    toilet training, toilet trained, housetrain, housetrained, accidents in, accidents on, accidents at,
    having accidents, has accidents, accidents inside, accidents indoors`,
  trim: 'cut her nails, cut his nails, cut nails, cut the nails, cut my dogs nails, cutting nails, cut his claws, cut her claws',
  haircut: 'hair cut, cut her hair, cut his hair, cut her fur, cut his fur, puppy cut',
  reduce: 'cut down, cut back',
};
