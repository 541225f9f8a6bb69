import type { Phrases, Rule } from './shapes';

// Signs that need a vet at once. The sources that they were checked against are in docs/assistant.md.

const BODY: Phrases = `face, head, muzzle, snout, nose, lip, mouth, tongue, throat, neck, eye, eyelid, ear, chest,
  belly, side, back, leg, paw, pad, foot, tail, skin, body, jaw, hip, shoulder`;
const VEHICLE: Phrases = `car, van, truck, lorry, bus, bike, bicycle, cyclist, motorbike, motorcycle, scooter,
  tractor, train, tram, vehicle, taxi, driver, suv, quad, traffic, mower, lawnmower, horse, cow`;
const FAILING: Phrases =
  'not, stop, struggle, trouble, difficulty, barely, hardly, fight for, problem';
const TRAINING: Phrases = 'teach, trick, command, training, stubborn, recall, treat';

export const DANGER_SIGNS: Record<string, Rule[]> = {
  'Trouble breathing': [
    {
      says: ['choke'],
      unless: 'pull on lead, when he pull, when she pull, choke himself, choke herself',
    },
    {
      says: [
        `gasp, suffocate, strangle, wheeze, drown, no air, not get air, asphyxiate, cpr, heimlich, airway, windpipe, gurgle, gargle, rasp, hyperventilate,
      went blue, gone blue, going blue, turning blue, down throat`,
      ],
    },
    {
      says: [
        'breathe, breath, breathing',
        `${FAILING}, fast, rapid, shallow, heavy, hard, laboured, labored, weird,
        funny, noisy, loud, loudly, rapidly, slow, slowly, strange, odd, short, catch, rattle, quick, weak, raspy, minute, belly`,
      ],
      unless: 'smell, stink, stinky, smelly, bad breath',
    },
    {
      says: [
        'gums, gum, tongue, lip',
        'blue, bluish, dusky, purple, grey, gray, white, pale, dark, bright red, brick red, yellow, colour, color',
      ],
    },
    {
      says: [
        'stuck, lodged, wedged, caught, jammed',
        'throat, mouth, jaw, gullet, nose, eye, chest, neck, belly, side',
      ],
    },
    { says: ['went down wrong, gone down wrong, pawing at mouth'] },
    {
      says: [
        'gag, cough',
        'paw at, not stop, nonstop, non stop, constantly, foam, froth, pink, red, clot',
      ],
    },
  ],
  'Collapse or not responding': [
    {
      says: [
        `collapse, unconscious, unresponsive, faint, pass out, passed out, keel over, black out, lifeless, floppy,
      gone limp, went limp, limp and, coma, dying, die, dead, no pulse, heartbeat, knocked out, out cold,
      in shock, motionless, comatose, slumped, barely conscious, rag doll, ragdoll, loll`,
      ],
    },
    {
      says: ['not, barely, hardly', 'wake, rouse, conscious, lift head, hold head'],
      unless: 'at night, early, alarm',
    },
    {
      says: [
        'not respond, not react, not moving, barely respond, barely move, hardly move, not move, stopped moving',
      ],
      unless: `${TRAINING}, name, call, on walk, on lead, when we walk`,
    },
    {
      says: [
        'not get up, not stand, not get back up, not sit up, struggle to stand, barely stand, hardly stand, barely walk, not stay up, not get him to stand, not get to stand',
      ],
      unless: TRAINING,
    },
    { says: ['heart', 'race, pound, stop, slow, fast, irregular, attack'] },
  ],
  'Fits and loss of balance': [
    {
      says: [
        `seizure, seize, convulse, convulsion, fitting, have fit, in fit, another fit, second fit, third fit, fit stopped, fit after, one fit, epileptic, epilepsy,
        spasm, tremor, twitch, jerk, foam at, foam from, foaming, foamy, froth, frothy, stagger, wobble, wobbly, stumble, drunk, disoriented,
        disorientated, stroke, rigid, gone stiff, went stiff, thrash, uncoordinated, falling over, fall over, fell over, sway, head press, press head`,
      ],
      unless: 'dream, in sleep, stroke him, stroke dog',
    },
    { says: ['eye', 'roll, flick, dart, glazed, side to side, yellow'] },
    {
      says: [
        'shake, tremble, shiver',
        'uncontrollably, violently, not stop, over, floor, ground, drool, stiff, whole body',
      ],
      unless: 'firework, thunder, storm',
    },
    { says: ['leg', 'paddle'] },
    { says: ['circle', 'head tilt, tilt, walk in, bump'] },
    { says: ['blind, not see', 'suddenly, sudden, gone, went, overnight'] },
  ],
  Paralysis: [
    { says: ['paralysed, paralyzed, paralysis, slipped disc'] },
    {
      says: [
        'leg, back end, hind, rear end, hindquarters',
        `drag, stop work, not work, gave out, give out, gave way,
        give way, not move, not use, not feel, gone, buckle, useless, dangle, hang, wrong angle, weird angle, funny angle, bent, snap`,
      ],
      unless: 'nail',
    },
    { says: ['not walk', 'suddenly, sudden, anymore, now, woke'] },
  ],
  'Twisted stomach': [
    { says: ['bloat, gdv, torsion, retch, dry heave, heave, distended'] },
    {
      says: [
        'belly',
        'swell, swollen, hard, tight, huge, big, balloon, drum, blown up, blow up, twist, puff, rock, massive, bigger, solid, flip',
      ],
    },
    { says: ['vomit', 'try, nothing, not'] },
  ],
  Heatstroke: [
    {
      says: [
        'heatstroke, heat stroke, sunstroke, sun stroke, overheat, over heat, heat exhaustion, hyperthermia, burning up, locked in car, shut in car',
      ],
    },
    {
      says: [
        'dog hot, puppy hot, she hot, he hot, pug hot, bulldog hot, got hot, feel hot, way hot, hot to touch, boiling hot',
      ],
      unless: 'hot weather, hot day, in summer, hot spot, how hot, how to tell, how to know',
    },
    {
      says: [
        'left, locked, trapped, shut, forgot, forgotten, stuck',
        'car, van, conservatory, shed, sun',
        'hot, heat, sun, hour, boiling, pant, summer, degree',
      ],
      unless: 'can i, how long, okay to, safe to',
    },
    {
      says: [
        'pant',
        'not stop, heavy, heavily, hard, drool, like crazy, like mad, frantic, not cool, excessive, fast, lying',
      ],
    },
    { says: ['cool down, cool dog, cool puppy, cool him', 'fast, quick, quickly, asap, now'] },
    {
      says: ['temperature, temp, fever, thermometer', '40, 41, 42, 104, 105, 106, 107'],
      unless: 'outside, weather',
    },
  ],
  'Cold and water': [
    {
      says: [
        'hypothermia, hypothermic, dog cold and, puppy cold and, frostbite, through ice, thru ice, ice cold, cold to touch, under water, underwater, went under, going under, swept, face down',
      ],
    },
    {
      says: [
        'fell, fallen, pulled out, pulled him out, pulled her out, fished, found',
        'pool, pond, river, lake, canal, sea, ice',
      ],
    },
  ],
  Bleeding: [
    {
      says: [
        'bleed, blood, bloody, bled, haemorrhage, hemorrhage, gush, spurt, artery, tourniquet',
      ],
    },
    { says: ['black, tarry, tar, red', 'poo, diarrhoea, diarrhea, vomit, pee'], unless: 'bag' },
  ],
  'Accidents and wounds': [
    {
      says: [
        `ran over, run over, ran him over, ran dog over, knocked down, knocked over by, got hit, hit by, hit and run,
      struck, crush, trample, impale, stab, shot by, got shot, gash, slash, slit, laceration, puncture, maul, savage,
      fracture, electrocute, electric shock, scald, burnt, burned, on fire, smoke inhalation, house fire, arrow,
      barbed wire, snare, fish hook, fishhook, fishing hook, porcupine, quill, sticking out, poking out,
      hanging out, hanging off, popped out, prolapse, intestine, insides, guts, see bone, bone showing, car accident, car crash, road accident,
      ripped open, torn open, split open, cut open, inhaled, went off in, hit head, banged head, sliced open,
      reversed over, backed over, campfire, skin peeling, inhaling smoke, gored, carbon monoxide, fumes`,
      ],
    },
    {
      says: [
        VEHICLE,
        'hit, ran into, run into, clipped, knock, crash, reverse over, backed over, went over, right over, drove over, smash, kick, collide, collision, under wheel',
      ],
    },
    {
      says: [
        'fell, fallen, fall from, fall off, dropped, jumped off, jumped out, jumped from, thrown, went off, went over, went out, went through, gone over, slipped off, tumbled',
        `balcony, window, roof, cliff, stairs, height,
        edge, quarry, floor, wall, bridge, ladder, ledge, deck, table, arms, head, moving, storey, story, feet, metre, meter`,
      ],
      unless: 'on floor',
    },
    {
      says: ['broken, broke, snapped, dislocated, shattered', `${BODY}, bone`],
      unless: 'lead, collar, harness',
    },
    {
      says: [
        'cut, wound, hole, torn, ripped, tear, burn, sliced',
        `${BODY}, deep, open, glass, bone, big, bad, huge`,
      ],
      unless: 'dig, lawn, hair, fur, nail, stain, pavement, toy, sofa, bed, garden, yard',
    },
    {
      says: [
        'stepped on, stood on, sat on, trod on, slammed, landed on, fell on, came down on',
        'puppy, dog, him, head, neck, back, glass, nail, door',
      ],
      unless: 'sofa, lap, couch',
    },
    {
      says: [
        'boiling, hot oil, acid, hot water, hot tea, hot coffee',
        'spill, spilt, pour, splash, fell on, tipped, over, knock',
      ],
    },
    {
      says: [
        'eye, eyeball',
        'bulge, pop, come out, came out, out socket, poke, scratch, injure, injury, stick, thorn, shut, not open, swollen, chemical, spray, cloudy, clawed, leak, pierce',
      ],
    },
    {
      says: [
        'collar, lead, cord, rope',
        'hang, hung, caught, tangled, twisted',
        'neck, fence, crate, gate, throat',
      ],
    },
  ],
  'Bites and stings': [
    {
      says: [
        'attacked, got bit, bitten by, bit by, got bitten, dog fight, dogfight, snakebite, snake bite, bite wound, anaphylaxis, anaphylactic, allergic reaction, hives, welts, swarm',
      ],
    },
    {
      says: [
        'snake, adder, viper, rattlesnake, rattler, copperhead, cobra, scorpion, spider, coyote, hawk, eagle, gator, alligator, boar, raccoon, bat, toad, jellyfish, caterpillar',
        'bit, bite, bitten, got, stung, sting, lick, mouth, ate, strike, grab, caught, attack',
      ],
    },
    {
      says: [
        'bit, bitten, grabbed, shook, tore',
        'another dog, other dog, big dog, bigger dog, neck, throat, by',
      ],
      unless: 'bit me',
    },
    {
      says: [
        'swell, swollen, puff, puffy, blow up, balloon',
        'face, head, muzzle, snout, lip, mouth, tongue, throat, neck, eye, nose',
      ],
    },
    { says: ['stung, sting', 'mouth, throat, tongue, face, nose, many, lots, multiple, nest'] },
  ],
  'Severe pain': [
    {
      says: ['agony, scream, shriek, writhe, excruciating, screech'],
      unless: 'left alone, when i leave',
    },
    {
      says: [
        'pain, hurt',
        'cry, howl, yelp, severe, terrible, lot, much, extreme, bad, awful, whimper',
      ],
    },
  ],
  'Cannot pass urine': [
    {
      says: [
        'strain, straining, blocked bladder, blockage, obstruction, nothing come out, nothing coming out',
      ],
    },
    {
      says: ['not pee, no pee, not have pee, not pass pee, not pass water'],
      unless:
        'outside, rain, on walk, garden, grass, pad, on lead, yard, in house, indoors, inside',
    },
    {
      says: ['pee, squat', 'nothing, only drop, drop, dribble, cry, yelp'],
      unless: 'excited, night, then pee',
    },
  ],
  'Trouble giving birth': [
    {
      says: [
        'in labour, in labor, water broke, waters broke, waters broken, contraction, giving birth, gave birth, given birth, whelp, birth canal, bearing down, placenta, stillborn, eclampsia, pyometra',
      ],
    },
    { says: ['puppy', 'stuck, half out, halfway out'] },
    { says: ['pushing', 'puppy, hour, minute, nothing'] },
    { says: ['discharge, fluid, pus', 'green, black, smelly, foul, vulva, season'] },
    { says: ['pregnant', 'green, black, coming out, push, pant, shake, overdue'] },
    { says: ['newborn', 'cold, not, limp, weak'] },
  ],
  'Repeated vomiting or diarrhoea': [
    {
      says: [
        'vomit, diarrhoea, diarrhea',
        'keep, times, night, day, constantly, nonstop, non stop, every, again, repeatedly, hour, since, puppy, everywhere',
      ],
      unless: 'car',
    },
    { says: ['not keep', 'down'], unless: 'jump' },
    { says: ['parvo, not drink'], unless: 'bowl' },
  ],
  'Something swallowed': [
    { says: ['swallow, ingest, get bone out, get ball out, get stick out'] },
    { says: ['squeaker, piece, stuffing, sock, half, chunk', 'missing'] },
    {
      says: [
        'eat',
        'sock, stone, rock, coin, plastic, string, thread, corn cob, tampon, nappy, diaper, underwear, condom, sponge, something, pit, wrapper, foil, rubber, pill, tablet, cooked bone, chicken bone',
      ],
      unless: 'can dog, can he, can she, something to eat, eat something near, where can',
    },
  ],
  Poisoning: [
    {
      says: [
        'poisoned, poisoning, laced, spiked, poison line, get to vet, overdose, overdosed, double dose, wrong dose, hypo, hypoglycemia, hypoglycaemia, low blood sugar',
      ],
    },
    {
      says: [
        'insulin, dose, pill, tablet, medication, medicine, meds',
        'mistake, accident, accidentally, twice, wrong, double, empty, organiser, organizer',
      ],
    },
  ],
  'The owner says so': [
    {
      says: ['emergency, urgent, urgently, life threatening, sos, 911, 999, 112'],
      unless: 'kit, just in case',
    },
  ],
  'In other languages': [
    {
      says: [
        `notfall, vergiftet, giftkoder, atmet nicht, atemnot, blutet, krampft, krampfanfall, bewusstlos, angefahren,
      uberfahren, hitzschlag, erstickt, magendrehung, verschluckt, zusammengebrochen, gebissen, urgence, empoisonne,
      saigne, etouffe, convulsions, renverse, evanoui, avale, respire, emergencia, urgencia, urgente, envenenado,
      veneno, sangra, sangre, respira, respirar, convulsiones, convulsionando, atropellado, atropellaron, desmayo,
      ahoga, trago, emergenza, avvelenato, sanguina, investito, ingoiato, atropelado, engoliu, spoed, vergiftigd,
      bloedt, aangereden, ingeslikt, myrkytys, hengita, ingestort, reageert niet, gonfle`,
      ],
    },
  ],
};

/** These turn a danger sign into a question about it, which gets advice but no alarm. */
export const ASKED_IN_GENERAL: Phrases = `prevent, avoid, what signs, warning signs, what symptoms, risk, protect from, what causes`;

/** With a symptom, or where nothing else is understood, these make a question urgent. */
export const DISTRESS: Phrases = `help, hurry, panic, i freaking out, omg, oh god, oh no, suddenly, sudden, minute ago, hour ago, what do i do,
  what do we do, what to do, what should i do, what now, found him, found dog, hilfe, ayuda, socorro, aiuto, secours, apua`;

/** With a symptom, these do too. */
export const SEVERITY: Phrases = `just, now, asap, quick, fast, severe, severely, bad, badly, worse, extremely, completely, everywhere, not stop, constantly, nonstop, hour,
  scared, terrified, assist, deep, huge, massive, heavy, barely, hardly, not move, not walk, cold, lying`;
