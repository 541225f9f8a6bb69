import { anyOf } from './phrases';

/** The first topic that a question names answers it. No entry may name a medicine or a dose. */
export const CARE_GUIDE: { topic: RegExp; advice: string }[] = [
  {
    topic: anyOf('(toilet|potty|house)_?(train|break)*'),
    advice:
      'Take your dog out after every sleep, meal and game, and reward it on the spot. Clean up accidents without scolding. A young puppy needs a trip outside every hour or two.',
  },
  {
    topic: anyOf('pull* heel loose_(lead|leash)'),
    advice:
      'Stand still whenever the lead goes tight, and move on when it slackens. Reward your dog for walking beside you, and practise somewhere quiet first.',
  },
  {
    topic: anyOf('bark*'),
    advice:
      'Work out what sets the barking off, and put distance or a curtain between your dog and it. Reward quiet moments. Shouting tends to make it worse.',
  },
  {
    topic: anyOf('chew* nip* mouthing'),
    advice:
      'Put tempting things out of reach and keep a few chew toys about. Swap calmly when your dog takes the wrong thing, and praise the right choice.',
  },
  {
    topic: anyOf('alone crate*'),
    advice:
      'Build up time alone, or in a crate, from a few minutes, with a bed, water and something to do. Walk first. Try not to leave an adult dog for more than about four hours, and a puppy for much less.',
  },
  {
    topic: anyOf('nails? claws?'),
    advice:
      'Trim nails about once a month, or when they click on the floor. Take off only the tip, well short of the pink part, and reward each paw.',
  },
  {
    topic: anyOf('teeth tooth*'),
    advice:
      'Brush daily if you can, with a soft brush and toothpaste made for dogs, never your own. Start with a few seconds and build up.',
  },
  {
    topic: anyOf('bath* wash* shampoo*'),
    advice:
      'Most dogs need a bath only every month or few, or when dirty. Use lukewarm water and dog shampoo, keep it out of eyes and ears, then rinse and dry well.',
  },
  {
    topic: anyOf('brush* shed* moult* groom(ing)?'),
    advice:
      'Brush a short coat weekly, and a long or curly one most days. Check behind the ears and under the legs, where mats start.',
  },
  {
    topic: anyOf('feed* meals? food treats? water'),
    advice:
      'Feed a complete dog food for your dog’s age, in the amount on the pack: two meals a day for an adult, three or four for a puppy. Keep treats few, change foods over a week, and always leave fresh water out.',
  },
  {
    topic: anyOf('hot summer cold winter snow*'),
    advice:
      'In heat, walk early or late, carry water, test the pavement with your hand, and never leave a dog in a car. In cold, keep walks shorter and rinse salt off paws.',
  },
  {
    topic: anyOf('car travel*'),
    advice:
      'Secure your dog with a harness or a crate, start with short trips, and stop every two hours for water and a stretch. Never leave a dog in a parked car.',
  },
  {
    topic: anyOf('sociali* introduc*'),
    advice:
      'Meet new dogs and people on neutral ground, briefly, with a slack lead and room to move away. Walking side by side is easier than meeting face to face.',
  },
  {
    topic: anyOf('train* teach* recall tricks? jump*'),
    advice:
      'Practise one thing for a few minutes, several times a day. Reward the moment that your dog gets it right, and add distance and distractions slowly.',
  },
  {
    topic: anyOf('bored* games? entertain* busy'),
    advice:
      'Hide a few treats to sniff out, serve a meal in a puzzle toy, or teach a trick. Rotate toys so that they stay interesting.',
  },
  {
    topic: anyOf('exercise how_often_(\\w+_){1,5}walk*'),
    advice:
      'Most adult dogs do well on one to two hours a day, over at least two outings. Puppies, old dogs and flat-faced breeds need shorter, gentler walks.',
  },
];
