import type { GuideEntry } from '../shapes';

export const OUTINGS: Record<string, GuideEntry> = {
  'When to walk': {
    about: `best time to walk, best time day, time day to walk, best time for walk,
      best time to take, what time should walk, what time to walk, when should i take,
      when should i walk, morning or evening, same time every day`,
    also: 'walk, summer',
    answer:
      'A longer walk in the morning sets a dog up to rest, with a shorter one in the evening and a last trip at bedtime. The times need not be exact. In warm weather, go early and late, and leave an hour after a meal.',
  },
  'The same walk every day': {
    about: `same route, same walk, vary walk, vary route, mix up walk, walk more interesting,
      walk more fun, bored walk, sniff walk, decompression walk`,
    answer:
      'A familiar route smells new every day, and suits a nervous dog. For a change, walk it the other way round, let your dog choose the turns, or scatter treats in the grass. Ask me to plan a walk, or for a park, when you want somewhere new.',
  },
  'A day without a walk': {
    about: `skip walk, miss walk, missed walk, no walk, rest day, day off, without walk,
      walk every day, walk every single day, skip day`,
    isSetting: true,
    answer:
      'A quiet day now and then suits most dogs. Still go out for the toilet, and fill the gap with a scattered meal, a chew and a few minutes of training. For more than a day or two, ask a friend or a walker.',
  },
  'Walking with your hands full': {
    about: `walk two dog, walk 2 dog, walk both, two dog at once, both at once, double lead,
      coupler, with pushchair, with pram, with buggy, with stroller, beside pram, next to pram`,
    also: 'walk, tangled',
    answer:
      'Teach each dog to walk on a loose lead by itself first, then add the second dog or the pram somewhere quiet. Give each its own side and its own short lead. Never tie a lead to a pram.',
  },
  'A loose dog comes over': {
    about: `dog runs up, dog run up, dog running up, dog approach, loose dog, dog comes up,
      dog charges, dog rush, off lead dog, needs space`,
    answer:
      'Stay calm, keep your lead slack, and call to the owner to fetch their dog. Step in front of yours, throw a handful of treats towards the other, and walk away without running. Keep your hands out from between them.',
  },
  'Farm animals': {
    about: 'cow, cattle, livestock, sheep, horse, farmland, farm, lambing, countryside code',
    also: 'field, walk, chase',
    answer:
      'Keep your dog on a short lead near any farm animal, and go round rather than through, never between a cow and her calf. If cattle come at you, let go of the lead and leave calmly. Stand aside for horses, and reward your dog for watching you.',
  },
  'At the dog park': {
    about: 'dog park etiquette, park etiquette, dog park, park rules, park manners',
    also: 'first, time, tip',
    answer:
      'Go at a quiet hour first, watch from outside, and take the lead off once you are in. Leave toys and food at home, keep moving, pick up, and call your dog out of play that turns one-sided. It needs its vaccinations, and to come when called.',
  },
  'Where leads are a must': {
    about: `have to on lead, need to on lead, must on lead, lead law, lead rule, footpath,
      right to roam, national park, legally, allowed on beach, go on beach, beach ban, dogs banned`,
    also: 'lead, law',
    answer:
      'Rules are local, so read the signs and ask the local authority. Expect to need a lead by roads, near playgrounds and livestock, in nature reserves, and on many beaches in summer. Elsewhere, let your dog off only if it comes when called.',
  },
  'Shops and errands': {
    about: `go in shop, allowed in shop, into shop, allowed in store, tie up, outside shop,
      outside store, garden centre, in supermarket, into supermarket, take shopping, leave outside`,
    orElse: 'supermarket, shopping, errands',
    answer:
      'Each shop decides, and food shops mostly say no, so look for a sign or ask at the door. Do not leave your dog tied up outside, where it can be stolen or frightened, or in the car. Home is the better place for it during errands.',
  },
  'Crowds and events': {
    about: `festival, concert, parade, fete, carnival, crowd, busy market, christmas market,
      farmers market, football match, to wedding, at wedding, busy street, city centre, bbq,
      barbecue`,
    isSetting: true,
    answer:
      'Noise, heat and a forest of legs are hard on most dogs, so a sitter is often kinder. If yours is at ease in busy places, check that dogs are allowed, keep it short, bring water and watch for dropped food. Leave when it stops taking treats.',
  },
  'Children on the lead': {
    about: 'son walk, daughter walk, child walk, kid walk, teenager walk, hold lead',
    answer:
      'An adult answers for the dog, and a child can rarely hold one that bolts or deal with a loose one. Go along, with a second lead in your own hand. A sensible teenager can take a calm dog on a route that you have practised together.',
  },
  'Anywhere new': {
    about: 'first visit, take everywhere',
    orElse: 'can i take, can i bring, can we take, can we bring, okay to take, okay to bring',
    isSetting: true,
    answer:
      'Check first that dogs are allowed, and on what terms. Walk beforehand, go at a quiet hour, and bring a short lead, water, bags, a mat and treats. Keep the first visit brief, and leave if your dog cannot settle.',
  },
  Swimming: {
    about: `swim, beach, pool, life jacket, paddle, beach day, seaside, paddleboard, paddleboarding,
      paddle board, kayak, canoe, boat, sailing, life vest, like water, waves`,
    orElse: 'sea, lake, river, stream, pond',
    answer:
      'Not every dog can swim, and flat-faced and short-legged ones need a life jacket. Let yours wade in by itself where the water is calm, bring drinking water, and rinse and dry afterwards. Keep out of currents, and of any water with a scum on it.',
  },
  'Running and hiking': {
    about: `run with, running with, jog, hike, hiking, canicross, cycle with, bike with, mountain,
      5k, 10k, go running, take running, start running, running partner, parkrun, cycling,
      alongside bike, hill walk, backpacking, marathon`,
    answer:
      'Build up over weeks, on soft ground and in the cool of the day, with a harness and water. Let your dog set the pace, and check the paws afterwards. Flat-faced breeds should not run distances.',
    forPuppy:
      'Wait with runs, jumps and long hikes until the joints have grown: about a year for a small dog, and eighteen months or more for a large one. Until then, keep to short walks and free play. Flat-faced breeds should not run distances at any age.',
  },
};
