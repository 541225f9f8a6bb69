import type { GuideEntry } from '../shapes';

export const FEEDING: Record<string, GuideEntry> = {
  'How much and how often to feed': {
    about:
      'feed, meal, portion, how much food, how much kibble, how much should dog eat, how much should puppy eat, how often eat, calorie, feeding schedule, times eat, breakfast, dinner, always hungry',
    also: 'much, often, many, day, time, amount, twice, schedule, gram, cup',
    answer:
      'Most adult dogs do well on two meals a day. Start from the table on the packet for your dog’s ideal weight, weigh the portions, and adjust so that you can feel the ribs and see a waist. Count treats in, and leave an hour or more between a meal and hard exercise.',
    forPuppy:
      'Feed a complete puppy food, by the packet’s table for age and expected adult weight: four meals a day until about three months, three until six months, then two. Weigh the portions and your puppy often, and count training treats in.',
  },
  'Choosing a food': {
    about: `best food, which food, what food, good food, dry food, wet food, kibble, grain free, brand, wet or dry,
      dry or wet, what to feed, what should i feed, puppy food, topper, broth, gravy, fresh food, cold pressed,
      mix wet, tinned food, canned food`,
    isSetting: true,
    answer:
      'Choose a food labelled “complete” for your dog’s age and size, from a maker that meets FEDIAF or AAFCO standards. Dry, wet or a mix can all be good, and grain-free is not better in itself. Keep it sealed, cool and dry.',
  },
  'A new food': {
    about: `new food, change food, switch, transition, changing food, adult food, swap food, different food, new kibble,
      change diet, senior food, senior diet, senior kibble, onto adult, off puppy food, swap, new brand,
      different brand, change brand, move over to, change over`,
    also: 'food, kibble, brand',
    answer:
      'Change over about a week, mixing in a little more of the new food each day. Puppies move to adult food when they are grown: at about ten to twelve months if small, and at up to two years if very large. A senior food suits an old dog that gains weight as it slows down.',
  },
  'Raw and home-made food': {
    about:
      'raw, barf diet, homemade, home cooked, home made, cook for, vegan diet, vegetarian diet, raw food, raw diet, raw feeding',
    answer:
      'Home-made diets easily lack nutrients, and raw meat can carry germs to the dog and the household. If you want either, have a veterinary nutritionist write the recipe, and handle it as you would raw meat for yourself.',
  },
  'Fruit and vegetables': {
    about: `fruit, vegetable, veg, veggie, apple, banana, blueberry, strawberry, raspberry, blackberry, berry, watermelon, melon, pear, mango, pineapple, orange, carrot,
      cucumber, pumpkin, squash, courgette, zucchini, broccoli, pea, green bean, celery, lettuce, spinach, sweet potato`,
    answer:
      'Small pieces of apple, pear, banana, berries, melon, mango, pineapple, orange, carrot, cucumber, courgette, celery, leafy greens, peas, green beans, broccoli, or cooked pumpkin and sweet potato make good treats. Remove cores, pips, stones and rind. Never give grapes, raisins, onions or garlic.',
  },
  'Food from your own kitchen': {
    about: `chicken, turkey, beef, lamb, meat, fish, salmon, tuna, sardine, egg, rice, pasta, oat, oatmeal, porridge,
      bread, toast, popcorn, human food, people food, leftovers, scraps, roast dinner, christmas dinner,
      thanksgiving, bits roast, ham, sausage, pork, mackerel, prawn, shrimp, potato, mince, steak, liver treat,
      tinned sardine, thanksgiving dinner`,
    answer:
      'A little plain cooked meat, fish or egg, without bones, skin or seasoning, is a good treat, and so are plain rice, pasta, oats, bread and popcorn. Keep all extras under a tenth of the day’s food, and leave out anything fatty, salty or made with onion or garlic.',
  },
  Dairy: {
    about:
      'cheese, milk, yoghurt, yogurt, dairy, ice cream, cream, cheddar, mozzarella, kefir, cottage cheese, butter',
    answer:
      'Many dogs digest milk badly, so keep to a small piece of mild cheese or a spoon of plain, unsweetened yoghurt. Skip blue cheese, ice cream and anything sugar-free.',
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
    about: `treat, snack, biscuit, reward, frozen treat, pupsicle, popsicle, ice lolly, homemade treat, birthday cake,
      pup cup, puppuccino, training treat, high value, low calorie, biscuit recipe, treat recipe,
      homemade dog biscuit, homemade dog treat, bake, freeze for, can i freeze`,
    also: 'training, many, healthy, best, good',
    answer:
      'Keep treats pea-sized, and under a tenth of the day’s food. Part of the daily kibble does for easy tasks; save plain cooked chicken or a crumb of cheese for hard ones. On warm days or birthdays, freeze mashed banana or soaked kibble in a toy.',
  },
  'Bones, chews and toys': {
    about: `bone, rawhide, antler, bully stick, toy, chew toy, best chew, safe chew, good chew, long lasting, chewer,
      tennis ball, sticks, chicken bone, turkey bone, lamb bone, beef bone, cooked bone, marrow bone, power chewer,
      yak`,
    answer:
      'Choose rubber toys and chews that are too big to swallow and that give a little under your thumbnail, stay nearby, and replace them when pieces come off. Cooked bones and sticks splinter, antlers break teeth, and rawhide can get stuck.',
  },
  Water: {
    about: 'water, drink, hydrated, ice cube, water bottle, travel water, travel bowl, puddle',
    also: 'much, bowl, day, night',
    answer:
      'Keep fresh water out at all times, wash the bowl daily, and carry some on warm or long walks. Dogs on dry food drink more. If yours drinks much more or less than usual, consult a veterinarian.',
  },
  'Eating too fast': {
    about: `eat fast, ate fast, eat quickly, gulp, slow feeder, slow down eating, inhales food, wolfs, hoovers food,
      in seconds, scoffs, slow him down eating, eating fast, gobble, eat slower, eat more slowly`,
    isHabit: true,
    answer:
      'Use a slow-feeder bowl, a puzzle toy or a scatter over the floor, and split the food into more meals. Feed dogs apart, and let yours rest for an hour afterwards.',
  },
  'A fussy eater': {
    about: 'fussy, picky, bored with food, bored food, fussiness, holds out, hand fed, hand feed',
    isHabit: true,
    answer:
      'Serve at set times, take the bowl away after a quarter of an hour, and cut back on treats. A little warm water brings out the smell. If your dog skips meals that it used to eat, consult a veterinarian.',
  },
  Weight: {
    about:
      'overweight, fat, chubby, chunky, lose weight, ideal weight, healthy weight, weigh, on diet, slim, obese, good weight, right weight, what weight',
    isHealth: true,
    answer:
      'At a good weight you can feel the ribs without pressing, and see a waist from above. Weigh the food, cut treats first, and add walking gradually. For a target and a safe pace, consult a veterinarian. The app keeps no weights, so use the scales at the practice.',
  },
  'Eating grass or poo': {
    about: 'eat grass, ate grass, eat poo, ate poo, eat cat poo, eat fox poo, eat dirt',
    isHabit: true,
    answer:
      'Pick up at once, use a lead where it happens, and reward “leave it” with something better. Keep your dog off treated lawns. If it is new or frequent, or your dog seems unwell, consult a veterinarian.',
  },
  'Storing food': {
    about: `store food, store kibble, store dog food, storing, open bag, opened, go off, go stale, in fridge, left out,
      leave food out, leave food down, free feed, airtight, shelf life, sit in bowl, sit out`,
    also: 'kibble, food, keep, wet, long',
    answer:
      'Keep dry food in its own bag inside an airtight tub, cool and dry, and use it within about six weeks of opening. Opened wet food keeps two or three days in the fridge. Serve meals rather than leaving food down, and clear wet food away after an hour or two.',
  },
  Bowls: {
    about: 'bowl, raised feeder, fountain',
    also: 'raised, best, wash, clean, kind',
    answer:
      'Steel or ceramic bowls on the floor suit most dogs, and a shallow one a flat face. Wash food bowls after each meal, and water bowls daily.',
  },
};
