import type { GuideEntry } from '../shapes';

export const WEATHER: Record<string, GuideEntry> = {
  'Hot weather': {
    about: `hot, heat, heatwave, summer, keep cool, cool down, warm weather, pavement,
      sunscreen, sunny, degree, temperature, cooling, paddling pool, air con, fan, sun cream,
      suncream, sunburn, humid, asphalt, tarmac, warm to walk, warm for, cool, cool coat,
      cooling vest, warm out, warm day, sunbathe, lie in sun, scorcher, hot to walk,
      air conditioning, air conditioner, sprinkler, how early`,
    also: 'walk, weather, day, paw',
    answer:
      'If your dog is panting hard, drooling or unsteady now, pour cool water over it and phone a vet at once. On warm days, walk early or late, in shade and with water. Above about 20 °C (68 °F), flat-faced, old, young and heavy dogs are at risk, and above 25 °C (77 °F) any dog is. Ground too hot for your hand burns paws. Never leave a dog in a car.',
  },
  'Cold weather': {
    about: `cold, winter, snow, freezing, frost, icy, need coat, wear coat, jacket, jumper, sweater,
      boots, booties, grit, paw balm, minus, road salt, coat in winter, heating, gritted, salted,
      clothes, fleece, snowball, pyjamas, pajamas, chilly, need jumper, sub zero, below zero,
      keep warm, warm enough, heated bed, heat pad, cold to walk, winter coat, ice balls,
      snow clumping`,
    orElse: 'coat, blanket',
    also: 'walk, weather, paw, degree, leg, snow',
    answer:
      'If your dog is shivering, stiff or drowsy now, wrap it up warm and phone a vet at once. Small, thin-coated, young and old dogs need a coat below about 7 °C (45 °F), and shorter walks in frost. Rinse grit off the paws and dry them; balm or boots help. Keep off frozen water, and away from spilled antifreeze, which is poisonous.',
  },
  Rain: {
    about: `rain, rainy, raincoat, wet weather, pouring, in rain, windy, gale, blowing gale,
      drizzle, bad weather, soggy, sleet, in wind, hate wind, wet grass, get wet, downpour`,
    also: 'walk, hate, out',
    answer:
      'A short outing is enough on a wet day, with a raincoat if your dog minds the rain, and a good towel afterwards. Reward going out. Make up the rest with sniffing games indoors.',
  },
  'Walking in the dark': {
    about: `dark, walk at night, night walk, light up, hi vis, high vis, torch, flashlight,
      led collar, light up collar, visible, reflective gear, reflective vest, reflective collar`,
    answer:
      'Use a light on the collar and something reflective on you both, keep to routes that you know, and keep the lead on.',
  },
};
