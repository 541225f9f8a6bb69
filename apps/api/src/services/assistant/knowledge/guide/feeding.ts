import type { GuideEntry } from '../shapes';

export const FEEDING: Record<string, GuideEntry> = {
  'How much and how often to feed': {
    about: `portion, how much food, how much kibble, how much should dog eat,
      how much should puppy eat, how often eat, calorie, feeding schedule, times eat, how much feed,
      how much should feed, how much to feed, how much do feed, how often feed, often should feed,
      often to feed, day should feed, many meal, grams kibble, cups kibble, cups food, grams food,
      meal day, meal time, mealtime, feeding time, time should feed, time to feed, feed once,
      feed twice, overfeeding, underfeeding, often should eat, last meal, amount food, month eat,
      old eat, once day feeding, need breakfast, feeding guide, feeding routine, times day eat,
      serving size, food per day, eat per day, feed per day, feeding enough, feeding much,
      split meal, when to feed, when should feed, weigh food, measure food, weigh kibble,
      measure kibble, dinner at, breakfast at, dinner time`,
    orElse: 'breakfast, dinner, meal, feed',
    also: 'much, often, many, day, time, amount, twice, schedule, gram, cup',
    answer:
      'Most adult dogs do well on two meals a day, morning and evening. Start from the table on the packet for your dog’s ideal weight, weigh the portions, and adjust so that you can feel the ribs and see a waist. Count treats in, and leave an hour or more between a meal and hard exercise.',
    forPuppy:
      'Feed a complete puppy food, by the packet’s table for age and expected adult weight: four meals a day until about three months, three until six months, then two. Weigh the portions and your puppy often, and count training treats in.',
  },
  'Choosing a food': {
    about: `best food, which food, what food, good food, dry food, wet food, kibble,
      grain free, brand, wet or dry, dry or wet, what to feed, what should i feed, puppy food,
      topper, broth, fresh food, cold pressed, mix wet, tinned food, canned food, dog food,
      purina, royal canin, water to dry food, water to kibble, soak kibble, ingredients, protein,
      insect, run out food, out dog food, mix brand, mix kibble, breed food, food for,
      bone broth, wet food or, dry food or`,
    orElse: 'food, diet',
    isSetting: true,
    answer:
      'Choose a food labelled “complete” for your dog’s age and size, from a maker that meets FEDIAF or AAFCO standards. Dry, wet or a mix can all be good, and grain-free is not better in itself. A splash of warm water makes dry food tastier. If you run out, plain cooked chicken and rice will do for a day. Keep it sealed, cool and dry.',
  },
  'A new food': {
    about: `new food, change food, changing food, adult food, swap food, different food, new kibble,
      change diet, senior food, senior diet, senior kibble, onto adult, off puppy food, new brand,
      different brand, change brand, move over to, change over, switch food, switch kibble,
      switch brand, switch from, switch to, puppy food to adult, transition food, transition to,
      change flavour, change flavor, rotate food, vary food, same food every day, variety`,
    orElse: 'switch, swap, transition',
    also: 'food, kibble, brand',
    answer:
      'Change over about a week, mixing in a little more of the new food each day. Puppies move to adult food when they are grown: at about ten to twelve months if small, and at up to two years if very large. A senior food suits an old dog that gains weight as it slows down.',
  },
  'Raw and home-made food': {
    about: `barf diet, homemade, home cooked, home made, cook for, vegan diet, vegetarian diet,
      raw food, raw diet, raw feeding, dog vegan, dog vegetarian, plant based, vegan food, go vegan,
      feed raw diet, raw or, or raw, raw vs, go raw, raw meat, raw chicken, raw egg, raw better,
      raw worth, switch to raw`,
    orElse: 'raw',
    answer:
      'Home-made and meat-free diets easily lack nutrients, and raw meat can carry germs to the dog and the household. If you want any of these, have a veterinary nutritionist write the recipe, and handle it as you would raw meat for yourself.',
  },
  'Fruit and vegetables': {
    about: `fruit, vegetable, veg, veggie, apple, banana, blueberry, strawberry, raspberry,
      blackberry, berry, watermelon, melon, pear, mango, pineapple, orange, carrot, cucumber,
      pumpkin, squash, courgette, zucchini, broccoli, pea, green bean, celery, lettuce, spinach,
      sweet potato, bell pepper, red pepper, sweet pepper, peppers, cauliflower, sprouts, brussels,
      cabbage, kale, parsnip, beetroot, asparagus, kiwi, cranberry, cantaloupe, satsuma, clementine,
      tangerine, papaya, swede, turnip, salad`,
    also: 'skin on, peel, rind, core, pips',
    answer:
      'Small pieces of apple, pear, banana, berries, melon, mango, pineapple, orange, carrot, cucumber, courgette, celery, leafy greens, peas, green beans, broccoli, cauliflower, sweet pepper, peeled kiwi, or cooked Brussels sprouts, parsnip, pumpkin and sweet potato make good treats. Remove cores, pips, stones and rind. Never give grapes, raisins, onions or garlic.',
  },
  'Food from your own kitchen': {
    about: `chicken, turkey, beef, lamb, meat, fish, salmon, tuna, sardine, egg, rice, pasta, oat,
      oatmeal, porridge, bread, toast, popcorn, human food, people food, leftovers, scraps,
      roast dinner, christmas dinner, thanksgiving, bits roast, pork, mackerel, prawn, shrimp,
      potato, mince, steak, liver treat, tinned sardine, thanksgiving dinner, tofu, quinoa, lentil,
      chickpea, noodles, couscous, venison, cod, rice cake, table food`,
    also: 'skin off, skin on, in oil',
    answer:
      'A little plain cooked meat, fish or egg, without bones, skin or seasoning, is a good treat, and so are plain tofu, lentils, rice, pasta, oats, bread and popcorn. Keep all extras under a tenth of the day’s food, and leave out anything fatty, salty or made with onion or garlic.',
  },
  Dairy: {
    about: `cheese, milk, yoghurt, yogurt, dairy, ice cream, cream, cheddar, mozzarella, kefir,
      cottage cheese, butter, oat milk, almond milk, soy milk, goat milk, whipped cream,
      cream cheese, ice cream okay`,
    answer:
      'Many dogs digest milk badly, so keep to a small piece of mild cheese or a spoon of plain, unsweetened yoghurt. Water is the only drink that a dog needs. Skip blue cheese, ice cream and anything sugar-free.',
  },
  'Peanut butter': {
    about: 'peanut butter, peanut',
    answer:
      'Read the label first: some brands hold xylitol, also called birch sugar, which is poisonous to dogs. One made only of peanuts is fine as a thin smear.',
  },
  'Foods to keep away': {
    about: `food to avoid, foods avoid, toxic, dangerous food, bad for dog, not give, not feed, unsafe, dog not have,
      dog not eat, foods not, off limits, which plants, houseplant, keep away from dog, food keep away,
      should i keep away, should i avoid`,
    isHealth: true,
    answer:
      'These are poisonous to dogs: chocolate, grapes and raisins, xylitol, onions and garlic, macadamia nuts, alcohol, caffeine, raw dough, mouldy food and medicine for people, and plants such as yew, oleander, foxglove, sago palm and spring bulbs. If your dog has had any, consult a veterinarian at once.',
  },
  Treats: {
    about: `treat, snack, biscuit, frozen treat, pupsicle, popsicle, ice lolly, homemade treat,
      birthday cake, pup cup, puppuccino, training treat, high value, low calorie, biscuit recipe,
      treat recipe, homemade dog biscuit, homemade dog treat, bake, freeze for, can i freeze, jerky,
      kibble for training, kibble as treat, what reward, freeze dried`,
    orElse: 'reward',
    also: 'training, many, healthy, best, good',
    answer:
      'Keep treats pea-sized, and under a tenth of the day’s food. Part of the daily kibble does for easy tasks; save plain cooked chicken or a crumb of cheese for hard ones. On warm days or birthdays, freeze mashed banana or soaked kibble in a toy.',
  },
  'Bones, chews and toys': {
    about: `bone, rawhide, antler, bully stick, toy, chew toy, best chew, safe chew, good chew,
      long lasting, chewer, tennis ball, sticks, chicken bone, turkey bone, lamb bone, beef bone,
      cooked bone, marrow bone, power chewer, yak, pigs ear, pig ear, rabbit ear, natural chew,
      what chew, which chew, hoof, hooves, nylabone, indestructible, durable, tough toy, toy that,
      toys for, pizzle, squeaky, raw bone, knuckle bone, rope toy, plush, chew for, chews for,
      safe to chew, give to chew`,
    answer:
      'Choose rubber toys and chews that are too big to swallow and that give a little under your thumbnail, stay nearby, and replace them when pieces come off. Cooked bones and sticks splinter, antlers break teeth, and rawhide can get stuck.',
  },
  Water: {
    about: `hydrated, ice cube, water bottle, travel water, travel bowl, puddle, much water,
      drink more, drink enough, water away, water at night, water overnight, tap water,
      bottled water, filtered water, drink from, drink out, drink out toilet, drink from toilet,
      change water, carry water, share water bowl, bring water, chew ice, eat ice, have ice`,
    orElse: 'water, drink',
    also: 'much, bowl, day, night',
    answer:
      'Keep fresh water out at all times, wash the bowl daily, and carry your own on warm or long walks, since puddles and shared bowls spread germs. Keep the toilet lid down. Dogs on dry food drink more. If yours drinks much more or less than usual, consult a veterinarian.',
  },
  'Eating too fast': {
    about: `eat fast, ate fast, eat quickly, gulp, slow feeder, slow down eating, inhales food,
      wolfs, hoovers food, in seconds, scoffs, slow him down eating, eating fast, gobble,
      eat slower, eat more slowly, fast eater, speed eater, slow bowl, wolfing`,
    isHabit: true,
    answer:
      'Use a slow-feeder bowl, a puzzle toy or a scatter over the floor, and split the food into more meals. Feed dogs apart, and let yours rest for an hour afterwards.',
  },
  'A fussy eater': {
    about: `fussy, picky, bored with food, bored food, fussiness, holds out, hand fed, hand feed,
      bored same food, bored kibble, turns nose up, more interesting, tastier`,
    isHabit: true,
    answer:
      'Serve at set times, take the bowl away after a quarter of an hour, and cut back on treats. A little warm water brings out the smell. If your dog skips meals that it used to eat, consult a veterinarian.',
  },
  Weight: {
    about: `overweight, fat, chubby, chunky, lose weight, ideal weight, healthy weight, on diet,
      slim, obese, good weight, right weight, what weight, put on weight, gain weight, podgy, tubby,
      body condition, waistline, much dog weigh, should dog weigh, weigh dog, dog weight`,
    orElse: 'weigh',
    isHealth: true,
    answer:
      'At a good weight you can feel the ribs without pressing, and see a waist from above. Weigh the food, cut treats first, and add walking gradually. For a target and a safe pace, consult a veterinarian. The app keeps no weights, so use the scales at the practice.',
  },
  'Eating grass or poo': {
    about: `eat grass, ate grass, eat poo, ate poo, eat cat poo, eat fox poo, eat dirt, droppings,
      eat rabbit poo, eat horse poo, eat sheep poo, eat goose poo, manure, eat soil, eat mud,
      eat leaves`,
    isHabit: true,
    answer:
      'Pick up at once, use a lead where it happens, and reward “leave it” with something better. Keep your dog off treated lawns. If it is new or frequent, or your dog seems unwell, consult a veterinarian.',
  },
  'Storing food': {
    about: `store food, store kibble, store dog food, storing, open bag, opened, go off, go stale,
      in fridge, left out, leave food out, leave food down, free feed, airtight, shelf life,
      sit in bowl, sit out, freeze wet food, leftover wet food, freeze dog food, keep fresh,
      keep kibble fresh, kibble last, expiry, store big bag, open tin, open can, food last,
      open pouch`,
    also: 'kibble, food, keep, wet, long',
    answer:
      'Keep dry food in its own bag inside an airtight tub, cool and dry, and use it within about six weeks of opening. Opened wet food keeps two or three days in the fridge. Serve meals rather than leaving food down, and clear wet food away after an hour or two.',
  },
  Bowls: {
    about: 'bowl, raised feeder, fountain, flip bowl, tip bowl, messy drinker, messy eater',
    also: 'raised, best, wash, clean, kind',
    answer:
      'Steel or ceramic bowls on the floor suit most dogs, and a shallow one a flat face. A heavy one on a rubber tray stops tipping and puddles. Wash food bowls after each meal, and water bowls daily.',
  },
  'Foods with a harmful part': {
    about: 'tomato, peach, nectarine, apricot, plum, sweetcorn, corn, olive',
    answer:
      'Give only a little of the ripe flesh, or the loose kernels. Fruit stones and corn cobs can block the gut, and the stones, green tomatoes and tomato plants are poisonous. If your dog has had one of those, consult a veterinarian at once.',
  },
  'Rich, salty and sweet foods': {
    about: `bacon, ham, sausage, salami, pepperoni, hot dogs, crisps, chips, fries, pretzel,
      cracker, pizza crust, honey, coconut, coconut oil, olive oil, salmon oil, cashew, almond,
      pancake, cereal, spicy, yorkshire pudding, gravy`,
    answer:
      'Dogs need none of these, and fat, salt, spice and sugar are bad for them, so offer plain chicken or a piece of carrot instead. Whole nuts can choke, and macadamias are poisonous. Read labels for onion, garlic, raisins and xylitol, and ask a vet before adding an oil to meals.',
  },
  'Stuffing a toy': {
    about: `kong, lick mat, licki mat, lickimat, lickmat, toppl, stuffed toy, leave kong,
      kong in freezer, freeze in kong, put in kong, stuff kong`,
    also: 'stuff, fill, put, freeze, recipe',
    answer:
      'Fill or spread it with soaked kibble, wet food, mashed banana, cooked pumpkin or plain yoghurt, and count that into the day’s food. Start loose and easy, then freeze it to make it last. Wash it after each use, and take a mat away once it is clean.',
  },
  'Meals and walks': {
    about: `feed before, feed after, eat before, before or after, long after eating,
      after he have eaten, after she have eaten, after dog have eaten, wait to walk,
      long after food, long after meal, long after dinner, wait after eating, run after eating,
      walk straight after, walk right after, walk on empty, walk before meal, walk before food,
      walk before eating, walk before breakfast, walk before dinner, walk after meal,
      walk after food, walk after eating, walk after breakfast, walk after dinner`,
    also: 'walk, meal, breakfast, dinner, feed, eat',
    answer:
      'Walk first and feed once your dog has cooled down, after half an hour or so. After a meal, leave an hour before a walk and two before running or rough play, above all with a large, deep-chested dog.',
  },
  'Feeding several dogs': {
    about: `feed two dog, feed both, feed separately, feed together, other dog food,
      each others food, others bowl, same food for both`,
    answer:
      'Feed at the same time, in separate rooms or on either side of a gate, and pick the bowls up afterwards. Weigh each dog’s own portion, and give the quicker one a slow feeder.',
  },
  'Always asking for food': {
    about: `always hungry, always starving, acting starving, acts starving, acts hungry,
      hungry after, hungry time, greedy, food obsessed, wants more food`,
    isSetting: true,
    answer:
      'Go by your dog’s shape rather than its pleading: you should feel the ribs and see a waist. Weigh the portions against the packet’s table, and make meals last with a puzzle feeder. If the hunger is new or the weight changes, consult a veterinarian.',
  },
  'Any other food': {
    about: 'share food, share snack',
    orElse: 'can dog eat, can dog have, okay to eat, safe to eat',
    answer:
      'If you are not sure of a food, do not give it. Plain cooked meat or rice, carrot and apple without the core suit most dogs in small amounts. Never give anything with chocolate, grapes, raisins, onion, garlic, xylitol, alcohol or caffeine in it.',
  },
};
