import { DEFAULT_RADIUS_M } from '@pet-friends/core/venue-filters';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { Lookups } from '@/services/assistant/engine';
import type { PlaceSearch } from './place-wish';
import type { Intent } from './read-intent';

interface Finding {
  text: string;
  venues?: ListedVenue[];
}

const ABILITIES = 'I can find places, plan today’s walk and answer everyday care questions.';
const NO_POSITION = 'To find places I need your location, or a city chosen in Discover.';

function spellDistance(metres: number): string {
  return metres < 1000 ? `${Math.round(metres)} m` : `${Number((metres / 1000).toFixed(1))} km`;
}

async function findPlaces(
  { wish, admissions }: PlaceSearch,
  { nearby }: Lookups,
): Promise<Finding> {
  if (!nearby) return { text: NO_POSITION };
  const venues = await nearby.findPlaces(wish);
  const terms = [
    `within ${spellDistance(wish.radius)} of you`,
    wish.openNow && 'open now',
    wish.dogs && (wish.dogs === 'inside' ? 'dogs allowed inside' : 'known to welcome dogs'),
    wish.fenced && 'fenced',
    wish.offLeash && 'off leash',
    wish.minRating && `rated ${wish.minRating} or more`,
  ]
    .filter(Boolean)
    .join(', ');
  const outcome =
    venues.length > 0
      ? `Here is what I found, nearest first (${terms}).`
      : `I found nothing like that (${terms}). Try a longer distance or fewer conditions.`;
  return { text: [...admissions, outcome].join(' '), venues };
}

async function planWalk({ nearby, readProgress }: Lookups): Promise<Finding> {
  const { minutesLeft, metresLeft } = await readProgress();
  const left = [
    minutesLeft > 0 && `${minutesLeft} min`,
    metresLeft > 0 && spellDistance(metresLeft),
  ]
    .filter(Boolean)
    .join(' and ');
  const goal = left ? `You have ${left} left of today’s goal.` : 'You have met today’s goal.';
  const [park] = (await nearby?.findPlaces({ category: ['park'], radius: DEFAULT_RADIUS_M })) ?? [];
  if (!park)
    return { text: `${goal} I know of no park near you, so try a loop of your own streets.` };

  const inThePark = metresLeft - 2 * park.distanceM;
  const plan =
    inThePark > 0
      ? `Walk there and back, with about ${spellDistance(inThePark)} in the park.`
      : `There and back is at least ${spellDistance(2 * park.distanceM)}.`;
  return {
    text: `${goal} The nearest park is ${spellDistance(park.distanceM)} away. ${plan}`,
    venues: [park],
  };
}

export async function answerEveryday(intent: Intent, lookups: Lookups): Promise<Finding> {
  switch (intent.kind) {
    case 'places':
      return findPlaces(intent, lookups);
    case 'walk':
      return planWalk(lookups);
    case 'care':
      return { text: intent.advice };
    case 'chat':
      return { text: `I am an automatic assistant, and glad to help. ${ABILITIES}` };
    case 'unknown':
      return { text: `I don’t know the answer to that. ${ABILITIES}` };
  }
}
