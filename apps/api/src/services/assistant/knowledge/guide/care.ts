import type { GuideEntry } from '../shapes';

export const CARE: Record<string, GuideEntry> = {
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
  'Choosing a vet': {
    about: `choose vet, choosing vet, pick vet, how to find vet, change vet, switch vet,
      look for in vet`,
    answer:
      'Ask owners nearby, then visit: look for calm handling, clear prices and a short journey. Find out who covers nights and weekends, and register before you need them. Ask me to find a vet, and I will list the nearest.',
  },
};
