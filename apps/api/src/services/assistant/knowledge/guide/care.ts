import type { GuideEntry } from '../shapes';

export const CARE: Record<string, GuideEntry> = {
  Brushing: {
    about: 'brush, comb, groom, matted, mats, matting, tangle, knot, haircut, detangle',
    also: 'coat, fur, often, hair',
    answer:
      'Brush a short coat weekly, a double coat two or three times a week, and a long or curly one daily, down to the skin. Keep it short and pay in treats. Curly coats need a clip every six to eight weeks. Leave tight mats to a groomer, since scissors catch skin.',
  },
  Shedding: {
    about: 'shed, moult, molt, dog hair, fur everywhere, hair everywhere, shave, undercoat',
    isHabit: true,
    answer:
      'Brush daily while the coat changes in spring and autumn, with an undercoat rake for a double coat, which should not be shaved. A damp rubber glove lifts hair from furniture. For bare patches, consult a veterinarian.',
  },
  Bathing: {
    about:
      'bath, bathe, wash, shampoo, shower, smelly, stink, muddy, mud, fox poo, skunk, blow dry, dog smell',
    also: 'often, hate, human, paw, poo',
    answer:
      'Bathe when your dog is dirty or smelly; every month or three suits most. Use lukewarm water, a non-slip mat and a shampoo made for dogs, keep it out of eyes and ears, and rinse and dry well. Plain water does for mud. A smear of food on the tiles helps a reluctant dog.',
  },
  Nails: {
    about: 'nail, claws, trim, dewclaw, clipper',
    also: 'paw',
    answer:
      'Trim about every three or four weeks, or when the nails click on the floor. Take only the tip, well short of the quick, and thin slivers from dark nails. Start with touching paws for treats, then do one nail a day. A groomer can show you.',
  },
  Teeth: {
    about:
      'teeth, tooth, toothbrush, toothpaste, dental, brush teeth, brush dog teeth, clean teeth, bad breath, plaque, tartar',
    answer:
      'Brush daily if you can, with a soft brush and a toothpaste made for dogs, never your own. Start by letting your dog lick it from a finger. Dental chews help a little. For bad breath or brown teeth, consult a veterinarian.',
  },
  'Ears, eyes and wrinkles': {
    about:
      'clean ear, clean dog ear, ear cleaning, wrinkle, fold, tear stain, clean eye, clean face',
    also: 'ear, eye, face, skin, nose',
    answer:
      'Look weekly, and wipe only what you can see with damp cotton wool; put nothing down the ear. Wipe skin folds daily and dry them well. For redness, a smell or discharge, consult a veterinarian.',
  },
  'Hot weather': {
    about:
      'hot, heat, heatwave, summer, keep cool, cool down, warm weather, pavement, sunscreen, sunny, degree, temperature, cooling',
    also: 'walk, weather, day, paw',
    answer:
      'If your dog is panting hard, drooling or unsteady now, pour cool water over it and phone a vet at once. On warm days, walk early or late, in shade and with water. Above about 20 °C (68 °F), flat-faced, old, young and heavy dogs are at risk, and above 25 °C (77 °F) any dog is. Ground too hot for your hand burns paws. Never leave a dog in a car.',
  },
  'Cold weather': {
    about:
      'cold, winter, snow, freezing, frost, icy, need coat, wear coat, jacket, jumper, sweater, boots, booties, grit, paw balm, minus, road salt',
    also: 'walk, weather, paw, degree',
    answer:
      'Small, thin-coated, young and old dogs need a coat below about 7 °C (45 °F), and shorter walks in frost. Rinse grit off the paws and dry them; balm or boots help. Keep off frozen water, and away from spilled antifreeze, which is poisonous.',
  },
  Rain: {
    about: 'rain, rainy, raincoat, wet weather, pouring',
    also: 'walk, hate, out',
    answer:
      'A short outing is enough on a wet day, with a raincoat if your dog minds the rain, and a good towel afterwards. Reward going out. Make up the rest with sniffing games indoors.',
  },
  'Walking in the dark': {
    about: 'dark, walk at night, night walk, reflective, light up',
    answer:
      'Use a light on the collar and something reflective on you both, keep to routes that you know, and keep the lead on.',
  },
  'By car': {
    about: 'car, road trip, drive, driving, seat belt, seatbelt, journey',
    also: 'travel, long, safe, trip, ride',
    answer:
      'Secure your dog in a crate or a crash-tested harness, away from airbags. Start with short trips to nice places, feed a few hours before, and stop every two hours for water and a stroll. Never leave a dog in a parked car, even for minutes: it heats up fast enough to kill.',
  },
  'By train or bus': {
    about:
      'on train, by train, take train, train ride, train journey, train trip, bus, tram, tube, subway, metro, public transport, underground, ferry, taxi, uber',
    answer:
      'Rules differ, so check with the operator: small dogs in a carrier often ride free, and larger ones may need a ticket or a muzzle. Practise on a short, quiet trip, keep the lead short, and avoid escalators.',
  },
  'Flying and borders': {
    about:
      'fly, flight, plane, airline, abroad, passport, border crossing, another country, cabin, overseas, europe, eu, international',
    answer:
      'Start months ahead. Most borders ask for a microchip, a rabies vaccination and papers from your vet; read the official rules for both directions. Airlines take only small dogs in the cabin, and many refuse flat-faced breeds in the hold.',
  },
  Holidays: {
    about:
      'holiday, vacation, travel, trip, pack, camping, going away, sitter, kennels, boarding, daycare, day care, walker, hotel, weekend away',
    answer:
      'Pack the usual food, bowls, bed, lead, bags, a towel and the vaccination record, and look up a vet where you are going. If your dog stays behind, visit the sitter, walker or kennels first, ask about insurance, and try one day or night before a longer stay.',
  },
  Swimming: {
    about: 'swim, beach, sea, lake, pool, life jacket, paddle',
    answer:
      'Not every dog can swim, and flat-faced and short-legged ones need a life jacket. Let yours wade in by itself where the water is calm, bring drinking water, and rinse and dry afterwards. Keep out of currents, and of any water with a scum on it.',
  },
  'Running and hiking': {
    about:
      'run with, running with, jog, hike, hiking, canicross, cycle with, bike with, mountain, 5k, 10k, agility',
    answer:
      'Build up over weeks, on soft ground and in the cool of the day, with a harness and water. Let your dog set the pace, and check the paws afterwards. Flat-faced breeds should not run distances.',
    forPuppy:
      'Wait with runs, jumps and long hikes until the joints have grown: about a year for a small dog, and eighteen months or more for a large one. Until then, keep to short walks and free play. Flat-faced breeds should not run distances at any age.',
  },
  Exercise: {
    about:
      'exercise, how much walk, how long walk, how often walk, how many walk, how far walk, how far can, how far should, walk a day, walk per day, enough walk, walk enough, long should walk, often should i walk, long should i walk, one walk, best time to walk, walk before, walk after, skip walk, need walk',
    also: 'need, day, daily, much, long, minute, walk',
    answer:
      'Most adult dogs need one to two hours a day, over two or more outings with time to sniff; working breeds need more, and flat-faced ones less. Leave an hour or more between a meal and hard exercise.',
    forPuppy:
      'A puppy needs short, gentle outings at its own pace: as a rough guide, five minutes for each month of age, once or twice a day, with free play and plenty of sleep. No runs, long hikes or repeated jumps until it is grown.',
  },
  Sleep: {
    about: 'sleep, nap, at night, through night, wake up, wakes me, bedtime, first night',
    also: 'hour, much, cry, whine, early',
    answer:
      'Adult dogs rest for twelve to fourteen hours a day. A last trip outside, a steady bedtime and a dark, quiet place help with nights and early mornings. If your dog’s sleep changes, consult a veterinarian.',
    forPuppy:
      'Puppies sleep for eighteen to twenty hours a day, and need quiet naps. For the first nights, keep the bed beside yours, and make toilet trips brief and dull. Most sleep through by about four months.',
  },
  'A new puppy or rescue': {
    about:
      'new puppy, getting puppy, bring home, bringing home, first week, first day, puppy proof, rescue, adopt, settle in, new dog, first dog, checklist, coming home, first time owner',
    also: 'need, buy, prepare',
    answer:
      'Have a bed, bowls, the food that it knows, a harness, a tag, chews and a gate ready, and put cables, medicine and plants out of reach. Keep the first weeks quiet and regular, and let the dog come to you; a rescue may take months to settle. Register with a vet in the first days.',
  },
  Socialising: {
    about:
      'socialise, socialize, socialisation, socialization, first walk, puppy go outside, take puppy out, puppy outside, puppy class, start walking, puppy meet',
    answer:
      'The weeks up to about four months count most: let your puppy meet people, sounds, surfaces and calm, vaccinated dogs, briefly and with treats. Until your vet says that the vaccinations allow walks, carry it about. With an older dog, go the same way, more slowly.',
  },
  'Teething and growing up': {
    about:
      'teething, baby teeth, puppy teeth, stop growing, fully grown, full grown, full size, adolescent, adolescence, teenage, how big will, grow',
    answer:
      'Adult teeth come in from three to seven months, when a chilled rubber toy is welcome. Small dogs are grown at about a year, and large ones at up to two. In between comes an adolescence in which lessons seem forgotten: stay patient and keep rewarding.',
  },
  'Old dogs': {
    about:
      'senior, old dog, older dog, elderly, ageing, aging, getting old, getting older, old age, old boy, old girl, lifespan, life expectancy, human year, dog year, how long live, ramp',
    answer:
      'Large dogs count as old from about seven and mostly live to between eight and twelve; small ones from about ten, and often reach fifteen. Keep walks shorter but regular, lay rugs on slippery floors, and add a soft bed, a ramp and gentle nose games. Have a check-up twice a year, since slowing down can be pain.',
  },
  'Check-ups, vaccines and parasites': {
    about:
      'vaccine, vaccination, vaccinate, jab, shots, booster, injection, check up, checkup, flea, tick, worm, deworm, wormer, neuter, spay, castrate, first season, in heat, in season, vet visit, how often vet, see vet',
    isHealth: true,
    answer:
      'Vaccines, worming, flea and tick protection and the time to neuter depend on your dog and where you live, so consult a veterinarian for a plan. Puppies start at six to eight weeks, and adults should be seen yearly. Never use a product meant for another animal.',
  },
  'Dreading the vet or the groomer': {
    about:
      'hate vet, scared vet, afraid vet, nervous at vet, hate groomer, scared groomer, handling, being touched',
    isHabit: true,
    answer:
      'At home, touch a paw or an ear for a moment and pay with a treat, a little more each day. Drop in at the practice just for treats and a fuss, book a quiet hour, and tell the staff that your dog is nervous.',
  },
  'Chips, insurance and the law': {
    about:
      'microchip, chip, id tag, tag, insurance, licence, license, dog tax, register, law, gps tracker, cost',
    answer:
      'Many places require a microchip, a tag, a licence or liability insurance; your local authority can say which, and where leads are a must. Keep the chip’s details current. Budget for food, yearly vet care and mishaps, and compare health insurance by its lifetime cover and exclusions.',
  },
  'Flats and moving house': {
    about:
      'apartment, small flat, in flat, moving house, move house, new house, new home, new flat, no garden',
    answer:
      'Regular outings and something to do matter more than floor space. When you move, keep the same bed, food and times, set up a quiet corner first, use the lead until the area is familiar, and update the tag and the chip.',
  },
  'Using this app': {
    about:
      'app, cancel, username, subscription, account, upload, profile, premium, password, change goal, set goal, edit goal, record walk, track walk',
    answer:
      'Profile, at the top of every tab, holds your dogs, username, plan, settings and account. Walk records walks and sets the daily goal, Discover and Map find places, Match finds friends, and the plus in Feed shares a photo.',
  },
};
