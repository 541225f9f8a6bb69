import type { GuideEntry } from '../shapes';

export const TRAINING: Record<string, GuideEntry> = {
  'Pulling on the lead': {
    about:
      'pull, loose lead, heel, drag me, walk nicely, lead training, lead train, walk on lead, lead walking, tug on lead',
    also: 'lead, walk, harness, arm',
    isHabit: true,
    answer:
      'Stop the moment the lead goes tight, and walk on only when it is slack again. Reward your dog often for being at your side, first somewhere quiet. A well-fitting harness with a front clip helps; jerking the lead does not.',
  },
  'Coming when called': {
    about:
      'recall, come back, come when, not come, run off, runs away, off lead, ignore me, not listen, coming back, long line, whistle',
    also: 'call, park, train, teach',
    isHabit: true,
    answer:
      'Choose one word for coming back, and pay for it every time with something really good. Practise indoors, then on a long line, then in a fenced place. Call and release often, so that coming does not end the fun, and never scold a dog that comes late.',
  },
  'Sit, down and stay': {
    about: `sit, stay, lie down, lay down, basic command, command, obedience, wait, start training, basic training,
      first thing, train older, train old, train adult, old to train, old to learn, late to train, dog learn new,
      dog learn, teach old`,
    also: 'teach, train, learn',
    answer:
      'For sit, lift a treat slowly over the nose and reward as the bottom lands; for down, lower it between the front paws. Add the word once the movement is reliable. Build stay a second and a step at a time, with a release word. A few minutes, several times a day, is plenty. Dogs learn at any age.',
  },
  'Leave it and drop it': {
    about: `leave it, drop it, drop, let go, give back, steal, scavenge, pick up everything, picking things up, picks up,
      eats everything, steal shoe, steal sock, run off with, keeps stealing, keep away, nick sock`,
    also: 'teach, mouth, sock, ground, street, ball',
    isHabit: true,
    answer:
      'Teach “drop” as a swap: offer something better, say the word as the mouth opens, and often give the first thing back. For “leave it”, cover a treat with your hand and reward from the other hand when your dog backs off. Do not chase a thief, which makes it a game.',
  },
  Tricks: {
    about:
      'trick, spin, fetch, retrieve, clicker, teach paw, bring ball back, bring it back, teach speak, old dog new, touch command, teach catch',
    also: 'paw, teach, fun, easy, ball',
    isHabit: true,
    answer:
      'Break a trick into small steps, and mark each right move with a click or a “yes” and a treat. A hand touch, a spin and a paw are easy first ones. For fetch, use two toys, and throw the second as the first comes back. Stop while your dog still wants more.',
  },
  'Learning a name': {
    about: `learn name, teach name, know name, respond to name, new name, pay attention, focus, distracted,
      teach him name, teach dog name, teach puppy name, answer to name`,
    answer:
      'Say the name once, cheerfully, and reward the moment your dog looks at you. Do it a dozen times a day, first at home and then where more is going on. Keep the name out of any telling-off.',
  },
  'Rewards and telling off': {
    about: `punish, tell off, telling off, discipline, scold, positive reinforcement, stubborn, training session,
      how long train, how often train, dominance, alpha, naughty, shout, minute at time`,
    answer:
      'Reward what you want, and arrange things so that the rest cannot happen or does not pay. Punishment tends to bring fear, and a dog cannot link it to something done earlier. Keep sessions to about five minutes, and make the task easier whenever it fails twice.',
  },
  'House-training': {
    about: `housetraining, pee, poo in, poo inside, poo indoors, poo on, poo outside, toilet, potty, puppy pad, pee pad,
      hold bladder, hold it, bladder, pads, bell, ask to go out, ask out, pee smell, accident, newspaper,
      need to go out, need to go, hold it through, hold it overnight, hold it night, dry at night, toilet break,
      for accident`,
    also: 'poo, house, indoors, inside, carpet, outside, night, rug, floor, puppy',
    isHabit: true,
    answer:
      'Go out together after every sleep, meal and game, and reward on the spot. Never scold an accident; clean it with an enzyme cleaner so that no scent is left. Most adults need a toilet break every four to six hours by day. If a clean dog starts having accidents, consult a veterinarian.',
    forPuppy:
      'Take your puppy to the same spot after every sleep, meal and game, and every hour or two in between, and reward on the spot. Expect a trip or two at night at first. Never scold an accident; clean it with an enzyme cleaner. Most puppies are reliable by about six months.',
  },
  Marking: {
    about:
      'marking, mark territory, lift leg, cock leg, lifting leg, excited pee, pee when excited, marks',
    isHabit: true,
    answer:
      'Clean marked spots with an enzyme cleaner, keep your dog in sight indoors, and reward going outside. For puddles of excitement, keep greetings calm and outdoors. If this is new, consult a veterinarian first.',
  },
  'Crate training': {
    about: 'crate, cage, playpen',
    also: 'train, night, cry, whine, size, big',
    isHabit: true,
    answer:
      'Choose a crate in which your dog can stand, turn and stretch out. Feed meals in it with the door open, then close it for moments, and build up slowly while your dog stays calm. Never use it as a punishment, or for more than three or four hours by day; less for a puppy.',
  },
  'Muzzle training': {
    about: 'muzzle',
    answer:
      'Use a basket muzzle with room to pant, drink and take treats. Let your dog put its own nose in for food over several days before you fasten it, then add a little time each day.',
  },
  'Walking gear': {
    about: `harness, collar, retractable, which lead, what lead, best lead, lead length, kind lead, type lead, halti,
      head collar, gentle leader, slip lead, martingale, hands free, extendable, flexi, long should lead`,
    also: 'size, suit, best, or, tight',
    answer:
      'A Y-shaped harness leaves the neck and shoulders free, and suits most dogs, flat-faced ones above all. Two fingers should slide under any strap. Keep a flat collar for the tag, and use a fixed lead of about two metres near roads rather than a retractable one. Let a dog that dislikes its gear push its own head through for treats.',
  },
  'Settling in public': {
    about:
      'settle, behave in, behave at, lie under table, calm in cafe, calm at, take to cafe, take to pub, take to restaurant, to office, to work, under table',
    also: 'cafe, pub, restaurant, public, table, mat',
    answer:
      'Teach lying on a mat at home, rewarding calm, then take the mat along. Walk first, choose a quiet corner at a quiet hour, and bring water and a chew. Keep the first visits short.',
  },
  'Stopping on walks': {
    about: `not walk, not want to walk, not go for walk, sits down on walk, lies down on walk, stops on walk,
      not move on walk, sniff, sits down on lead, sits down and, plonks, plants himself, plants herself, get moving,
      keep moving`,
    also: 'walk, lead, stubborn, stop',
    isHabit: true,
    answer:
      'Sniffing is half of what a walk is for, so allow time for it, and reward moving on at a cue. If your dog stops, wait rather than drag, and try a quieter route. If the reluctance is new, consult a veterinarian, since it can be pain.',
  },
  'Listening without treats': {
    about: `only listen, only when i have treat, only for treat, only if i have, without treat, off treat,
      phase out treat, fade treat, food motivated, not interested in treat, only at home, not outside,
      selective hearing, bribe, stop using treat, fewer treat`,
    also: 'treat, listen, train',
    isHabit: true,
    answer:
      'Keep the food out of sight until your dog has done what you asked, so that it is a wage and not a bribe. Once a cue is easy, pay only now and then, and also with a game, praise or leave to sniff. Each new place makes it hard again, so go back a step there and pay better.',
  },
  'Going to a mat': {
    about:
      'go to bed, go to your bed, go to mat, go to place, place command, teach place, place training, mat training, on mat, stay on bed',
    also: 'teach',
    answer:
      'Drop a treat on the mat whenever your dog looks at it, steps on it and then lies on it. Add a word once it goes there eagerly, and send it from a little further each time. Feed slowly while it stays, and end with a release word.',
  },
  'Doors, kerbs and stairs': {
    about:
      'dog flap, dog door, cat flap, kerb, curb, cross road, crossing road, wait at door, stairs, elevator, use lift',
    also: 'teach, wait, use',
    isHabit: true,
    answer:
      'Ask for a sit at every door and kerb, and let going on be the reward. For a flap, prop it open and call your dog through for food, then lower it bit by bit. Teach stairs from the bottom step, with treats; carry a young puppy, and a very small or long-backed dog.',
  },
  'A toilet spot': {
    about: `one spot, one area, same spot, one corner, on command, on cue, grass patch, artificial grass, fake grass,
      yellow patches, killing grass, burning grass, not poo on walk, not pee on walk, only pee, only poo,
      toilet command, potty command, pee command, balcony toilet, pee on balcony`,
    also: 'pee, poo, toilet, potty, yard, garden, lawn',
    isHabit: true,
    answer:
      'Take your dog to the chosen spot on the lead, wait quietly, say your word as it goes, and reward at once. Keep the spot clean, and rinse grass with water to spare it. A dog that goes only at home learns new ground the same way, first thing in the morning.',
  },
  'Taking food gently': {
    about:
      'snatch, take treat gently, treat gently, treat nicely, grabs treat, wait for food, wait for dinner, impulse control',
    isHabit: true,
    answer:
      'Hold the treat in a closed fist, and open it only when the teeth stop. At meals, lower the bowl while your dog sits, lift it if it gets up, and release with a word.',
  },
};
