import type { GuideEntry } from '../shapes';

export const BEHAVIOUR: Record<string, GuideEntry> = {
  Barking: {
    about: `bark, yap, woof, doorbell, door goes, knock at door, teach quiet, quiet on command,
      quiet command, bark at night, bark when i leave, bark at tv, bark at dog on tv, barky,
      gobby, shut up, vocal, alert barking, excited at door, excited at window, delivery guy,
      amazon guy, delivery driver`,
    orElse: 'postman, mailman, postie, neighbour complain',
    also: 'postman, mailman, window, door, neighbour, noise, quiet, stop, everything',
    isHabit: true,
    answer:
      'Find what sets the barking off and take away what you can, for instance by covering the window. Play the sound softly, reward quiet, and teach going to a mat when the doorbell rings. Shouting sounds like joining in. More sniffing and chewing leave less energy for it.',
  },
  'Whining for attention': {
    about: `whine, attention seeking, for attention, demand, whinge, paw me, nudge me, pester me,
      nose under hand, nudge hand`,
    also: 'paw',
    isHabit: true,
    answer:
      'First check for a need: the toilet, water, company or rest. If it is only for attention, look away and reward the first quiet moment, every time. If the whining or pawing is new or you cannot see why, consult a veterinarian.',
  },
  'Being left alone': {
    about: `alone, separation, when i leave, when we leave, when i go out, by himself, by herself,
      full time, lonely, left at home, left home, leave at home, home all day, bark when alone,
      bark when left, bark when we out, howl when left, howl when i leave, cry when i leave,
      when left, how long can leave, work day, back to office, back to work, 9 to 5, leave for hour,
      work long hours, another room, other room, pick up keys, get ready to leave, by itself,
      leave for day, leave overnight, pop out, when i gone, while i gone, work shifts, hour shifts`,
    orElse: `at work, leave dog, leave puppy, leave him, leaving him, when i out, when we out,
      i work, shifts, while i work`,
    also: 'home, hour, long, anxiety, bark, howl, cry, left, leave',
    isHabit: true,
    answer:
      'Most adult dogs manage about four hours alone; for longer, arrange a visit or day care. Build up from seconds, after a walk and with a stuffed toy, and come back before your dog frets. A camera shows how it goes. Real panic needs a qualified behaviourist.',
    forPuppy:
      'A young puppy can be alone only for minutes, and an older one for an hour or two. Start with stepping out of the room while it has a stuffed toy, and come back before it frets. Build up slowly, and arrange company for working days.',
  },
  Chewing: {
    about: `chew, destroy, destructive, shred, gnaw, wreck, rip up, destuff, tear up, tears apart,
      eat furniture, eat sofa, eat skirting, eat shoes, bitter apple`,
    orElse: 'skirting, baseboard, shoe',
    also: `shoe, teething, table leg, chair leg, furniture, sofa, slipper, table, cushion, stop,
      everything, shoes, bed, couch, rug, carpet, skirting, lead, harness, door, wall, book`,
    isHabit: true,
    answer:
      'Dogs need to chew, so put shoes and cables out of reach and keep a few safe chews on offer. Swap calmly, and praise chewing the right thing. More company and sniffing games help a bored dog. If a piece may have been swallowed, phone a vet.',
  },
  'Play biting': {
    about: `bite, nip, mouthing, mouthy, nibble, play biting, bitey, land shark, bite lead,
      grab lead, going for ankle, goes for ankle, going for feet, goes for feet, attack feet,
      attack ankle, trouser leg, dressing gown, grab clothes, grab sleeve, sharp teeth,
      play rough with me, roughhouse, tug lead, chew lead, chew hand, chew me, bite hand, lead tug`,
    also: 'hand, leg, face, ankle, feet, finger, puppy, play, stop, sleeve, kid',
    isHabit: true,
    answer:
      'Offer a toy before the teeth reach you. When they touch skin, stop the game for a few seconds, calmly and every time, and never play with bare hands. Wild biting often means that a nap is due. Biting with stiffness or growling needs a qualified behaviourist.',
  },
  'Jumping up': {
    about:
      'jump, greet, leap at, leap on, all four paws, four on floor, bowls people over, launches',
    also: 'guest, people, visitor, up, excited, stranger, door',
    isHabit: true,
    answer:
      'Turn away when your dog jumps, and give attention only with four paws on the floor. Ask for a sit before every greeting, or scatter a few treats on the ground. Use a lead or a gate when guests come, and ask them to do the same.',
  },
  Digging: {
    about: 'dig, dug, holes, bury, hole',
    also: 'garden, yard, lawn, flowerbed',
    isHabit: true,
    answer:
      'Give the digging a place: a sandpit with toys buried in it. Fence off the beds, lead your dog to the pit when it starts elsewhere, and do not leave it bored in the garden. In summer, offer a cool spot to lie in.',
  },
  'Begging and counter surfing': {
    about: `beg, counter, worktop, steal food, from table, off table, bin, trash, counter surf,
      stares while we eat, while we eat, food off, scrounge, off plate, raid bin, raiding bin,
      lick dishwasher, lick plate, grab food, snatch food, take food from, nick food,
      stop asking for food, watching us eat, paws on counter, paws on table`,
    also: 'dinner, food, kitchen, eat, paw',
    isHabit: true,
    answer:
      'It goes on as long as it sometimes pays. Keep worktops clear and the bin shut away, and let nobody feed from the table. Give your dog a stuffed toy on its own mat while you cook and eat.',
  },
  'Lunging at dogs or people': {
    about: `reactive, reactivity, lunge, aggressive, aggression, bark at other dog, bark at dog,
      growl at other dog, growl at dog, growl at stranger, not like other dog, hate other dog,
      kick off at, snap at other dog, bark at people, bark at stranger, excited at other dog,
      around other dog, sees other dog, sees another dog, past other dog, pass other dog,
      frustrated greeter`,
    also: 'lead, walk, other dog, stranger',
    isHabit: true,
    answer:
      'Keep enough distance for your dog to notice the other and still take food, and reward each calm look. Turn away before it boils over, and do not punish growling, which is a warning that you want to keep. A reward-based behaviourist can help; if it is new, consult a veterinarian.',
  },
  Guarding: {
    about: `guard, growl, possessive, resource guarding, jealous, not share, hog toy, snap when,
      growl when, protective of me, protective of us, overprotective, protective over`,
    also: 'food, bowl, toy, bone',
    isHabit: true,
    answer:
      'Let your dog eat and chew in peace, and do not take things by force or punish a growl. Walk past and toss something better, so that your coming is good news. Keep children away from a guarding dog, and ask a qualified behaviourist early.',
  },
  Chasing: {
    about: `chase, prey drive, squirrel, herd, goes after, go after, attack mop, attack broom,
      around bikes, around cars, around joggers, around traffic, lunge at car, lunge at bike,
      bark at bike, bark at car, round up, rounding up`,
    orElse: 'rabbit, deer, bird, pigeon, jogger, skateboard',
    also: 'bike, car, jogger, bird, rabbit, cyclist',
    isHabit: true,
    answer:
      'Chasing rewards itself, so use a lead or long line wherever it could happen, and always near roads and livestock. From a distance, reward looking back at you. Give the urge an outlet with tug or fetch.',
  },
  Escaping: {
    about: `escape, bolt, door dash, jump fence, gets out, run out door, high fence,
      high should fence, high should garden fence, fence height, tall fence, under fence,
      escape artist, houdini, sneak out, slips out, dart out, rush out, barge through, climb fence,
      dig out, run out gate, out gate, out front door, door open, run away from home,
      jump over fence, jump gate`,
    isHabit: true,
    answer:
      'Mend gaps, put a gate behind the front door, and reward waiting at every doorway. Do not leave your dog alone in the garden. Keep the tag and the microchip’s details up to date.',
  },
  'A lost dog': {
    about: 'lost dog, dog lost, goes missing, gets lost, stray',
    answer:
      'Stay near where you last saw your dog, and call calmly rather than chase. Tell the microchip register, local vets, shelters and the dog warden, and post a photo in local groups. Any vet can scan a found dog for a chip.',
  },
  'Fireworks and thunder': {
    about: `firework, thunder, thunderstorm, storm, loud noise, bonfire, new year, nye, 4th july,
      thundershirt, calming vest, noise sensitive, guy fawkes, diwali, july 4, bangs`,
    also: 'scared, calm, afraid, terrified',
    isHabit: true,
    answer:
      'Walk before dark, close windows and curtains, put some music on, and let your dog hide in a den or stay by you. Comforting does no harm. In quiet months, play recordings softly with treats. For strong fear, consult a veterinarian well ahead.',
  },
  'Fear and shyness': {
    about: `scared, afraid, fear, fearful, nervous, shy, timid, anxious, anxiety, frightened,
      confidence, vacuum, hoover, terrified, at hoover, at vacuum, attack hoover, attack vacuum,
      petrified, spooked, skittish, wary, scaredy, confident, freaks out at, startle, hates men,
      hates strangers, not like strangers, not like men, worried by, phobia, freaked out by,
      scared noise, used to traffic, used to noise, hate vacuum, hate hoover, scared smoke alarm,
      petrified smoke alarm`,
    also: 'stranger, men, people, traffic',
    isHabit: true,
    answer:
      'Let your dog choose its distance, and never force a meeting. Pair the frightening thing, far off or switched off, with good food, and come closer over days. If the fear is sudden or rules daily life, consult a veterinarian.',
  },
  'Boredom and games': {
    about: `bored, boredom, game, enrichment, stimulation, entertain, occupy, keep busy, puzzle,
      tire, indoor activity, play with, activity, snuffle, things to do, scent, nose work, brain,
      hide and seek, flirt pole, puzzle toy, puzzle feeder, work from home, something fun,
      fun things, fun to do, keep amused, mind active, mentally, wear them out, knacker, sniffari,
      indoor exercise, exercise at home, exercise indoors, do indoors, do inside, rainy day idea,
      tug, laser, tire indoors, tire inside, tire when, tire without, teach to find, find it game,
      long should play, keep active, stimulate, amuse, use up energy, get energy out, diy toy,
      homemade toy`,
    orElse: 'play, fun, indoors',
    also: 'indoors, rain, inside, mental, brain, idea, flat',
    isHabit: true,
    answer:
      'Nose work tires a dog more than running does. Scatter or hide a meal, roll treats in a towel, freeze a stuffed toy, or play hide-and-seek. Add five minutes of trick training or tug, and change the toys around every few days. Avoid laser pointers, which can set off a lasting obsession.',
  },
  'Over-excitement': {
    about: `zoomies, hyper, excited, overexcited, calm down, calm him, hyperactive, much energy,
      witching hour, relax, hyped, wind down, keep calm, stay calm, calmer, patience,
      crazy half hour, mad half hour, mad five minute, bouncing off walls, runs laps,
      settle in evening, when i get home, when i come home`,
    orElse: 'calm',
    isHabit: true,
    isSetting: true,
    answer:
      'Give wild moments a safe space, then help your dog wind down with a chew or a sniffing game. Reward lying quietly, and keep greetings low-key. An overexcited dog often needs more sleep rather than more exercise.',
  },
  Humping: {
    about: 'hump, mount',
    also: 'leg',
    isHabit: true,
    answer:
      'It mostly comes with excitement or stress, in either sex. Call your dog away calmly, give it something else to do, and take a break from the game. If it is new or constant, consult a veterinarian.',
  },
  'Sofas and beds': {
    about: `off sofa, off couch, off furniture, off bed, on sofa, on couch, on furniture,
      in bed with, sleep in bed, sleep on bed, sleep with me, dog bed, where sleep,
      where should dog sleep, kind bed, hog bed, spot on couch, spot on sofa, steal spot, share bed,
      out bed, in bedroom, sleep in bedroom, sleep in room, sleep downstairs, best bed, size bed,
      what bed, which bed, new bed, elevated bed, raised bed, donut bed, calming bed, use bed,
      need bed, on pillow, jump on bed, jump on sofa, jump on couch, where should puppy sleep,
      allowed on, dog on bed, need room, take seat, take my spot`,
    orElse: 'bed, sofa, couch',
    isHabit: true,
    answer:
      'Either rule is fine, if everyone keeps to it. Give your dog a washable bed, big enough to stretch out in, in a quiet place near you, and reward using it. Teach “off” by tossing a treat to the floor.',
  },
  'Body language': {
    about: `body language, wag, yawn, stare, lean, dog happy, love me, play bow, sigh,
      sits on my feet, sit on feet, chase tail, chasing tail, sit on me, lie on me, lay on me,
      ears back, show belly, roll on back, hackles, wink, stress sign, signs stress, calming signal,
      tell if stressed, know if stressed, tell if happy, know if happy, dog stressed,
      mean when tail, mean when ear, tail position, tail mean`,
    also: 'why, mean, tail, face, poo, ear, belly',
    answer:
      'Read the whole dog. A loose body, a soft face and a bow mean ease; stiffness, a tucked tail, lip licking or turning away ask for space. Licking, leaning and watching you mostly seek contact, and rolling in smells is just being a dog. For any sudden change, consult a veterinarian.',
  },
  'Meeting other dogs': {
    about: `with other dog, meet other dog, meet dog, new dog meet, playdate, play date,
      make friend, get along, play rough, introduce puppy, introduce new, introduce two,
      playing or fighting, rough play, say hello to, resident dog, greet other dog, greet dog,
      squabble, share toy, dog playing, dog play nicely, say hi to, friends dog, dog friends,
      dog to play with, playmate, play fight, introduce to friend, other dog for, play with dog,
      likes another dog, likes other dog, get on with, dog get on, socialise with dog,
      rough with other, other dog rough, sniff other dog, parents dog, playing or fighting,
      play or fight, if playing or, playing rough`,
    orElse: 'two dog, another dog, introduce, other dog, sharing, meet',
    also: 'meet, first, play, introduce',
    answer:
      'Meet on neutral ground, and walk side by side at a distance before a short sniff on loose leads. Good play is bouncy, with pauses and changes of role; call a break when one dog keeps trying to leave. Ask the other owner first. At home, feed apart and put prized toys away at first. The Match tab finds playmates near you.',
  },
  Cats: {
    about: `cat, kitten, to cat, with cat, new cat, to kitten, chase cat, litter box, litter tray,
      cat food, introduce new puppy to cat, introduce to cat, introduce cat, house rabbit,
      guinea pig, hamster, pet rabbit, hens, chickens, other pets, dog and cat, cat and dog,
      cat to get along, cat get along`,
    also: 'introduce, chase, meet, along',
    answer:
      'Swap bedding first, then let them see each other through a gate while you reward calm. Keep the dog on a lead until it can ignore the cat. The cat needs high places, and its food and tray out of the dog’s reach.',
  },
  'Children and babies': {
    about: 'baby, toddler, kid, child, children, grandkids, grandchildren, newborn baby, baby cry',
    also: 'introduce, prepare, new',
    isSetting: true,
    answer:
      'An adult should always be watching, or the two should be apart. Teach children to leave a dog that eats or sleeps alone, and not to hug or climb on it. Before a baby comes, bring in the new gates and routines early, and give the dog a retreat.',
  },
  'Scratching at doors': {
    about: `scratch door, scratch at door, scratch back door, scratch carpet, scratch sofa,
      in and out`,
    isHabit: true,
    answer:
      'Open the door only for a sit or a quiet wait, never for scratching, and teach a bell as a better way to ask. Cover the spot while the habit fades. If it happens only when you are out, work on being left alone.',
  },
  'Along the fence': {
    about: `fence running, run fence, fence fighting, through fence, at fence, next doors dog,
      neighbours dog, neighbors dog, bark in garden, bark in yard`,
    isHabit: true,
    answer:
      'Screen the fence so that there is nothing to see, and go out together for a while. Call your dog away at the first look and pay well, using a long line until that works. Agree on garden times with the neighbours if you can.',
  },
  'Following you about': {
    about: `follow me, follow us, clingy, velcro, shadow me, needy, independent, independence,
      under my feet, on lap, attached to me, sleep at feet, sleep on feet, sleep on me,
      sleep next to me, outside bathroom, leave my side`,
    also: 'toilet, bathroom, everywhere',
    isHabit: true,
    answer:
      'Dogs like company, and learn that good things happen where you are. Reward resting on a bed a little way off, and use a gate and a stuffed toy for short spells apart. If the clinging is new, consult a veterinarian.',
  },
  Visitors: {
    about: `guest, visitor, people come over, people come round, friends over, family over,
      dinner party, house party, tradesman, builders, plumber`,
    isSetting: true,
    answer:
      'Walk first, and have your dog behind a gate or on a lead when people arrive. Let it say hello once it is calm, then give it a stuffed toy on its mat. Ask guests not to feed it, and keep a quiet room free for it.',
  },
  'Any other habit': {
    about:
      'bad habit, break habit, bad behaviour, bad behavior, misbehave, boundaries, house rules',
    orElse: 'how to stop, way to stop, get him to stop, get dog to stop, how to discourage',
    isSetting: true,
    answer:
      'Work out what your dog gets from it, and arrange things so that it cannot happen or no longer pays: a gate, a lead, a clear floor. Teach something else to do at that moment, and reward it every time. If the habit is new or you cannot interrupt it, consult a veterinarian.',
  },
  'Getting used to something': {
    about: 'desensitise, desensitize, desensitisation, counter conditioning',
    orElse: 'get used to, getting used to, hate, not like, comfortable with, comfortable around',
    isSetting: true,
    answer:
      'Start so far off, so quietly or so briefly that your dog notices it and still takes food. Pair each go with a good treat, and make it a little harder only when your dog is relaxed. Let it leave whenever it wants, and go back a step if it does.',
  },
};
