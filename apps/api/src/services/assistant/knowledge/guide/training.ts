import type { GuideEntry } from '../shapes';

export const TRAINING: Record<string, GuideEntry> = {
  'Pulling on the lead': {
    about: `pull, loose lead, heel, drag me, walk nicely, lead training, lead train, walk on lead,
      lead walking, tug on lead, lead manners, walk beside me, walk next to me, walk by side,
      zigzag, yank, walk properly, walk calmly, lead getting wrapped, sled dog, dragging me,
      drags me, walks me, heelwork, lead skills, walk to heel, walk beside, walk alongside`,
    also: 'lead, walk, harness, arm, leg',
    isHabit: true,
    answer:
      'Stop the moment the lead goes tight, and walk on only when it is slack again. Reward your dog often for being at your side, first somewhere quiet. A well-fitting harness with a front clip helps; jerking the lead does not.',
  },
  'Coming when called': {
    about: `recall, come back, come when, not come, run off, runs away, off lead, coming back,
      long line, whistle, come inside, teach come, come here, legs it, wander off, trust off,
      to come in, learn recall, teach recall, not let me catch, lead back on, leave park, end walk,
      let off, off lead training, bogs off, takes off, come to me, follows nose, ignore me,
      not listen, goes deaf, come away, when i call, when called`,
    also: 'call, park, train, teach, nose',
    isHabit: true,
    answer:
      'Choose one word for coming back, and pay for it every time with something really good. Practise indoors, then on a long line, then in a fenced place. Call and release often, so that coming does not end the fun, and never scold a dog that comes late.',
  },
  'Sit, down and stay': {
    about: `lie down, lay down, basic command, obedience, start training, basic training,
      first thing, train older, train old, train adult, old to train, old to learn, late to train,
      dog learn new, dog learn, teach old, teach sit, teach stay, teach wait, teach down, to sit,
      sit and stay, sit stay, down stay, longer stay, break stay, hold stay, teach to stay,
      solid stay, age to start training, when start training, teach stand, release word, train sit,
      train stay, learn sit, learn stay, to stay put, do stay, say sit, commands every,
      what commands, which commands`,
    orElse: 'sit, stay, wait, command',
    also: 'teach, train, learn',
    answer:
      'For sit, lift a treat slowly over the nose and reward as the bottom lands; for down, lower it between the front paws. Add the word once the movement is reliable. Build stay a second and a step at a time, with a release word. A few minutes, several times a day, is plenty. Start at eight weeks; dogs learn at any age.',
  },
  'Leave it and drop it': {
    about: `leave it, drop it, let go, give back, steal, scavenge, pick up everything,
      picking things up, picks up, eats everything, steal shoe, steal sock, run off with,
      keeps stealing, nick sock, teach drop, teach to drop, teach leave, nick, thief,
      eat things off, eat stuff off, off ground, off pavement, off street, eat rubbish,
      play keep away, hoovering up, hoovers up, food on street, food on ground, food on pavement,
      picking up food, pick up food, trade, pinches, pinching, give toy back, give it back,
      give things back, give up toy, to drop, leave food on floor`,
    orElse: 'drop, sock, slipper, underwear',
    also: 'teach, mouth, sock, ground, street, ball',
    isHabit: true,
    answer:
      'Teach “drop” as a swap: offer something better, say the word as the mouth opens, and often give the first thing back. For “leave it”, cover a treat with your hand and reward from the other hand when your dog backs off. Do not chase a thief, which makes it a game.',
  },
  Tricks: {
    about: `trick, clicker, teach spin, to spin,
      teach paw, teach speak, old dog new, touch command, teach catch,
      teach bow, teach wave, talking button, teach next, teach beg, teach jump, teach to back up,
      teach middle, teach weave, teach crawl, teach to tidy, party piece, teach hold, teach touch,
      clicker training`,
    also: 'paw, teach, fun, easy, ball',
    isHabit: true,
    answer:
      'Break a trick into small steps, and mark each right move with a click or a “yes” and a treat. A hand touch, a spin and a paw are easy first ones. Stop while your dog still wants more.',
  },
  'Learning a name': {
    about: `learn name, teach name, know name, respond to name, new name, teach him name,
      teach dog name, teach puppy name, answer to name, change name, rename`,
    answer:
      'Say the name once, cheerfully, and reward the moment your dog looks at you. Do it a dozen times a day, first at home and then where more is going on. Keep the name out of any telling-off.',
  },
  'Rewards and telling off': {
    about: `punish, tell off, telling off, discipline, scold, positive reinforcement, stubborn,
      training session, how long train, how often train, dominance, alpha, naughty, shout,
      minute at time, spray bottle, time out, pack leader, yell, smack, training each day,
      training per day, saying no, overtrain, much training, jackpot, rub nose in, correct him,
      ignore bad, praise, how often should train, how long should train, guilty look,
      minute training, repeat command, repeat cue, repeat myself`,
    also: 'nose',
    answer:
      'Reward what you want, and arrange things so that the rest cannot happen or does not pay. Punishment tends to bring fear, and a dog cannot link it to something done earlier. Say a cue once, keep sessions to about five minutes, and make the task easier whenever it fails twice.',
  },
  'House-training': {
    about: `housetraining, pee, poo in, poo inside, poo indoors, poo on, poo outside, toilet,
      potty, puppy pad, pee pad, hold bladder, hold it, bladder, pads, bell, ask to go out,
      ask out, pee smell, accident, newspaper, hold it through, hold it overnight, hold it night,
      dry at night, toilet break, for accident, out to pee, out for pee, out to toilet,
      out to poo, training pad, pee on, pee in, pee inside, pee indoors, dry in day,
      use litter tray, use litter box, litter train, mess in house, go outside to, tell me needs,
      signal to go, out at night, out in night, often take out, often should take out,
      often do take out, toilet trip, toilet at night, potty schedule, go outside to pee,
      peeing inside, poo in crate, pee in crate, on pads, needs out, tell me when needs,
      let me know when, get up in night, get up at night, need toilet, old need to go out,
      puppy need to go out, pee second we, pee as soon as, pee when we get`,
    orElse: 'need to go out, need to go',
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
    about: `crate, cage, playpen, pen, kennel train, crate train, in crate, crate at night,
      crate size`,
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
    about: `harness, collar, retractable, which lead, what lead, best lead, lead length, kind lead,
      type lead, halti, head collar, gentle leader, slip lead, martingale, hands free, extendable,
      flexi, long should lead, how long lead, length lead, length long line, y front, front clip,
      bungee lead, best long line, collar on, collar off at, sleep with collar, put harness on,
      get harness on, slip collar, escape proof harness, back out harness, figure 8, lead for,
      treat pouch, measure for, no pull harness, anti pull, long line safe, use long line`,
    orElse: 'lead',
    also: 'size, suit, best, or, tight',
    answer:
      'A Y-shaped harness leaves the neck and shoulders free, and suits most dogs, flat-faced ones above all. Two fingers should slide under any strap. Keep a flat collar for the tag, take it off in a crate and at night, and use a fixed lead of about two metres near roads rather than a retractable one, and a line of five to ten metres on a harness in the open. Let a dog that dislikes its gear push its own head through for treats.',
  },
  'Settling in public': {
    about: `behave in, behave at, lie under table, calm in cafe, calm at, take to cafe, take to pub,
      take to restaurant, to office, under table, off switch, first pub, first cafe, cafe manners,
      pub manners, calm in pub, calm in restaurant, to settle, teach settle, settle in cafe,
      settle in pub, settle at, settle down, young for pub, young for cafe`,
    orElse: 'to work, settle',
    also: 'cafe, pub, restaurant, public, table, mat',
    answer:
      'Teach lying on a mat at home, rewarding calm, then take the mat along. Walk first, choose a quiet corner at a quiet hour, and bring water and a chew. Keep the first visits short.',
  },
  'Stopping on walks': {
    about: `not walk, not want to walk, not go for walk, sits down on walk, lies down on walk,
      stops on walk, not move on walk, sniff, sits down on lead, sits down and, plonks,
      plants himself, plants herself, get moving, keep moving, not leave house, hates walks,
      not like walks, dawdle, wants to go home, puts brakes on`,
    also: 'walk, lead, stubborn, stop',
    isHabit: true,
    answer:
      'Sniffing is half of what a walk is for, so allow time for it, and reward moving on at a cue. If your dog stops, wait rather than drag, and try a quieter route. If the reluctance is new, consult a veterinarian, since it can be pain.',
  },
  'Listening without treats': {
    about: `only listen, only when i have treat, only for treat, only if i have, without treat,
      off treat, phase out treat, fade treat, food motivated, not interested in treat, only at home,
      not outside, selective hearing, bribe, stop using treat, fewer treat, not do it outside,
      knows sit but, when he feels like, when she feels like, not care about treat, not into treat`,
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
    about: `dog flap, dog door, cat flap, kerb, curb, cross road, crossing road, wait at door,
      stairs, elevator, use lift, in lift, wait at kerb, wait at curb, road sense, road safety`,
    also: 'teach, wait, use',
    isHabit: true,
    answer:
      'Ask for a sit at every door and kerb, and let going on be the reward. For a flap, prop it open and call your dog through for food, then lower it bit by bit. Teach stairs from the bottom step, with treats; carry a young puppy, and a very small or long-backed dog.',
  },
  'A toilet spot': {
    about: `one spot, one area, same spot, one corner, on command, on cue, grass patch,
      artificial grass, fake grass, yellow patches, killing grass, burning grass, not poo on walk,
      not pee on walk, only pee, only poo, toilet command, potty command, pee command,
      balcony toilet, pee on balcony, only on walks, designated spot, lawn yellow,
      lawn going yellow, toilet area, potty area, lawn from going yellow, yellow grass, yellow lawn,
      go on gravel, go on concrete`,
    also: 'pee, poo, toilet, potty, yard, garden, lawn',
    isHabit: true,
    answer:
      'Take your dog to the chosen spot on the lead, wait quietly, say your word as it goes, and reward at once. Keep the spot clean, and rinse grass with water to spare it. A dog that goes only at home learns new ground the same way, first thing in the morning.',
  },
  'Taking food gently': {
    about: `snatch, take treat gently, treat gently, treat nicely, grabs treat, wait for food,
      wait for dinner, impulse control, take treat, taking treat, snatch treat, wait before meal,
      wait before eat, wait for meal, wait for bowl`,
    also: 'finger',
    isHabit: true,
    answer:
      'Hold the treat in a closed fist, and open it only when the teeth stop. At meals, lower the bowl while your dog sits, lift it if it gets up, and release with a word.',
  },
  'Training that sticks': {
    about: `same command, same word, same cue, consistent, consistency, generalise, hard to train,
      easy to train, training plan, training routine, how long take to train, only in kitchen,
      train first, where to start, train myself, slow learner, should teach first, work on manners,
      marker word, training tip, how to train dog, how to train puppy, puppy training, dog training,
      train two dog, should puppy know, should dog know, house line`,
    orElse: 'train, training, teach, manners',
    also: 'family, everywhere',
    isSetting: true,
    answer:
      'Break what you want into small steps, and mark each right move with a “yes” and a treat. Practise for a few minutes several times a day, with the same words from everyone. The name, coming when called, sit and “leave it” come first. Dogs tie a lesson to its place, so teach it again in each room, the garden and the street. Every breed learns; some need better pay.',
  },
  'Choosing a trainer': {
    about: `pick trainer, choose trainer, get trainer, need trainer, hire trainer,
      pick good trainer, choose good trainer, look for in trainer, behaviourist, behaviorist,
      class worth, classes worth, trainer worth, group class, board and train, one to one,
      private lesson, kindergarten, puppy school worth`,
    orElse: 'trainer, class, lesson',
    answer:
      'Choose a trainer who works with rewards, is accredited by a professional body and lets you watch a class first. Walk away from talk of dominance, from guarantees and from tools that hurt. Good videos will do for the basics; a small class adds distractions, and fear or aggression needs a qualified behaviourist.',
  },
  'Attention outdoors': {
    about: `look at me, watch me, eye contact, check in, pay attention, focus, distracted,
      distraction, engagement, listen outside, listen outdoors, listen on walk, ignore other dog,
      ignore people, ignore dog, get attention, run up to other dog, running up to every dog,
      running up to other dog, runs up to other dog, runs up to every dog, forget everything,
      forgets training`,
    orElse: 'listen, ignore',
    isHabit: true,
    answer:
      'Reward every glance that your dog gives you, first at home, then in a quiet street. Bring better food than usual, and start far enough from other dogs and smells for it to succeed. Leave to go and sniff is a good reward too.',
  },
  'Sports and jobs': {
    about: `sport, agility, flyball, hoopers, rally, mantrailing, dock diving, frisbee, therapy dog,
      service dog, gundog, dog show`,
    answer:
      'Scent work and rally suit almost any dog; agility, flyball and canicross suit fit ones that have finished growing, at twelve to eighteen months. Try a beginners’ class at a club that trains with rewards. For therapy or assistance work, ask a charity in that field to assess your dog.',
  },
  Fetch: {
    about: `fetch, retrieve, bring ball back, bring it back, ball launcher, ball thrower, chuckit,
      ball obsessed, throw ball, give ball back, obsessed with ball`,
    orElse: 'ball',
    also: 'teach, play',
    isHabit: true,
    answer:
      'Use two toys, and throw the second as the first comes back. Keep throws low and few, on soft ground and not in the heat, since hard stops wear the joints. End with the same word each time, put the ball away, and offer a chew or a sniffing game to wind down.',
  },
  'How often dogs go': {
    about: `often poo, often pee, often should poo, often should pee, often do poo, often do pee,
      day do poo, day should poo, day do pee, day should pee, many poo, spot to poo, spot to pee,
      long to poo, long to pee, last pee`,
    also: 'poo, pee, times',
    answer:
      'Most adult dogs pee three to five times a day and poo once to three times; puppies do both far more often. Allow time to sniff for a spot, and a last trip at bedtime. If your dog strains, cannot go, or goes more or less than usual, consult a veterinarian at once.',
  },
  'Playing together': {
    about: `growl during tug, growl in play, growl when playing, growl while playing, play growl,
      tug war, play tug, win tug, let win, tug game, not play with toy, not interested in toy,
      not like toy, not like playing, teach to play, how to play with, play rough with puppy,
      play rough with dog, wrestle with`,
    also: 'toy, play',
    answer:
      'Drag a toy away along the ground rather than push it at your dog, let it win often, and stop while it wants more. Tug does not make dogs aggressive, and growls from a loose, bouncy body are part of it. Keep hands out of the game, and pause if teeth touch skin or the body stiffens.',
  },
};
