import type { Phrases } from './shapes';

// Names that owners drop in passing. Add none of a medicine, a sweet, a drink or a cleaner.

const DOG_NAMES: Phrases = `alfie, archie, bailey, bear, bella, benji, biscuit, bonnie, bruno, buddy, buster, charlie, coco, cooper, daisy, dexter, duke, finn, frankie, fido, gus, hugo, jack, koda, leo, lilly, loki, lola, lucy, luna,
  maggie, max, maya, milo, molly, murphy, nala, ollie, oscar, otis, penny, pepper, poppy, rex, rocky, rosie, roxy, ruby, sadie, sam, scout, stella, teddy, toby, tucker, willow, winston, zeus, ziggy, zoe`;

export const PLACES: Phrases = `uk, england, scotland, wales, ireland, britain, france, spain, portugal, italy, germany,
      austria, switzerland, holland, netherlands, belgium, denmark, sweden, norway, finland, poland,
      croatia, greece, america, usa, canada, mexico, australia, zealand, japan, cornwall, devon,
      dorset, norfolk, suffolk, kent, sussex, essex, somerset, cumbria, northumberland, cotswolds,
      highlands, snowdonia, dartmoor, isle, wight, skye, alps, london, manchester, birmingham,
      leeds, liverpool, bristol, brighton, york, newcastle, edinburgh, glasgow, cardiff, belfast,
      dublin, battersea, paris, calais, dover, amsterdam, berlin, munich, vienna, rome, barcelona,
      california, florida, texas, colorado, arizona, chicago, seattle, nyc, toronto, sydney,
      melbourne, romania, romanian, cyprus`;

const BRANDS: Phrases = `amazon, fedex, dpd, evri, deliveroo, tesco, aldi, lidl, asda, sainsburys, costco,
      walmart, ikea, petco, petsmart, starbucks, youtube, tiktok, instagram, insta, facebook,
      reddit, google, netflix, spotify, alexa, roomba, dyson, iphone, ipad, xbox, crocs, uggs,
      rover, purina, royal canin, pedigree, iams, orijen, acana, butternut, ruffwear, julius, crufts`;

export const NAMES: Phrases = [DOG_NAMES, PLACES, BRANDS].join();
