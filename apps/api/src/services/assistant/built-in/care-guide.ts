import { anyOf } from './phrases';

/** What a healthy dog does and its owner would rather it did not. Each has an entry below. */
export const HABITS = anyOf(`
  (?<!(his|her)_)(bark|howl|pull|chew|nip|jump|shed|moult)(s|p?ing)? bored (wont|doesnt)_(come|listen|sit|stay)
`);

export interface CareEntry {
  topic: RegExp;
  advice: string;
  /** Ailments are often told in the same words as this topic: "which food for pancreatitis". */
  isBodily?: true;
}

/** The first topic that a question names answers it. No entry may name a medicine or a dose. */
export const CARE_GUIDE: CareEntry[] = [
  {
    topic: anyOf('(toilet|potty|house)_?(train|break)* (pee|wee|poo)*~(indoors|inside|house)'),
    isBodily: true,
    advice:
      'Take your dog out after every sleep, meal and game, and reward it on the spot. Clean up accidents without scolding. A young puppy needs a trip outside every hour or two.',
  },
  {
    topic: anyOf('pull* heel loose_(lead|leash) (lead|leash)_train*'),
    advice:
      'Stand still whenever the lead goes tight, and move on when it slackens. Reward your dog for walking beside you, and practise somewhere quiet first.',
  },
  {
    topic: anyOf('bark* howl*'),
    advice:
      'Work out what sets the barking off, and put distance or a curtain between your dog and it. Reward quiet moments. Shouting tends to make it worse.',
  },
  {
    topic: anyOf('chew(s|ing)? nip* mouthing pup*~bit(es|ing)'),
    advice:
      'Put tempting things out of reach and keep a few chew toys about. Swap calmly when your dog takes the wrong thing, and praise the right choice.',
  },
  {
    topic: anyOf('alone crate*'),
    advice:
      'Build up time alone, or in a crate, from a few minutes, with a bed, water and something to do. Walk first. Try not to leave an adult dog for more than about four hours, and a puppy for much less.',
  },
  {
    topic: anyOf('(trim|clip|cut)*~(nail|claw)s? (nail|claw)s?~(trim|clip|cut|long)*'),
    isBodily: true,
    advice:
      'Trim nails about once a month, or when they click on the floor. Take off only the tip, well short of the pink part, and reward each paw.',
  },
  {
    topic: anyOf('(brush|clean)*~teeth (teeth|tooth)_?(brush|clean|paste)*'),
    isBodily: true,
    advice:
      'Brush daily if you can, with a soft brush and toothpaste made for dogs, never your own. Start with a few seconds and build up.',
  },
  {
    topic: anyOf('bath* wash* shampoo*'),
    isBodily: true,
    advice:
      'Most dogs need a bath only every month or few, or when dirty. Use lukewarm water and dog shampoo, keep it out of eyes and ears, then rinse and dry well.',
  },
  {
    topic: anyOf('brush* shed* moult* groom(ing)?'),
    isBodily: true,
    advice:
      'Brush a short coat weekly, and a long or curly one most days. Check behind the ears and under the legs, where mats start.',
  },
  {
    topic: anyOf(
      'feed* fed meals? food kibble treats? water how_(much|often|many)_(\\w+_)+(eat|drink)',
    ),
    isBodily: true,
    advice:
      'Feed a complete dog food for your dog’s age, in the amount on the pack: two meals a day for an adult, three or four for a puppy. Keep treats few, change foods over a week, and always leave fresh water out.',
  },
  {
    topic: anyOf('hot heat* summer cool cold winter snow* freezing'),
    isBodily: true,
    advice:
      'In heat, walk early or late, carry water, test the pavement with your hand, and never leave a dog in a car. In cold, keep walks shorter and rinse salt off paws.',
  },
  {
    topic: anyOf('(the|a|on|by)_trains? bus(es)? trams? metro subway underground public_transport'),
    advice:
      'Rules differ, so check with the operator: many ask for a lead, and some for a muzzle, a carrier or a ticket. Start with a short ride at a quiet hour, and keep your dog off seats and escalators.',
  },
  {
    topic: anyOf('(in|by|the)_car car_(trip|ride|journey)s? travel* road_trip driving'),
    advice:
      'Secure your dog with a harness or a crate, start with short trips, and stop every two hours for water and a stretch. Never leave a dog in a parked car.',
  },
  {
    topic: anyOf(
      'sociali* introduc* (meet*|get_along_with|friends_with)_(other|new)_(dogs|people)',
    ),
    advice:
      'Meet new dogs and people on neutral ground, briefly, with a slack lead and room to move away. Walking side by side is easier than meeting face to face.',
  },
  {
    topic: anyOf(
      'give_(a_|his_|her_)?paw train(ing|ed)? teach* recall tricks? jump* commands? listen come_(back|when) (wont|doesnt|(dog|puppy|him|her)_to)_(come|sit|stay|settle|lie_down)',
    ),
    advice:
      'Practise one thing for a few minutes, several times a day. Reward the moment that your dog gets it right, and add distance and distractions slowly.',
  },
  {
    topic: anyOf('bored* games? toys entertain* (keep*)~(busy|occupied) stimulat* enrich*'),
    advice:
      'Hide a few treats to sniff out, serve a meal in a puzzle toy, or teach a trick. Rotate toys so that they stay interesting.',
  },
  {
    topic: anyOf(
      'exercise walks?_(a|per)_day tire_(\\w+_){0,2}out how_(often|long|far|much|many)~(should|can|does|need)~walk*(?!_today) how_(many|much)_walk*~(day|need)',
    ),
    isBodily: true,
    advice:
      'Most adult dogs do well on one to two hours a day, over at least two outings. Puppies, old dogs and flat-faced breeds need shorter, gentler walks.',
  },
];
