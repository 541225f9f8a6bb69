import type { GuideEntry } from '../shapes';

export const CARE: Record<string, GuideEntry> = {
  Brushing: {
    about: `brush, comb, groom, matted, mats, matting, tangle, knot, haircut, detangle,
      groomer, slicker, first groom, burr, hand strip, best brush, which brush, what brush,
      furminator, grow back, trim hair, trim fur, trim fringe, clip at home, knotty,
      clippers for, clippers do, hair clippers, groom at home, grooming table, puppy coat,
      coat care, for brushing, fur trim, coat trim, trim coat, hair trim, clippers to,
      clippers on, need clipping, need clip, get clipped`,
    also: 'coat, fur, often, hair, ear, leg, tail, belly, eye, face',
    answer:
      'Brush a short coat weekly, a double coat two or three times a week, and a long or curly one daily, down to the skin. Keep it short and pay in treats. Curly coats need a clip every six to eight weeks. Leave tight mats to a groomer, since scissors catch skin. A puppy can first visit one at about four months, just for a wash and a tidy. A rubber brush suits short hair, and a slicker and a comb long hair.',
  },
  Shedding: {
    about: `shed, moult, molt, dog hair, fur everywhere, hair everywhere, shave, undercoat,
      clip short, clip husky, double coat, deshed, deshedding, hypoallergenic, lint roller,
      blow coat, blowing coat, loose hair, loose fur`,
    orElse: 'fur, hair',
    isHabit: true,
    answer:
      'Brush daily while the coat changes in spring and autumn, with an undercoat rake for a double coat, which should not be shaved. A damp rubber glove lifts hair from furniture. For bare patches, consult a veterinarian.',
  },
  Bathing: {
    isHabit: true,
    about: `bath, bathe, wash, shampoo, shower, smelly, stink, muddy, mud, fox poo, skunk, blow dry,
      dog smell, dryer, hairdryer, rinse, dry him, dry dog, dry off, wet dog, conditioner, wipes,
      dirty, smelling nice, smelling fresh, smell nice, smell better, rinse off, drying,
      drying coat, dry shampoo, beard, white coat, keep white, stink out, smell out fur, pong,
      keep clean, grass stain, dish soap, washing up liquid, fairy liquid, soap, sand out,
      first bath, bath time, bathtime, best towel`,
    orElse: 'towel',
    also: 'often, hate, human, paw, poo, face',
    answer:
      'Bathe when your dog is dirty or smelly; every month or three suits most. Use lukewarm water, a non-slip mat and a shampoo made for dogs, keep it out of eyes and ears, and rinse and dry well. Plain water does for mud. A smear of food on the tiles helps a reluctant dog. Bring in a dryer on its coolest setting, from a distance, with treats.',
  },
  Nails: {
    about: `nail, claws, trim, dewclaw, clipper, grinder, dremel, nail file, scratch board,
      scratchboard, pedicure, nail length, nail clippers, nail grinder`,
    also: 'paw',
    answer:
      'Trim about every three or four weeks, or when the nails click on the floor. Take only the tip, well short of the quick, and thin slivers from dark nails. Start with touching paws for treats, then do one nail a day. A groomer can show you.',
  },
  Teeth: {
    about: `teeth, tooth, toothbrush, toothpaste, dental, brush teeth, brush dog teeth, clean teeth,
      bad breath, plaque, tartar, dentastix, dental stick, dog breath`,
    answer:
      'Brush daily if you can, with a soft brush and a toothpaste made for dogs, never your own. Start by letting your dog lick it from a finger. Dental chews help a little. For bad breath or brown teeth, consult a veterinarian.',
  },
  'Ears, eyes and wrinkles': {
    about: `clean ear, clean dog ear, ear cleaning, wrinkle, fold, tear stain, clean eye,
      clean face, pluck ear, ear hair, ear care, ear cleaner, wipe eye`,
    also: 'ear, eye, face, skin, nose',
    answer:
      'Look weekly, and wipe only what you can see with damp cotton wool; put nothing down the ear, and ask a vet before plucking it. Wipe skin folds daily and dry them well. For redness, a smell or discharge, consult a veterinarian.',
  },
  'Hot weather': {
    about: `hot, heat, heatwave, summer, keep cool, cool down, warm weather, pavement,
      sunscreen, sunny, degree, temperature, cooling, paddling pool, air con, fan, sun cream,
      suncream, sunburn, humid, asphalt, tarmac, warm to walk, warm for, cool, cool coat,
      cooling vest, warm out, warm day, sunbathe, lie in sun, scorcher, hot to walk,
      air conditioning, air conditioner, sprinkler, how early`,
    also: 'walk, weather, day, paw',
    answer:
      'If your dog is panting hard, drooling or unsteady now, pour cool water over it and phone a vet at once. On warm days, walk early or late, in shade and with water. Above about 20 °C (68 °F), flat-faced, old, young and heavy dogs are at risk, and above 25 °C (77 °F) any dog is. Ground too hot for your hand burns paws. Never leave a dog in a car.',
  },
  'Cold weather': {
    about: `cold, winter, snow, freezing, frost, icy, need coat, wear coat, jacket, jumper, sweater,
      boots, booties, grit, paw balm, minus, road salt, coat in winter, heating, gritted, salted,
      clothes, fleece, snowball, pyjamas, pajamas, chilly, need jumper, sub zero, below zero,
      keep warm, warm enough, heated bed, heat pad, cold to walk, winter coat, ice balls,
      snow clumping`,
    orElse: 'coat, blanket',
    also: 'walk, weather, paw, degree, leg, snow',
    answer:
      'If your dog is shivering, stiff or drowsy now, wrap it up warm and phone a vet at once. Small, thin-coated, young and old dogs need a coat below about 7 °C (45 °F), and shorter walks in frost. Rinse grit off the paws and dry them; balm or boots help. Keep off frozen water, and away from spilled antifreeze, which is poisonous.',
  },
  Rain: {
    about: `rain, rainy, raincoat, wet weather, pouring, in rain, windy, gale, blowing gale,
      drizzle, bad weather, soggy, sleet, in wind, hate wind, wet grass, get wet, downpour`,
    also: 'walk, hate, out',
    answer:
      'A short outing is enough on a wet day, with a raincoat if your dog minds the rain, and a good towel afterwards. Reward going out. Make up the rest with sniffing games indoors.',
  },
  'Walking in the dark': {
    about: `dark, walk at night, night walk, light up, hi vis, high vis, torch, flashlight,
      led collar, light up collar, visible, reflective gear, reflective vest, reflective collar`,
    answer:
      'Use a light on the collar and something reflective on you both, keep to routes that you know, and keep the lead on.',
  },
  'By car': {
    about: `car, road trip, seat belt, seatbelt, journey, car seat, car ride, in car, on drive,
      long drive, car window, head out, car boot, into car, dog guard, car harness, car crate,
      front seat, back seat, backseat, passenger seat, in boot, car journey, car trip,
      car travel, travel crate, bark in car, drive, driving, service station, rest stop,
      motorway, boot guard, dog guard for, hatchback`,
    also: 'travel, long, safe, trip, ride, head, whine',
    answer:
      'Secure your dog in a crate or a crash-tested harness, away from airbags and with its head inside. Reward getting in and lying quietly, first with the engine off. Start with short trips to nice places, feed a few hours before, and stop every two hours for water and a stroll. Never leave a dog in a parked car, even for minutes: it heats up fast enough to kill.',
  },
  'By train or bus': {
    about: `on train, by train, take train, train ride, train journey, train trip, bus, tram,
      tube, subway, metro, public transport, underground, ferry, taxi, uber, buses, on bus,
      ticket, by rail, on coach, amtrak`,
    answer:
      'Rules differ, so check with the operator: small dogs in a carrier often ride free, and larger ones may need a ticket or a muzzle. Practise on a short, quiet trip, keep the lead short, and avoid escalators.',
  },
  'Flying and borders': {
    about: `fly, flight, plane, airline, abroad, passport, border crossing, another country,
      cabin, overseas, europe, eu, international, to france, to spain, to ireland, to canada,
      to mexico, to italy, to germany, to uk, eurotunnel, eurostar, health certificate,
      paperwork, documents, to portugal, to holland, to europe, to usa, to australia,
      take abroad, go abroad, travel abroad, to switzerland, to austria, airplane, aeroplane`,
    answer:
      'Start months ahead. Most borders ask for a microchip, a rabies vaccination and papers from your vet; read the official rules for both directions. Airlines take only small dogs in the cabin, and many refuse flat-faced breeds in the hold.',
  },
  Holidays: {
    about: `holiday, vacation, camping, going away, hotel, weekend away, camp, tent, airbnb,
      caravan, campervan, cottage, staying with, on holiday, away for, hotel room, in laws,
      visiting family, stay with family, take with us, should pack, to pack, packing, glamping,
      staycation, first holiday, go to scotland, go to wales, go to cornwall`,
    orElse: 'trip, pack, travel',
    answer:
      'Pack the usual food, bowls, bed, lead, bags, a towel and the vaccination record, and look up a vet where you are going. Ask about the house rules when you book, keep to the usual times, let your dog sleep near you, and do not leave it alone in a strange room or a tent.',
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
  Exercise: {
    about: `exercise, how much walk, how long walk, how often walk, how many walk, how far walk,
      how far can, how far should, walk a day, walk per day, enough walk, walk enough,
      long should walk, often should i walk, long should i walk, one walk, short walks or, one long,
      long walk or, minute per month, minute rule, long walk for, mile long, far for, day enough,
      minute enough, hour enough, mile enough, km enough, over exercise, much walking, walk much,
      walk far, need to walk, have to walk, hike much, walk need, go on long walk, longer walks,
      puppy walked, much to walk, far to walk`,
    orElse: 'need walk',
    also: 'need, day, daily, much, long, minute, walk',
    answer:
      'Most adult dogs need one to two hours a day, over two or more outings with time to sniff; working breeds need more, and flat-faced ones less. Leave an hour or more between a meal and hard exercise. On warm days, go early or late.',
    forPuppy:
      'A puppy needs short, gentle outings at its own pace: as a rough guide, five minutes for each month of age, once or twice a day, with free play and plenty of sleep. No runs, long hikes or repeated jumps until it is grown.',
  },
  Sleep: {
    about: `sleep, nap, through night, wake up, wakes me, bedtime, wakes up, waking, lie in, clocks,
      wakes us, wake me, up at night, up early, wakes me at, wakes us at, cry at night,
      whine at night, settle at night, early riser, wake at, puppy first night, first night home,
      first night at home, first night with`,
    orElse: 'at night, first night',
    also: 'hour, much, cry, whine, early',
    isHabit: true,
    answer:
      'Adult dogs rest for twelve to fourteen hours a day. A last trip outside, a steady bedtime and a dark, quiet place help with nights and early mornings. If your dog’s sleep changes, consult a veterinarian.',
    forPuppy:
      'Puppies sleep for eighteen to twenty hours a day, and need quiet naps. For the first nights, keep the bed beside yours, and make toilet trips brief and dull. Most sleep through by about four months.',
  },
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
  'Check-ups, vaccines and parasites': {
    about: `vaccine, vaccination, vaccinate, jab, shots, booster, injection, check up, checkup,
      flea, tick, worm, deworm, wormer, neuter, spay, castrate, first season, in heat, in season,
      vet visit, how often vet, see vet, get fixed, desex, annual check, first vet`,
    isHealth: true,
    answer:
      'Vaccines, worming, flea and tick protection and the time to neuter depend on your dog and where you live, so consult a veterinarian for a plan. Puppies start at six to eight weeks, and adults should be seen yearly. Never use a product meant for another animal.',
  },
  'Dreading the vet or the groomer': {
    about: `hate vet, scared vet, afraid vet, nervous at vet, hate groomer, scared groomer,
      handling, being touched, like vet, used to vet, vet visit less, feet touched, paws touched,
      cooperative care, terrified vet, calm at vet, prepare for vet`,
    also: 'paw, ear',
    isHabit: true,
    answer:
      'At home, touch a paw or an ear for a moment and pay with a treat, a little more each day. Drop in at the practice just for treats and a fuss, book a quiet hour, and tell the staff that your dog is nervous.',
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
  Paws: {
    about: `paw care, paw pad, paw wax, clean paw, wash paw, wipe paw, muddy paw, between pads,
      between toes, paw fur, nose balm, rinse feet, rinse paw, wash feet, wipe feet, clean feet,
      paw balm for, sandy paw, protect paw, fur on paw, hair on paw, paw hair, moisturise paw,
      paw butter, paw cleaner`,
    also: 'paw, nose, walk, grit, gritted',
    answer:
      'Rinse paws in plain lukewarm water after mud, sand or road salt, and dry between the toes. Keep the fur between the pads level with them, and use a balm made for dogs in frost. Pay each paw with a treat.',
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
  'Choosing a dog': {
    about: `best breed, good breed, which breed, what breed, breeder, rescue or, boy or girl,
      male or female, family dog, leave mum, leave mother, leave litter, for first time owner,
      first time dog owner, good with kid, good with children, for family, good pet, right breed,
      adopt or, dog should get, smartest breed, breeds, choose between, pick of litter,
      choose puppy, choose dog`,
    answer:
      'Choose by the exercise, grooming and company that you can give every day, not by looks. Meet the mother and ask for the parents’ health tests, or let a shelter match you with an adult whose nature is known. A puppy should stay with its litter until eight weeks.',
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
  Carriers: {
    about: 'carrier, backpack, sling, travel bag, bike trailer, bike basket',
    answer:
      'Choose one that is firm underneath, airy, and roomy enough to turn and lie down in. Leave it open at home with treats inside, then carry your dog for a minute at a time before a real trip. It gets warm inside, so take breaks.',
  },
  'Sticky things in the coat': {
    about: 'sap out, sap off, sap in, resin out, sticky fur, sticky coat, burrs, cleavers',
    orElse: 'out fur, out coat',
    also: 'tree, fur, coat',
    answer:
      'For tar, paint, engine oil or any chemical, phone a vet first. Soften sap or burrs with a little cooking oil, work them out with your fingers and a comb, and wash with dog shampoo. Use no solvent, and no scissors near the skin. Keep your dog from licking the spot.',
  },
  'Sitters, walkers and kennels': {
    about: `sitter, kennels, boarding, daycare, day care, walker, look after dog, dog sitting,
      pet sitting, house sitter, dog minder, dogsitter, leave with, boarding kennel, in kennels,
      stay with friend, mind dog, watch dog while, while we away, while i away, home boarding,
      stay at mums, stay at parents, stay with parents, stay with mum, sleepover, kennels or,
      or kennels, dog sitter, pet sitter`,
    also: 'holiday, away, pay, cost, find, choose',
    answer:
      'A sitter suits a dog that likes its home and its quiet; day care and kennels suit a sociable one. Meet them first, ask for insurance, references and how many dogs they take, and compare a few local prices. Try one day or night before a longer stay, and leave the usual food and your vet’s number.',
  },
  'Age in human years': {
    about: 'human year, dog year',
    answer:
      'As a rough guide, a dog’s first year counts as fifteen of ours and the second as nine. Each one after that counts as four for a small dog, five for a medium one and six or seven for a large one.',
  },
  'A breed’s nature': {
    about: `temperament, breed traits, bred for, high maintenance, dna test, dna kit, what mix,
      mixed with`,
    answer:
      'What a dog was bred for hints at what it enjoys: herding, scenting, fetching, digging or company. Dogs of one breed still differ a lot, so go by the one in front of you. A breed club can tell you more, and a DNA test gives a fair guess at a mix.',
  },
  'Choosing a vet': {
    about: `choose vet, choosing vet, pick vet, how to find vet, change vet, switch vet,
      look for in vet`,
    answer:
      'Ask owners nearby, then visit: look for calm handling, clear prices and a short journey. Find out who covers nights and weekends, and register before you need them. Ask me to find a vet, and I will list the nearest.',
  },
};
