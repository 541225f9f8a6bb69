import type { GuideEntry } from '../shapes';

export const GEAR: Record<string, GuideEntry> = {
  'Collars that hurt': {
    about: `prong, prong collar, e collar, ecollar, harsh collar, bark collar, spray collar,
      citronella, vibrating collar, invisible fence`,
    answer:
      'Prong, choke, spray and shock collars work by pain or fright, can bring fear and aggression, and are banned in several countries. A harness with a front clip, a long line and good rewards do the same jobs. A reward-based trainer can show you how.',
  },
  'Trackers and cameras': {
    about: `gps, tracker, airtag, air tag, tractive, camera, furbo, pet cam, automatic feeder,
      gadget`,
    also: 'collar, worth',
    answer:
      'A GPS tracker shows where a roaming dog is, for a monthly fee; a Bluetooth tag works only near other people’s phones. Neither replaces the chip and the tag. Any plain camera shows how your dog copes alone, though your voice from it may unsettle it.',
  },
  'Gates and the run of the house': {
    about: `baby gate, stair gate, dog gate, free roam, free run house, run house, out kitchen,
      off limits room, going upstairs, ditch crate, stop using crate, dog go upstairs, not to go in,
      keep out room, out babys room`,
    answer:
      'A gate keeps a dog out of the kitchen or off the stairs without shutting it away. Open up one room at a time once there have been no accidents or chewing for a month or so, first while you are at home. Many dogs are ready at between one and two years.',
  },
  'Picking up': {
    about: `bags, pick up poo, picking up poo, pick poo up, pooper scooper, dispose, dog waste,
      flush poo, clean up after`,
    also: 'poo, eco',
    answer:
      'Pick up everywhere, woods and fields included, since dog mess harms livestock and wildlife and is often fined. Any thick bag that ties will do; recycled ones are a sound choice, as compostable ones rarely break down in general waste. Use a bin, and never the toilet.',
  },
  'A first-aid kit': {
    about: 'first aid kit, first aid box, first aid course, emergency kit',
    answer:
      'Keep gauze, a self-adhesive bandage, saline, blunt scissors, a tick hook, gloves, a towel and a spare lead together, with the numbers of your vet and the nearest night clinic. Put in no medicine for people. A kit is only for getting to the vet, so phone first.',
  },
  'Dressing up': {
    about: 'dress up, costume, outfit, bandana, fancy dress, bow tie',
    also: 'halloween, christmas',
    answer:
      'Choose something light that leaves the face, legs and tail free and has nothing to chew off. Bring it in with treats, and stay close. Take it off if your dog freezes, scratches or turns away.',
  },
};
