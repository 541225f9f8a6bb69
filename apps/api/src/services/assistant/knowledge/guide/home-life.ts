import type { GuideEntry } from '../shapes';

export const HOME_LIFE: Record<string, GuideEntry> = {
  Bonding: {
    about: `bond, bonding, like me, trust me, build trust, gain trust, prefers, favourite person,
      favorite person, good owner, keep happy, make happy`,
    answer:
      'Be the one who brings good things: meals, short lessons, games and unhurried walks. Let your dog come to you, stop stroking when it moves away, and keep the days predictable. It takes weeks or months rather than days.',
  },
  'Stroking, hugging and lifting': {
    about: `hug, cuddle, cuddly, belly rub, way to pick up, how to pick up, how to lift,
      how to hold, carry everywhere, affectionate, kiss dog, like kisses, how to pet, massage,
      like being held, like being picked up, like being petted`,
    also: 'puppy',
    answer:
      'Most dogs prefer a stroke on the chest or shoulder to a hug. Stop after a few seconds, and see whether yours asks for more. Lift with one arm under the chest and one under the rear, never by the legs or scruff, and let even a tiny dog walk and sniff for itself.',
  },
  'A second dog': {
    about: `second dog, 2 nd dog, get another dog, get friend, get puppy when, second puppy,
      companion, two puppy, 2 puppy, same litter, littermate, third dog, sibling, as second dog,
      live together, two male, two female`,
    answer:
      'Get a second dog because you want one, once the first is grown, trained and fond of other dogs; it rarely cures loneliness, and doubles the costs. Two puppies at once are hard, since each needs walks, lessons and time alone. Let them meet on neutral ground first.',
  },
  'A puppy and an older dog': {
    about: `puppy and old, puppy and older, puppy with older, puppy with old, pester,
      leave older dog alone, terrorise, terrorize, annoy older, annoying older, bother older,
      bully older, older dog growl, older dog hate, dog hate puppy, dog not like puppy,
      dog ignore puppy, jealous puppy, accept puppy`,
    also: 'puppy, older',
    isHabit: true,
    answer:
      'Give the older dog a place that the puppy cannot reach, and its own walks, meals and time with you. Step in before it has to, and lead the puppy to a toy or a nap. Do not scold a warning growl, and part them when you cannot watch.',
  },
  'Christmas and other feasts': {
    about: `christmas tree, xmas tree, christmas, xmas, bauble, tinsel, decorations, halloween,
      trick or treat`,
    isSetting: true,
    answer:
      'Keep walks and meals at their usual times, and give your dog a quiet room away from guests and the door. Fence off the tree, hang decorations high, and keep presents and sweets out of reach: chocolate, raisins and xylitol are poisonous.',
  },
  'Birthdays and presents': {
    about: `birthday party, birthday idea, birthday present, celebrate, gotcha day, gift,
      present for, spoil`,
    orElse: 'birthday',
    answer:
      'A long walk somewhere new, a game with one good dog friend and a treat hidden in a cardboard box make a fine day. For a cake, shape some wet food and top it with plain yoghurt. Keep your own cake, candles and balloons out of reach.',
  },
  'Choosing a name': {
    about: `good name, name idea, names for, name for, name suggestion, should name,
      should call puppy, what to name, what to call, pick name, choose name, cute name, puppy names`,
    answer:
      'Choose one or two syllables that you are happy to call across a park, and that sound like no cue and nobody at home. Pippa, Juno, Maple, Otto, Fig and Ziggy all carry well.',
  },
  'Taking pictures': {
    about: `good photo, nice photo, better photo, take photo, take picture, good picture, good pic,
      photograph, selfie, pose, look at camera`,
    answer:
      'Get down to your dog’s eye level, in daylight and without a flash. Hold a treat just above the lens, take a burst, and pay after every try. After a walk is the easiest time.',
  },
  'Music and television': {
    about: `music, radio, tv on, watch tv, dog tv, white noise, podcast, light on, leave radio,
      leave tv, leave music`,
    orElse: 'tv',
    also: 'leave, out, like',
    answer:
      'Quiet, steady sound, such as soft music or talk radio, masks noises from outside and helps some dogs rest. Some like to watch a screen, and others are wound up by it. Neither takes the place of company.',
  },
  'What a dog costs': {
    about: `dog cost, puppy cost, cost per month, monthly cost, cost owning, budget, save money,
      afford`,
    orElse: 'cost, price, expensive',
    answer:
      'Prices vary a lot by place and by the size of the dog, so ask for a few local quotes. Add up food, insurance, yearly vet care, grooming, and a walker or holiday care, and put something aside each month for the unexpected.',
  },
  'Renting with a dog': {
    about: 'landlord, renting, rental, tenancy, lease',
    isSetting: true,
    answer:
      'Ask before you sign or get the dog, and have the answer in writing. A reference from an earlier landlord, proof of training and insurance, and an offer to pay for cleaning all help. A tenants’ association can tell you your rights where you live.',
  },
  'A garden for a dog': {
    about: `dog friendly garden, dog proof, garden safe, safe garden, plants safe, safe plants,
      yard safe, leave in garden, leave in yard, sleep outside, live outside, outdoor kennel,
      dog house`,
    answer:
      'A garden needs a sound fence, shade and water, and no slug pellets, cocoa mulch or open compost. Roses, sunflowers and rosemary suit it; yew, foxglove, rhododendron and spring bulbs are poisonous. Bring your dog in when you go out, and at night.',
  },
  'Changes at home': {
    about: `moving in, moved in, new partner, new boyfriend, new girlfriend, new job, new routine,
      change routine, divorce, renovation, building work, back to school, new schedule`,
    isSetting: true,
    answer:
      'Keep meals, walks and the sleeping place as they were, and shift any times by a quarter of an hour a day. Let a new person be the one who feeds and plays. Give your dog a quiet retreat, and a few weeks.',
  },
  'Meeting people': {
    about: `meet people, meet new people, meet stranger, stranger pet, people pet, people touch,
      say hello to people, say hello to everyone, greet everyone, greet people, overly friendly,
      over friendly, loves everyone, runs up to people`,
    answer:
      'Let a greeting happen only after a sit and your say-so, keep it to a few seconds, and reward walking past most people. Your dog should be the one to approach. It is fine to say no to a stranger who wants to stroke it.',
  },
  'Finding other owners': {
    about: `other owner, other dog owner, dog people, walking group, group walk, walking buddy,
      dog meetup, dog community`,
    answer:
      'The Match tab shows dogs near you whose owners would like to meet, and Feed shows what they are up to. The same park at the same hour, or a class, soon brings familiar faces too. Meet for the first time in a public place, for a walk side by side.',
  },
  'Chips, insurance and the law': {
    about: 'microchip, chip, id tag, tag, insurance, licence, license, dog tax, law, insure',
    orElse: 'register',
    answer:
      'Many places require a microchip, a tag, a licence or liability insurance; your local authority can say which, and where leads are a must. Put your surname, address and phone number on the tag, and keep the chip’s details current with its register. Compare health insurance by its lifetime cover and exclusions.',
  },
  'Flats and moving house': {
    about: `apartment, small flat, in flat, moving house, move house, new house, new home, new flat,
      no garden, we moved, just moved, studio, high rise, neighbours below, shared garden, city dog,
      city living, settle in new`,
    isSetting: true,
    answer:
      'Regular outings and something to do matter more than floor space. When you move, keep the same bed, food and times, set up a quiet corner first, use the lead until the area is familiar, and update the tag and the chip.',
  },
  'Using this app': {
    about: `app, cancel, username, subscription, account, upload, profile, premium, password,
      change goal, set goal, edit goal, record walk, track walk, add dog, add another dog,
      add second dog, delete walk, log walk, start walk, notification, daily goal, change photo,
      log out`,
    isSetting: true,
    answer:
      'Profile, at the top of every tab, holds your dogs, username, plan, settings and account. Walk records walks and sets the daily goal, Discover and Map find places, Match finds friends, and the plus in Feed shares a photo.',
  },
  'Choosing a dog': {
    about: `best breed, good breed, which breed, what breed, breeder, rescue or, boy or girl,
      male or female, family dog, leave mum, leave mother, leave litter, for first time owner,
      first time dog owner, good with kid, good with children, for family, good pet, right breed,
      adopt or, dog should get, smartest breed, breeds, choose between, pick of litter,
      choose puppy, choose dog`,
    answer:
      'Choose by the exercise, grooming and company that you can give every day, not by looks. Meet the mother and ask for the parents’ health tests, or let a shelter match you with an adult whose nature is known. A puppy should stay with its litter until eight weeks.',
  },
  'A clean home': {
    about: `wash bed, wash dog bed, wash bedding, wash toy, clean toy, house smell, smell of dog,
      hair off, hair out, fur off, fur out, stain, hair on sofa, hair on couch, hair on clothes,
      smell out carpet, pee smell out, pee out carpet, best vacuum, best hoover, vacuum for,
      house clean, floors clean, car clean, car smell, sofa smell, clean collar, wash collar,
      wash harness, wash lead, stinky collar, smelly collar, keep car clean, seat cover,
      rid pee smell, rid smell, rid hair, sofa clean, couch clean, carpet clean, protect sofa,
      protect floor`,
    also: 'sofa, car, carpet, clothes, pee, poo',
    answer:
      'Put washable covers on seats and sofas. Wash them, bedding, fabric collars and soft toys weekly, hot and with an unscented detergent, and dry them fully. A damp rubber glove lifts hair from fabric. Use an enzyme cleaner on accidents, since others leave a scent that a dog still finds.',
  },
  'A breed’s nature': {
    about: `temperament, breed traits, bred for, high maintenance, dna test, dna kit, what mix,
      mixed with`,
    answer:
      'What a dog was bred for hints at what it enjoys: herding, scenting, fetching, digging or company. Dogs of one breed still differ a lot, so go by the one in front of you. A breed club can tell you more, and a DNA test gives a fair guess at a mix.',
  },
};
