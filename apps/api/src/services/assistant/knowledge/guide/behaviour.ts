import type { GuideEntry } from '../shapes';

export const BEHAVIOUR: Record<string, GuideEntry> = {
  Barking: {
    about: 'bark, yap, woof, doorbell, door goes, knock at door',
    also: 'postman, mailman, window, door, neighbour, noise, quiet, stop, everything',
    isHabit: true,
    answer:
      'Find what sets the barking off and take away what you can, for instance by covering the window. Play the sound softly, reward quiet, and teach going to a mat when the doorbell rings. Shouting sounds like joining in. More sniffing and chewing leave less energy for it.',
  },
  'Whining for attention': {
    about: 'whine, attention seeking, for attention, demand',
    isHabit: true,
    answer:
      'First check for a need: the toilet, water, company or rest. If it is only for attention, look away and reward the first quiet moment, every time. If the whining is new or you cannot see why, consult a veterinarian.',
  },
  'Being left alone': {
    about: `alone, separation, when i leave, when we leave, when i go out, at work, by himself, by herself, full time,
      clingy, follow me, lonely, leave dog, leave puppy, leave him, left at home, left home, leave at home,
      leaving him, home all day`,
    also: 'home, hour, long, anxiety, bark, howl, cry, left, leave',
    isHabit: true,
    answer:
      'Most adult dogs manage about four hours alone; for longer, arrange a visit or day care. Build up from seconds, after a walk and with a stuffed toy, and come back before your dog frets. A camera shows how it goes. Real panic needs a qualified behaviourist.',
    forPuppy:
      'A young puppy can be alone only for minutes, and an older one for an hour or two. Start with stepping out of the room while it has a stuffed toy, and come back before it frets. Build up slowly, and arrange company for working days.',
  },
  Chewing: {
    about: 'chew, destroy, destructive, shred, gnaw, wreck, rip up',
    also: 'shoe, teething, table leg, chair leg, furniture, sofa, slipper, table, cushion, stop, everything',
    isHabit: true,
    answer:
      'Dogs need to chew, so put shoes and cables out of reach and keep a few safe chews on offer. Swap calmly, and praise chewing the right thing. More company and sniffing games help a bored dog. If a piece may have been swallowed, phone a vet.',
  },
  'Play biting': {
    about:
      'bite, nip, mouthing, mouthy, nibble, play biting, bitey, land shark, bite lead, grab lead',
    also: 'hand, leg, face, ankle, feet, finger, puppy, play, stop, sleeve, kid',
    isHabit: true,
    answer:
      'Offer a toy before the teeth reach you. When they touch skin, stop the game for a few seconds, calmly and every time, and never play with bare hands. Wild biting often means that a nap is due. Biting with stiffness or growling needs a qualified behaviourist.',
  },
  'Jumping up': {
    about: 'jump, greet',
    also: 'guest, people, visitor, up, excited, stranger, door',
    isHabit: true,
    answer:
      'Turn away when your dog jumps, and give attention only with four paws on the floor. Ask for a sit before every greeting, or scatter a few treats on the ground. Use a lead or a gate when guests come, and ask them to do the same.',
  },
  Digging: {
    about: 'dig, dug, holes, bury',
    also: 'garden, yard, lawn, flowerbed',
    isHabit: true,
    answer:
      'Give the digging a place: a sandpit with toys buried in it. Fence off the beds, lead your dog to the pit when it starts elsewhere, and do not leave it bored in the garden. In summer, offer a cool spot to lie in.',
  },
  'Begging and counter surfing': {
    about:
      'beg, counter, worktop, steal food, from table, off table, bin, trash, counter surf, stares while we eat, while we eat, food off',
    also: 'dinner, food, kitchen, eat',
    isHabit: true,
    answer:
      'It goes on as long as it sometimes pays. Keep worktops clear and the bin shut away, and let nobody feed from the table. Give your dog a stuffed toy on its own mat while you cook and eat.',
  },
  'Lunging at dogs or people': {
    about:
      'reactive, reactivity, lunge, aggressive, aggression, bark at other dog, bark at dog, growl at other dog, growl at dog, growl at stranger, not like other dog, hate other dog',
    also: 'lead, walk, other dog, stranger',
    isHabit: true,
    answer:
      'Keep enough distance for your dog to notice the other and still take food, and reward each calm look. Turn away before it boils over, and do not punish growling, which is a warning that you want to keep. A reward-based behaviourist can help; if it is new, consult a veterinarian.',
  },
  Guarding: {
    about: 'guard, growl, possessive, resource guarding, jealous, protective',
    also: 'food, bowl, toy, bone',
    isHabit: true,
    answer:
      'Let your dog eat and chew in peace, and do not take things by force or punish a growl. Walk past and toss something better, so that your coming is good news. Keep children away from a guarding dog, and ask a qualified behaviourist early.',
  },
  Chasing: {
    about: 'chase, prey drive, squirrel, livestock, sheep, herd',
    also: 'bike, car, jogger, bird, rabbit, cyclist',
    isHabit: true,
    answer:
      'Chasing rewards itself, so use a lead or long line wherever it could happen, and always near roads and livestock. From a distance, reward looking back at you. Give the urge an outlet with tug or fetch.',
  },
  Escaping: {
    about: 'escape, bolt, door dash, jump fence, gets out, run out door',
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
    about:
      'firework, thunder, thunderstorm, storm, loud noise, bonfire, new year, nye, bang, 4th july',
    also: 'scared, calm, afraid, terrified',
    isHabit: true,
    answer:
      'Walk before dark, close windows and curtains, put some music on, and let your dog hide in a den or stay by you. Comforting does no harm. In quiet months, play recordings softly with treats. For strong fear, consult a veterinarian well ahead.',
  },
  'Fear and shyness': {
    about: `scared, afraid, fear, fearful, nervous, shy, timid, anxious, anxiety, frightened, confidence, vacuum, hoover,
      terrified, at hoover, at vacuum, attack hoover, attack vacuum`,
    also: 'stranger, men, people, traffic',
    isHabit: true,
    answer:
      'Let your dog choose its distance, and never force a meeting. Pair the frightening thing, far off or switched off, with good food, and come closer over days. If the fear is sudden or rules daily life, consult a veterinarian.',
  },
  'Boredom and games': {
    about: `bored, boredom, game, enrichment, stimulation, entertain, occupy, keep busy, puzzle, kong, tire,
      indoor activity, play with, activity, snuffle, things to do, tug of war, play tug, lick mat, licki mat, scent,
      nose work, brain, hide and seek, flirt pole, puzzle toy, puzzle feeder, work from home`,
    also: 'indoors, rain, inside, mental, brain, idea, flat',
    isHabit: true,
    answer:
      'Nose work tires a dog more than running does. Scatter or hide a meal, roll treats in a towel, freeze a stuffed toy, or play hide-and-seek. Add five minutes of trick training or tug, and change the toys around every few days.',
  },
  'Over-excitement': {
    about:
      'zoomies, hyper, excited, overexcited, calm down, calm him, hyperactive, much energy, witching hour, relax',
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
    about:
      'off sofa, off couch, off furniture, off bed, on sofa, on couch, on furniture, in bed with, sleep in bed, sleep on bed, sleep with me, dog bed, where sleep, where should dog sleep, kind bed',
    isHabit: true,
    answer:
      'Either rule is fine, if everyone keeps to it. Give your dog a washable bed, big enough to stretch out in, in a quiet place near you, and reward using it. Teach “off” by tossing a treat to the floor.',
  },
  'Body language': {
    about: `body language, wag, yawn, lick me, lick face, licks, stare, lean, dog happy, love me, roll in, rolling in,
      play bow, sigh, zoomies after, tilt head when, kick back, circle before, sits on my feet, sit on feet,
      chase tail, chasing tail, brings me toy, sniff bum, sniff butt, dream, paw at me, lick feet, lick hand,
      howl at, siren, spin round, before lying down, before lie down, cock head, kick grass, kick dirt, kick ground`,
    also: 'why, mean, tail, face, poo',
    answer:
      'Read the whole dog. A loose body, a soft face and a bow mean ease; stiffness, a tucked tail, lip licking or turning away ask for space. Licking, leaning and watching you mostly seek contact, and rolling in smells is just being a dog. For any sudden change, consult a veterinarian.',
  },
  'Meeting other dogs': {
    about: `second dog, another dog, with other dog, meet other dog, meet dog, new dog meet, playdate, play date,
      make friend, get along, dog park etiquette, dog park, play rough, introduce puppy, introduce new,
      introduce two, two dog, playing or fighting, rough play, say hello to, resident dog, get puppy when,
      puppy and old, puppy and older, puppy with older, puppy with old, pester, companion, leave older dog alone,
      greet other dog, greet dog, squabble, share toy, sharing, dog playing, dog play nicely`,
    also: 'meet, first, play, introduce',
    answer:
      'Meet on neutral ground, and walk side by side at a distance before a short sniff on loose leads. Good play is bouncy, with pauses and changes of role; call a break when one dog keeps trying to leave. At home, feed apart and put prized toys away at first.',
  },
  Cats: {
    about: `cat, kitten, to cat, with cat, new cat, to kitten, chase cat, litter box, litter tray, cat food,
      introduce new puppy to cat, introduce to cat, introduce cat`,
    also: 'introduce, chase, meet',
    answer:
      'Swap bedding first, then let them see each other through a gate while you reward calm. Keep the dog on a lead until it can ignore the cat. The cat needs high places, and its food and tray out of the dog’s reach.',
  },
  'Children and babies': {
    about: 'baby, toddler, kid, child, children',
    also: 'introduce, prepare, new',
    isSetting: true,
    answer:
      'An adult should always be watching, or the two should be apart. Teach children to leave a dog that eats or sleeps alone, and not to hug or climb on it. Before a baby comes, bring in the new gates and routines early, and give the dog a retreat.',
  },
};
