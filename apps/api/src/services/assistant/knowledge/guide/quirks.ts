import type { GuideEntry } from '../shapes';

export const QUIRKS: Record<string, GuideEntry> = {
  'Licking people': {
    about: `lick me, lick face, lick feet, lick hand, lick people, lick guest, lick everyone,
      lick us, lick visitor, lick baby, lick kid, kisses`,
    also: 'face, why, stop',
    isHabit: true,
    answer:
      'Licking is a greeting, and it gets attention and a taste of salt. To have less of it, turn away without a word, then reward a sit or offer a toy to hold. If your dog licks itself or things over and over, consult a veterinarian.',
  },
  'Howling along': {
    about: 'howl along, siren, sing',
    orElse: 'howl at, why howl, why do howl',
    isHabit: true,
    answer:
      'Sirens, singing and instruments sound like another dog’s call, and some dogs answer. To have less of it, play the sound softly and reward quiet. If your dog howls when it moves or is touched, or for no reason that you can see, consult a veterinarian.',
  },
  'Rolling in smells': {
    about: 'roll in, rolling in, roll on grass, rub on carpet, roll around, roll on carpet',
    also: 'poo, fox, smelly, stink, why',
    isHabit: true,
    answer:
      'Dogs seem to enjoy wearing a strong smell. Watch for the long sniff and the dropped shoulder, and call yours away then for a good reward. Afterwards, rub dog shampoo into the spot before you wet it, and rinse well.',
  },
  'Making a nest': {
    about: `circle before, before lying down, before lie down, scratch bed,
      scratch at bed, dig bed, dig at bed, dig in bed, dig blanket, burrow, under duvet,
      under blanket, under cover, sleep on back, curl up, dig on sofa, dig at sofa, dig on couch,
      dig at couch, dig on bed, dig at carpet, like blanket, need blanket, spin before,
      before laying down, turn around before`,
    also: 'sleep, why',
    isHabit: true,
    answer:
      'Circling, scratching and burrowing are how dogs make a bed warm and snug. Give yours a loose blanket of its own, which it can easily get out of. If it cannot get comfortable, consult a veterinarian.',
  },
  'Carrying things about': {
    about: `bring me, brings us, carry toy, carry kibble, carry food, carry shoe, carry around,
      take food to, take kibble to, hide treat, hide toy, hide chew, hide bone, stash, hoard,
      greet with toy, bury chew, bury treat, bury toy, bury food`,
    also: 'why, shoe',
    isHabit: true,
    answer:
      'Many dogs carry something when they are excited, and take food to where they feel at ease, or save it for later. Keep a toy by the door, feed in a quiet corner, and swap anything of yours for a treat.',
  },
  'Scent and greetings': {
    about: `sniff bum, sniff butt, sniff each other, sniff crotch, sniff people, kick back,
      kick grass, kick dirt, kick ground, kick up grass, scratch ground, spin before poo,
      circle before poo`,
    also: 'why, poo, pee, leg, bum, butt, crotches',
    answer:
      'Scent tells a dog who someone is and where they have been, and circling or kicking at a toilet spot leaves a message of its own. Allow a few seconds of sniffing, then call your dog on and reward it.',
  },
  'Senses and feelings': {
    about: `see colour, see color, colour blind, color blind, see in dark, sense smell, sense time,
      tell time, feel guilt, feel guilty, guilty, emotion, feelings, miss me, miss us, remember me,
      forget me, dog remember, understand word, understand me, understand what, many words,
      mirror, dream, head cock, cock head, whiskers, dog smile, how smart,
      intelligent, know when, sense when, what time it`,
    also: 'head, talk, holiday',
    answer:
      'Dogs live by their noses, hear far more than we do, and see blue and yellow best, even in dim light. They dream, read our tone and routines, learn dozens of words and remember people for years. They feel joy, fear and attachment; the “guilty” look is an answer to our voice, not remorse. If your dog seems confused, consult a veterinarian.',
  },
};
