import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { readEntry } from '../read-entry';
import type { Tags } from '../tags';
import { CORE_VENUES } from './core-venues';
import { createDice, type Dice } from './dice';
import { SAMPLE_CITIES, type SampleCity } from './sample-cities';
import { OUTING_KINDS, SAMPLE_KINDS, type SampleKind } from './sample-kinds';

const SEED = 52_521_340;
const CORE_RADIUS_M = 520;
const CITY_RADIUS_M = 9500;
const OUTING_RADII_M = [1200, 2400] as const;

type Invent = (
  category: string,
  kind: SampleKind,
  metres: number,
  fixed?: Tags,
  pattern?: string,
) => VenueDetails;

function positionIn({ centre, inland }: SampleCity, metres: number, dice: Dice): LatLon {
  const degrees = metres > CORE_RADIUS_M ? dice.between(...inland) : dice.between(0, 360);
  const bearing = degrees * RADIANS_PER_DEGREE;
  const reach = metres / METRES_PER_DEGREE;
  return {
    lat: centre.lat + reach * Math.cos(bearing),
    lon: centre.lon + (reach * Math.sin(bearing)) / Math.cos(centre.lat * RADIANS_PER_DEGREE),
  };
}

function drawName(city: SampleCity, kind: SampleKind, dice: Dice, given?: string): Tags {
  const [namesake = '', inLatin] = dice.pick(city.namesakes.split(', ')).split('/');
  const pattern = given ?? dice.pick(kind.names[city.language]);
  return {
    name: pattern.replace('%', namesake),
    'name:en': pattern.includes('%') ? inLatin : undefined,
  };
}

function drawAddress({ name, language, streets }: SampleCity, dice: Dice): string {
  const street = dice.pick(streets.split(', '));
  const number = Math.ceil(dice.between(0, 120));
  if (language === 'ja') return `東京都${street}${(number % 5) + 1}-${number}`;
  return language === 'de' ? `${street} ${number}, ${name}` : `${number} ${street}, ${name}`;
}

function drawTags(kind: SampleKind, dice: Dice): Tags {
  const drawn = Object.entries(kind.tags).map(([key, values]) => [key, dice.pick(values)]);
  // Two rolls, so that middling ratings are the most common.
  const rating = (dice.between(1.5, 2.5) + dice.between(1.7, 2.5)).toFixed(1);
  return { ...Object.fromEntries(drawn), rating: dice.chance(0.88) ? rating : undefined };
}

function withoutContradictions(tags: Tags): Tags {
  if (tags.dog === 'outside') return { ...tags, outdoor_seating: 'yes' };
  if (tags.dog !== 'no' && tags.dog !== '') return tags;
  return { ...tags, 'dog:size': undefined, 'dog:water_bowl': undefined };
}

/** Returns what invents a venue in a city, under a name that no other there has. */
function inventorFor(city: SampleCity, dice: Dice): Invent {
  const names = new Set<string | undefined>();
  return (category, kind, metres, fixed, pattern) => {
    let naming = drawName(city, kind, dice, pattern);
    while (names.has(naming.name)) naming = drawName(city, kind, dice, pattern);
    names.add(naming.name);
    const address = drawAddress(city, dice);
    const tags = withoutContradictions({
      category,
      address,
      ...naming,
      ...drawTags(kind, dice),
      ...fixed,
    });
    const reading = readEntry({ where: city.name, tags, position: positionIn(city, metres, dice) });
    if ('skipped' in reading) throw new Error(`A sample is not valid: ${reading.skipped.cause}`);
    return reading.details;
  };
}

function generateCity(city: SampleCity, dice: Dice): VenueDetails[] {
  const invent = inventorFor(city, dice);
  const core = CORE_VENUES.map(({ category, tags, name }) => {
    const metres = dice.between(90, CORE_RADIUS_M);
    return invent(category, SAMPLE_KINDS[category], metres, tags, name?.[city.language]);
  });
  const others = Object.entries(SAMPLE_KINDS).flatMap(([category, kind]) =>
    Array.from({ length: kind.count }, () =>
      // Squaring crowds them toward the centre.
      invent(category, kind, 200 + dice.between(0, Math.sqrt(CITY_RADIUS_M)) ** 2),
    ),
  );
  return [...core, ...others];
}

function generateOutings(city: SampleCity, dice: Dice): VenueDetails[] {
  const invent = inventorFor(city, dice);
  return Object.entries(OUTING_KINDS).flatMap(([category, kind]) =>
    Array.from({ length: kind.count }, () =>
      invent(category, kind, dice.between(...OUTING_RADII_M)),
    ),
  );
}

/** The invented venues. They are the same on every run, and have no phone number or website. */
export function generateSampleVenues(): VenueDetails[] {
  const dice = createDice(SEED);
  const venues = [generateCity, generateOutings].flatMap((generate) =>
    SAMPLE_CITIES.flatMap((city) => generate(city, dice)),
  );
  return venues.map((venue) =>
    venue.category === 'park'
      ? { ...venue, areaM2: 100 * Math.round(dice.between(8, 150)) }
      : venue,
  );
}
