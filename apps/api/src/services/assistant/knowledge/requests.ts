import type { Phrases, Rule } from './shapes';

/** What makes a sentence a question or a request. */
export const ASKING: Phrases = `how, what, when, where, which, why, who, should, can, could, would, will, may, tip, advice, advise, idea,
      suggest, suggestion, recommend, recommendation, fancy, there, best, good, need, want, looking for, way to,
      tell me, okay, safe, normal, worth, allowed, thoughts, guide, or, vs, teach, train, training, schedule,
      checklist, hate, not let, not like, do i, do dog, do you, assist, ate, not use, not go, not sit, not stay,
      anyone, whens, lets, plan, show, find, help with, recs, make me, give me, get me,
      hack, pointers, opinion, wondering, better, yes or no, question`;

/** Without one of these, a sentence may only tell what happened. A meal is judged by what was eaten. */
export const ASKING_OUTRIGHT: Phrases = `how, what, why, which, tip, advice, idea, recommend, suggest, best, better, worth, vs,
      teach, train, training, should, do i, do we, do dog, do puppy, do you, can i, can we, can he,
      can she, can they, can dog, can puppy, can you, when can, when do, when to, where, okay to,
      okay for, it okay, safe, normal, ate, way to, that okay, before or after, recipe, games for,
      hack, pointers, thoughts, opinion, suggestion, recommendation, recs, yes or no, or not,
      who can, when will, when it, anyone know, wondering, want to stop, want him to, need to stop,
      when that,
      there fix, there trick, things to do`;

/** Asks for advice, even where a kind of place is named. */
export const ASKING_HOW: Phrases = `how often, how long, how much, how many, how to, why, tip, advice, etiquette, teach,
      train him, train her, train dog, train puppy, what age, when can, when should, should i,
      behave, prepare, what should, what to, safe for, okay for, okay to, bad for, do i need,
      do i have to, is it okay, where should dog sleep, where should puppy, worth, good for them,
      good idea, good for dog or, where should i put, where do i put, pros, should bring,
      should pack, should know, what do i ask, what to ask, what questions, sitter or, or sitter`;

/** Asks for advice, even where the words would fit a plan for a walk. */
export const ASKING_FOR_ADVICE: Phrases = `how to, why, tip, advice, what do i do, what should i do, do i need, do dog, way to,
      best time, it normal, it bad, it better, walk better`;

const WALKED: Phrases =
  'walk, walked, walkies, km, kilometre, kilometer, mile, distance, minute, step, stats';
const PAST: Phrases = 'have i walked, last month, last week';
const DOG: Phrases = 'dog, puppy, she, he, they';

/** Questions that the member's own data answers. The first that holds is taken. */
export const OWN_DATA = {
  age: [
    {
      says: [
        'how old, what age, birthday, born, dog age, how many month old, how many year have',
        DOG,
      ],
      unless:
        'should, can, before, start, stop, senior, considered, human, to, for, when they, party, cake, idea, present, treat, do dog, do puppy, do they, get, dog year',
    },
    { says: ['when', 'birthday, born'] },
    {
      says: [
        'which dog older, which dog younger, who older, who younger, whos older, whos younger, oldest dog, youngest dog, which two older, which older, which younger, dog older than, dog younger than',
      ],
    },
  ],
  breed: [
    {
      says: ['what breed, which breed, what kind dog, what type dog, dog breed'],
      unless: 'best, good, should, get, suit, for',
    },
    { says: ['what breed i put'] },
  ],
  traits: [
    {
      says: [
        'what size dog, how big dog, which dog bigger, which dog smaller, dog size, energy level, dog name, dog called, about dog, me about two dog, dog profile, how many dog, which dog on, what dog on, know about dog, count as small, count as medium, count as large',
      ],
      unless:
        'dog friendly, need to know, crate, harness, collar, bed, coat, will, get, should, change, edit, add, teach',
    },
  ],
  lastWalk: [
    {
      says: [
        'last walk, last walked, latest walk, recent walk, previous walk, last go out, last went, last time we, last time i, walk last, walked last, last go for, last out, this morning walk, how long we out, last take, last took, have dog out today, have she out today, have he out today, had walk today, get walk today, we go out this morning, we go out today, walked today yet, walk yet',
      ],
      unless: 'last week, last month, should',
    },
  ],
  goal: [
    { says: ['goal, target'], unless: 'plan, route, change, set, edit, suggest' },
    {
      says: [
        'how much more, how far left, how many more, left today, left to walk, walked enough, enough today, enough exercise today, have to walk today, to go today, how much further, how much longer',
      ],
      unless: 'food, feed, eat',
    },
  ],
  walked: [
    {
      says: [
        'how far, how much, how many, how long, total, what, show, have i, have we, i, we, summary, longest, average',
        WALKED,
        'today, yesterday, this week, last week, this month, last month, so far, this year, in total, past week, weekly, 7 day, 30 day, lately, recently, longest, average',
      ],
      unless: 'should, need, good, idea, suggest, plan, where, can, hot, cold, rain',
    },
    {
      says: [
        'how far we walked, how far i walked, how far have, how many walk have, walk stats, how active have, what record walk, personal best, walk summary, walk history, walking stats, recent walks, past walks, enough exercise this, walked enough this, streak, longest walk, average walk, walking more, walking less, walk more this, walk less this, usual walk, furthest, farthest, average length, average distance, how far we go, how far i go, walks gone, walks compare, total miles, total km, total distance, do we walk, do we usually, how long we walk, how far we walk, how long i walk, how far i walk, shortest walk, walks logged, have i logged, walking progress, total for this, total this, total for last, total for today, stats',
      ],
      unless: 'should',
    },
    { says: ['show, list', 'last, past, latest', 'walks'] },
    {
      says: [
        'have i walked, more miles in, more km in, more walks, show me walk, how many times we go out',
      ],
      unless: 'should, need',
    },
  ],
  plan: [
    {
      says: [
        'plan something, plan me, plan us, minute to spare, hour to spare, hour what can we do, more km, more mile, what walk, which walk, usual route, new route, different route, round block, around block, set up walk, quick one before',
      ],
      unless: `okay, ${PAST}`,
    },
    {
      says: ['where should we go, where should i go, take', 'walk, stroll, walkies'],
      unless: 'how, when, can i, should i take, what',
    },
    {
      says: [
        'plan, suggest, route, loop, idea, where, recommend, time for, give me, give us, take us, lets, fancy, want, need, find, somewhere, decent, gentle, good, nice, quick, short, easy, new, flat, shady, minute, km, mile, map, avoid, ends, past, along, through, make, k, stays, keeps, hour, lit, quiet, tonight, tomorrow, long walk, scenic, off lead',
        'walk, walkies, stroll, route, loop, hike, circular',
      ],
      unless: `${PAST}, weather, how much, how many, how often, how long, walker, harness, warm, temperature, on lead, which lead, coat, boot, hot, cold, rain, dark, snow, teach, pull, train, vaccination, jab, eat, meal, cafe, pub, coffee, beer, lunch, buy, bring, pack, enough, okay, per day, puppy, on walk, for walks, after walk, before walk, or one, or two`,
    },
  ],
} satisfies Record<string, Rule[]>;

/** The time that a question about past walks means. The first that is named is taken. */
export const PERIODS = {
  yesterday: 'yesterday',
  'last week': 'last week',
  'last month': 'last month',
  'this month': 'this month',
  'this week': 'this week',
  'this year': 'this year',
  today: 'today',
  'on Monday': 'monday',
  'on Tuesday': 'tuesday',
  'on Wednesday': 'wednesday',
  'on Thursday': 'thursday',
  'on Friday': 'friday',
  'on Saturday': 'saturday',
  'on Sunday': 'sunday',
  'in the last 7 days': 'week, weekly, 7 day',
  'in the last 30 days': 'month, monthly, 30 day',
  'in all': 'ever, in total, altogether, overall, record, personal best',
} satisfies Record<string, Phrases>;

/** Each key is what is typed into Discover's search for the phrases beside it. */
export const VENUE_WORDS: Record<string, Phrases> = {
  'dog park':
    'dog park, dog run, dog field, dog area, play with other dog, meet other dog, paddock, secure field, enclosed field, meet other',
  'ice cream': 'ice cream, icecream, gelato',
  'pet shop': `pet shop, pet store, petshop, pet supplies, pet supply, get new, buy, sells, shop,
      store, dog bakery, sells dog, sells pet, buy dog, get dog food, harness fitted, get bags,
      get treat, get kibble, pick up dog food, pets at home, petco, petsmart, stock up,
      get dog coat, get harness, get lead, get collar, get toy, get dog bed`,
  cafe: `cafe, coffee, coffee shop, latte, espresso, cappuccino, tea, cake, brunch, breakfast,
      bakery, puppuccino, pup cup, flat white, cuppa, tea room, tearoom, americano, matcha, pastry,
      croissant, scone, work on laptop, sandwich`,
  pub: `pub, bar, beer, pint, beer garden, brewery, wine, cocktail, drink, cider, gastropub,
      inn, taproom, tavern, winery`,
  restaurant: `restaurant, lunch, dinner, eat, hungry, food place, meal out, snack, bistro, diner,
      grab food, get food, sunday roast, fish and chips, for food, night food`,
  park: `park, green space, woods, field, run around, run free, somewhere to run, place to run,
      picnic, trail, nature reserve, forest, woodland, let off, let dog off,
      let him off, throw ball, play fetch, stretch legs, greenery, oval`,
  beach: 'beach, swim, lake, paddle, splash',
  groomer: `groomer, grooming salon, grooming place, dog salon, dog wash, groomed, haircut,
      nails clipped, nails trimmed, nails done, grooming, nail trim, nail clip, self wash, wash dog,
      someone to groom, get groomed, get him groomed`,
  hotel: `hotel, hostel, guest house, bnb, campsite, camp site, accommodation, place to stay, somewhere to stay,
      stay overnight, cottage, holiday let, motel, pitch tent, campground, caravan park, holiday park`,
  boarding: 'boarding, kennels, daycare, day care, dog hotel',
  training:
    'trainer, training class, puppy class, dog school, puppy school, obedience class, training school',
  vet: 'vet',
};

/** Likewise, for what narrows a search. */
export const VENUE_CONDITIONS: Record<string, Phrases> = {
  'off leash': 'off lead, offlead, offleash, run free, without lead',
  fenced: 'fenced, fence, enclosed, secure',
  'dogs inside': 'inside, indoors, indoor',
  'outdoor seating': 'outdoor seating, outside seating, terrace, patio, sit outside, outdoor table',
  'water bowl': 'water bowl',
  'dog friendly':
    'dog friendly, pet friendly, allow dog, dog allowed, take dog, welcome dog, dog welcome, let dog in, accept dog',
};

export const CUISINES: Phrases = `pizza, burger, sushi, italian, indian, chinese, thai, mexican, japanese, vietnamese,
      greek, french, turkish, korean, spanish, vegan, vegetarian, kebab, ramen, tapas, steak,
      seafood, taco, curry`;

/** Shows that a place is wanted, and not advice. */
export const SEEKING: Phrases = `where, find, nearest, closest, near, nearby, close by, close to, around here,
      round here, around me, somewhere, anywhere, place, spot, open, show me, within, in town,
      in area, walking distance, km, mile, day out, day trip, hire, somewhere for, local,
      where does, that take dog, that allow dog, pets allowed, we can take, i can take, i can bring,
      we can bring, looking for, that take, someone to groom, quiet park, park for, i want coffee,
      i need coffee, i want beer, i need beer, fancy coffee, fancy beer, go for coffee, go for beer,
      beach how far, park how far, how far to, okay with dog, cool with dog, we could take,
      i could take, which oval, dog welcome, he can come, she can come`;

/** Kinds that are a request even without those words, unless the guide has more to say. */
export const VENUE_NOUNS: Phrases = `dog park, pet shop, pet store, cafe, coffee shop, pub, bar, beer garden, restaurant,
      park, beach, groomer, hotel, kennels, daycare, trainer, vet, off lead area, dog friendly,
      brunch, pizza, fancy coffee, fancy beer, grab coffee, get coffee, grab lunch, get lunch,
      grab dinner, paddock, secure field, brewery, campsite, boarding, puppy class, training class,
      dog wash, dog field, ice cream place, dog run, let dog in, that allow dog, coffee stop,
      pub stop, shops, sunday roast, ice cream shop, tea room, lakes, gastropub, tearoom, taproom,
      bakery, bistro, trails, woods`;

/** Asks for a place of any kind. */
export const ANY_VENUE: Phrases = `where can we sit, where can i take, where can we go, where to go, where to take,
      where can i bring, somewhere to go, places, what open, anything open, anywhere, somewhere,
      dog friendly spot, dog friendly place, spots, day out, day trip, things to do near,
      lets dog in, let dog in, allow dog, take dog to any, where do people, where do dog,
      where do other, we can take, i can take, i can bring, we can bring, where should we go,
      where should i take, where shall we go, dog where to, what nearby, what near me, what around,
      anything nearby, anything near, where welcome, where good, where nice, date night,
      where to meet, where can we meet, to do nearby, to do near, to do around, where do we go,
      place within, place near, rated place, indoor place, where people go`;

/** After one of these, words that mean nothing else name a location. */
export const BEFORE_LOCATION: Phrases =
  'near, in, at, around, round, by, close to, next to, visiting, going to';

export const FOLLOW_UPS = {
  closer: 'closer, nearer, less far, far, closest one, nearest one',
  more: 'another, other one, others, more, else, different, next one, further',
  change: 'what about, how about, instead, ones, one, those',
} satisfies Record<string, Phrases>;

export const SMALL_TALK: Phrases = `hi, hello, hey, hiya, good morning, good evening, good afternoon, thanks, thank you,
      thx, cheers, bye, goodbye, cool, great, who you, what can you, how you, real person, bot,
      what you, what can i ask, what do you do, you real, you human, you ai, ta, ty, perfect,
      brilliant, awesome, lovely, nice one, goodnight, what can assist, what can this`;
