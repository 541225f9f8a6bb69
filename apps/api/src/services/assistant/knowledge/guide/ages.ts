import type { GuideEntry } from '../shapes';

export const AGES: Record<string, GuideEntry> = {
  'A new puppy or rescue': {
    about: `new puppy, getting puppy, bring home, bringing home, first week, first day, puppy proof,
      rescue, adopt, new dog, first dog, checklist, coming home, first time owner, settling in,
      puppy home, dog home, bring him home, bringing him home, picking up puppy, pick up puppy,
      collect puppy, 3 3 3, settle in, decompress, shopping list, foster, new owner,
      puppy essentials, before puppy, rescue to settle, to settle in, puppy next week,
      puppy arrives, puppy tomorrow, puppy soon, puppy next month`,
    also: 'need, buy, prepare',
    isSetting: true,
    answer:
      'Have a bed, bowls, the food that it knows, a harness, a tag, chews and a gate ready, and put cables, medicine and plants out of reach. Keep the first weeks quiet and regular, and let the dog come to you; a rescue may take months to settle. Register with a vet in the first days.',
  },
  Socialising: {
    about: `socialise, socialize, socialisation, socialization, first walk, puppy go outside,
      take puppy out, puppy outside, puppy class, start walking, puppy meet, first proper walk,
      first outing, first time out, allowed out, before jabs, before vaccinations, go for walks yet,
      socialising, socializing, puppy meet other, training class, puppy school, puppy party,
      puppy vaccinated, puppy go to park, puppy to park, puppy go out, puppy go for walk,
      puppy go on walk, choose puppy class`,
    answer:
      'The weeks up to about four months count most: let your puppy meet people, sounds, surfaces and calm, vaccinated dogs, briefly and with treats. Until your vet says that the vaccinations allow walks, carry it about. With an older dog, go the same way, more slowly. A small class that trains with rewards is well worth it.',
  },
  'Teething and growing up': {
    about: `teething, baby teeth, puppy teeth, stop growing, fully grown, full grown, full size,
      adolescent, adolescence, teenage, how big will, grow, puppy calm down, when calm down,
      dog calm down, mature, puppy stage, puppy phase, forgotten everything, forgotten training,
      getting bigger, adult size, regression, chill out, mellow, puppy lose teeth, adult teeth,
      milk teeth, become adult, considered adult, teenager phase, fear period, grow out,
      settle down with age`,
    isHabit: true,
    answer:
      'Adult teeth come in from three to seven months, when a chilled rubber toy is welcome. Small dogs are grown at about a year, and large ones at up to two. In between comes an adolescence in which lessons seem forgotten: stay patient and keep rewarding.',
  },
  'Old dogs': {
    about: `senior, old dog, older dog, elderly, ageing, aging, getting old, getting older,
      old age, old boy, old girl, lifespan, life expectancy, how long live, slowing down,
      considered senior, how long do live, life span, getting on somewhat, dog slow down,
      easier for old, golden years, geriatric, how long will live, live longer, shorten walk,
      keep old dog, keep older dog, keep senior, senior year, keep old dog fit, keep comfy,
      oldie, count as old`,
    orElse: '10 year old, 11 year old, 12 year old, 13 year old, 14 year old',
    isSetting: true,
    answer:
      'Large dogs count as old from about seven and mostly live to between eight and twelve; small ones from about ten, and often reach fifteen. Keep walks shorter but regular, feed a little less if the waist goes, lay rugs on slippery floors, and add a soft bed, a ramp and gentle nose games. Have a check-up twice a year, since slowing down can be pain.',
  },
  'A home for an old dog': {
    about: `ramp, dog steps, pet steps, slippery, laminate, hardwood, wood floor, wooden floor,
      stroller, pram, buggy, orthopaedic, orthopedic, memory foam, going deaf, deaf dog,
      hand signal, bed for old, bed for older, bed for senior, bed for elderly, comfy bed,
      hard hearing, house easier, onto sofa, onto bed, somewhat deaf, dog deaf, old dog get in,
      old dog into, senior dog get in, comfiest bed`,
    also: 'old, senior, older',
    answer:
      'Lay runners on slippery floors, keep nails short, and give a thick, low bed out of draughts. A ramp with grip is kinder than steps for the car or sofa; lay it flat first and lead over it with treats. A stroller lengthens outings, and hand signals serve when hearing fades.',
  },
  'A puppy’s day': {
    about: `puppy schedule, puppy routine, daily routine, daily schedule, routine for, schedule for,
      puppy blues, enforced nap, overtired, day schedule, schedule for puppy, need routine,
      much play, how long play, wake window`,
    orElse: 'routine, schedule',
    also: 'puppy, week',
    answer:
      'Repeat one round all day: toilet, then a meal, a game or a short lesson, toilet again, and an hour or two of sleep somewhere quiet. A young puppy manages about an hour awake. The first weeks tire everyone, and it does get easier.',
  },
  'Age in human years': {
    about: 'human year, dog year',
    answer:
      'As a rough guide, a dog’s first year counts as fifteen of ours and the second as nine. Each one after that counts as four for a small dog, five for a medium one and six or seven for a large one.',
  },
};
