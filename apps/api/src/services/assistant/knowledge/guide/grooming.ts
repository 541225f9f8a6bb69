import type { GuideEntry } from '../shapes';

export const GROOMING: Record<string, GuideEntry> = {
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
  Paws: {
    about: `paw care, paw pad, paw wax, clean paw, wash paw, wipe paw, muddy paw, between pads,
      between toes, paw fur, nose balm, rinse feet, rinse paw, wash feet, wipe feet, clean feet,
      paw balm for, sandy paw, protect paw, fur on paw, hair on paw, paw hair, moisturise paw,
      paw butter, paw cleaner`,
    also: 'paw, nose, walk, grit, gritted',
    answer:
      'Rinse paws in plain lukewarm water after mud, sand or road salt, and dry between the toes. Keep the fur between the pads level with them, and use a balm made for dogs in frost. Pay each paw with a treat.',
  },
  'Sticky things in the coat': {
    about: 'sap out, sap off, sap in, resin out, sticky fur, sticky coat, burrs, cleavers',
    orElse: 'out fur, out coat',
    also: 'tree, fur, coat',
    answer:
      'For tar, paint, engine oil or any chemical, phone a vet first. Soften sap or burrs with a little cooking oil, work them out with your fingers and a comb, and wash with dog shampoo. Use no solvent, and no scissors near the skin. Keep your dog from licking the spot.',
  },
};
