import type { Phrases } from './shapes';

// The sources that these were checked against are in docs/assistant.md.

export const MEDICINE_FOR_PEOPLE: Phrases = `ibuprofen, advil, nurofen, motrin, paracetamol, acetaminophen, tylenol, panadol, calpol,
    aspirin, naproxen, aleve, diclofenac, voltaren, codeine, tramadol, oxycodone, opioid, antidepressant, sertraline, prozac, xanax, valium,
    diazepam, adderall, ritalin, sleeping pill, sleeping tablet, painkiller, pain killer, inhaler, vitamin d, iron tablet, birth control,
    beta blocker, minoxidil, decongestant, blister pack`;

/** Each key is what the member is told. */
export const POISONS: Record<string, Phrases> = {
  'Chocolate is poisonous to dogs.': `chocolate, choc, choccy, cocoa, cacao, brownie, nutella, easter egg, advent calendar, truffles, oreo,
    schokolade, schoki, chocolat, cioccolato, chocolade, suklaa, suklaata, czekolada, шоколад`,
  'Grapes, raisins, sultanas and currants are poisonous to dogs.': `grape, raisin, sultana, currant, mince pie, fruit cake, fruitcake,
    christmas pudding, christmas cake, hot cross bun, trail mix, stollen, panettone, trauben, weintrauben, rosinen, uvas, uva, pasas, druiven`,
  'Xylitol, the sweetener in much sugar-free gum and food, is poisonous to dogs.': `xylitol, xylit, xilitol, birch sugar, birkenzucker,
    sugar free, sugarfree, sugarless, chewing gum, pack gum, packet gum, piece gum, gum packet, gum pack, ate gum, eat gum, eaten gum, sweetener, kaugummi, chicle`,
  'Onions, garlic, leeks and chives are poisonous to dogs.':
    'onion, garlic, leek, chive, shallot, scallion, zwiebel, zwiebeln, knoblauch, cebolla, oignon, cipolla',
  'Macadamia nuts are poisonous to dogs.': 'macadamia',
  'Nutmeg, and mouldy or black walnuts, are poisonous to dogs.': 'nutmeg, walnut',
  'Cherry stones, stalks and leaves are poisonous to dogs.': 'cherry',
  'Raw, green and sprouting potatoes can be poisonous to dogs.':
    'raw potato, green potato, potato sprout, sprouted potato, sprouting potato, potato peel',
  'Alcohol is poisonous to dogs.':
    'alcohol, beer, wine, vodka, whisky, whiskey, gin, rum, cider, lager, cocktail, prosecco, champagne, liquor, liqueur, baileys, tequila, booze, hops, sanitiser, sanitizer',
  'Caffeine is poisonous to dogs.':
    'caffeine, coffee, espresso, latte, cappuccino, tea, teabag, energy drink, cola, red bull, pre workout',
  'Raw yeast dough is poisonous to dogs.': 'dough, yeast, sourdough starter',
  'Avocado can be poisonous to dogs, and its stone can block the gut.': 'avocado, guacamole',
  'Wild mushrooms and mouldy food can be poisonous to dogs.':
    'mushroom, toadstool, death cap, deathcap, fly agaric, fungus, fungi, mouldy, moldy, mould, mold, compost',
  'A lot of salt is poisonous to dogs.':
    'rock salt, table salt, salt lamp, playdough, play doh, ate salt, eat salt, sea water, seawater, salt water, soy sauce',
  'Medicine for people can be poisonous to dogs.': MEDICINE_FOR_PEOPLE,
  'Cannabis, nicotine and other drugs are poisonous to dogs.': `cannabis, marijuana, weed, thc, edibles, pot brownie, hash, cocaine, ecstasy, mdma, meth, heroin, fentanyl,
    nicotine, tobacco, cigarette, cigar, vape, snus, zyn`,
  'Antifreeze is poisonous to dogs.':
    'antifreeze, anti freeze, coolant, ethylene glycol, screenwash, screen wash, de icer, deicer, brake fluid, frostschutz',
  'Baits and garden chemicals are poisonous to dogs.': `poison, rodenticide, warfarin, bait, slug pellet, snail pellet, blue pellet, green pellet, metaldehyde,
    pesticide, insecticide, weedkiller, weed killer, herbicide, roundup, fertiliser, fertilizer, ant trap, ant killer, rat killer, mothball,
    rattengift, schneckenkorn, raticida, mort aux rats`,
  'Household chemicals are poisonous to dogs.': `bleach, detergent, laundry pod, laundry tab, tide pod, washing pod, laundry capsule, dishwasher tablet, dishwasher pod, drain cleaner,
    oven cleaner, toilet cleaner, floor cleaner, cleaning product, cleaning fluid, disinfectant, chemical, drank petrol, licked petrol, gasoline, diesel, paraffin, white spirit,
    turpentine, paint, glue, superglue, firelighter, lighter fluid, essential oil, tea tree, chlorine, hand warmer`,
  'Batteries are poisonous to dogs, and burn the gut.': 'battery, batteries',
  'That plant is poisonous to dogs.': `sago, cycad, oleander, yew, foxglove, azalea, rhododendron, daffodil, tulip, hyacinth, crocus, lily, lilies, laburnum,
    hemlock, nightshade, mistletoe, ivy, conker, horse chestnut, acorn, castor bean, dieffenbachia, philodendron, pothos, monstera, cyclamen, hydrangea, rhubarb, bulbs`,
  'Blue-green algae are poisonous to dogs.': 'algae, cyanobacteria, blaualgen, green scum',
};

/** In a search for places, these are what the owner is after. */
export const OWNERS_DRINKS: Phrases =
  'coffee, espresso, latte, cappuccino, tea, beer, wine, lager, cider, cocktail, gin';

/** These forms, exactly as written, say that it has happened. */
export const HAS_EATEN = `ate, eaten, gulped, wolfed, scoffed, scarfed, gobbled, devoured, consumed, drank, drunk, lapped, munched,
      demolished, snaffled, hoovered, downed, gefressen, gegessen, getrunken, comio, comido, mange, mangiato, comeu,
      gegeten, crunched, guzzled, scranned`;

/** These, with a poison, say so too. */
export const HAS_TOUCHED = `chewed, licked, stole, stolen, chewing, licking, nicked, pinched, snatched, grabbed, got, gotten, gave, given, fed, had, found,
  empty, missing, gone, spilled, spilt, dropped, swam, took, taken, raided, accidentally`;

/** Ways to ask whether a dog may have something. */
export const ASKS_IF_SAFE: Phrases = `can dog, can puppy, can she, can he, can they, can i, can we, can you, may i, should i, could i, allowed, okay, safe,
  bad for, good for, toxic, dangerous, harmful, why not, what food, which food, what plant, which plant, what about`;

/** Dangerous to chew, as well as to swallow. */
export const HAZARDS: Phrases = `pill, tablet, capsule, medication, medicine, meds, prescription, vitamin, supplement,
      gummies, needle, pin, razor, blade, glass, magnet, skewer, toothpick, live wire, electric,
      electrical, power cord, power cable, plugged in, bottle, tube, packet, wormer, powder,
      cleaner, unblocker, liquid, ointment, gel, spray, pellets, granules, tinsel, bauble, airtag,
      cob`;

/** Eating these raises no alarm. */
export const HARMLESS_TO_EAT: Phrases = `food, kibble, dinner, breakfast, lunch, supper, meal, treat, biscuit, snack, dental stick, bowl, portion, grass, poo,
  apple, banana, blueberry, strawberry, raspberry, blackberry, watermelon, melon, pear, mango, pineapple, orange, carrot, cucumber, pumpkin, squash,
  courgette, zucchini, broccoli, pea, green bean, celery, lettuce, spinach, sweet potato, rice, pasta, oat, oatmeal, porridge, bread, toast, egg,
  chicken, turkey, beef, lamb, meat, fish, salmon, tuna, sardine, cheese, yoghurt, yogurt, water, ice cube, popcorn, fruit, veg, vegetable, veggie`;

/** Words that may stand between eating and what was eaten, or just after it. */
export const AROUND_A_MEAL: Phrases = `new, usual, normal, dry, wet, dog, puppy, plain, cooked, boiled, little, small, piece, slice, half, whole, one, two, few, couple, up, it, and,
  with, for, from, this, that, today, morning, evening, tonight, yesterday, last night, earlier, first time, happily, well, fine, fast, quickly, slowly, finally,
  okay, good, safe, problem, loved, loves, liked, she, he, i, can, should, how, what, but, now, already, again, in, second, lot, more, somewhat, like, at, on walk`;
