import type { PublicDog } from '@pet-friends/contracts/dogs';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { spellDistance } from '@pet-friends/core/distance-text';
import {
  DEFAULT_RADIUS_M,
  DOG_SIZES,
  MAX_RADIUS_M,
  type DogSize,
  type VenueFilters,
} from '@pet-friends/core/venue-filters';
import type { FollowUp, Intent } from '@/services/assistant/reading/intent';
import { outingTimeIn } from '@/services/assistant/reading/outing-time';
import { localeAt } from '@/services/venues/locale';
import { admitIgnorance, pointToVets } from './vets';
import type { Answer, KeptSearch, Visit } from './visit';

const SHOWN = 3;
const RADII_M = [DEFAULT_RADIUS_M, 10_000, MAX_RADIUS_M];
const NO_POSITION = 'To find places I need your location, or the name of a town or street.';

/** A venue has to fit the largest. */
export function sizeToFit(dogs: PublicDog[]): DogSize | undefined {
  return DOG_SIZES.findLast((size) => dogs.some((dog) => dog.size === size));
}

/** What Discover's own reading makes of "near Salzburg". */
export function locate({ context, from }: Visit, name: string): Promise<KeptSearch['near']> {
  const query = { ...(from ?? { lat: 0, lon: 0 }), radius: DEFAULT_RADIUS_M, at: context.now() };
  return context.venueSearch.ask.location({ ...query, q: `near ${name}` });
}

/** Open ones first, then the others, from the smallest radius that holds any. */
export async function findVenues(
  { context, question }: Visit,
  { lat, lon }: LatLon,
  search: KeptSearch,
  isWanted: (venue: ListedVenue) => boolean = () => true,
): Promise<ListedVenue[]> {
  const { sort, conditions, cuisine = '', mustBeOpen, at = context.now() } = search;
  const q = [cuisine, sort, ...conditions].join(' ').trim();
  const dogs =
    conditions.includes('dog friendly') && !conditions.includes('dogs inside')
      ? 'confirmed'
      : undefined;
  const query = { lat, lon, q, at, dogs, dogSize: sizeToFit(question.dogs) } as const;
  const passes: VenueFilters[] = mustBeOpen ? [{ openNow: true }] : [{ openNow: true }, {}];
  for (const radius of search.radius ? [Math.min(search.radius, MAX_RADIUS_M)] : RADII_M) {
    const found = await Promise.all(
      passes.map((pass) => context.venueSearch.ask.list({ ...query, ...pass, radius }, 2 * SHOWN)),
    );
    const venues = [
      ...new Map(
        found
          .flat()
          .filter(isWanted)
          .map((venue) => [venue.id, venue]),
      ).values(),
    ];
    if (venues.length > 0) return venues.slice(0, SHOWN);
  }
  return [];
}

function describe(
  { unit, locale, caller }: Visit,
  { sort, conditions, cuisine, radius, mustBeOpen, near, at }: KeptSearch,
): string {
  const timeZone = near ? localeAt(near).timeZone : caller.timeZone;
  const when =
    at &&
    new Date(at).toLocaleString(locale, {
      weekday: 'long',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    });
  const where = near?.name ?? 'you';
  return [
    cuisine,
    sort,
    ...conditions,
    mustBeOpen && 'open',
    radius ? `within ${spellDistance(radius, unit)} of ${where}` : `near ${where}`,
    when,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "A closer one?" sets aside the hours and the extras, which are why a nearer one was passed over. */
async function findCloser(
  visit: Visit,
  origin: LatLon,
  search: KeptSearch,
  shownIds: string[],
): Promise<Answer> {
  const { context, question, unit } = visit;
  const query = {
    ...origin,
    q: search.sort,
    at: search.at ?? context.now(),
    dogSize: sizeToFit(question.dogs),
  };
  const nearest = await context.venueSearch.ask.list({ ...query, radius: MAX_RADIUS_M }, SHOWN);
  const shownAt = nearest.findIndex(({ id }) => id === shownIds[0]);
  const closer = shownAt < 0 ? nearest : nearest.slice(0, shownAt);
  const [first] = nearest;
  if (!first || closer.length > 0)
    return {
      text: first
        ? 'These are closer, but may be closed or lack what you asked for.'
        : 'I know of none.',
      venueIds: closer.map(({ id }) => id),
      search,
    };
  return {
    text: `${first.name} is the closest, at ${spellDistance(first.distanceM, unit)}.`,
    venueIds: [first.id],
    search,
  };
}

async function answerSearch(
  visit: Visit,
  origin: LatLon,
  search: KeptSearch,
  followUp?: FollowUp,
): Promise<Answer> {
  const shownIds = followUp ? (visit.earlier?.venueIds ?? []) : [];
  if (followUp === 'closer' && shownIds.length > 0)
    return findCloser(visit, origin, search, shownIds);
  const isNew = ({ id }: ListedVenue): boolean => followUp !== 'more' || !shownIds.includes(id);
  const terms = describe(visit, search);
  const answerWith = (text: string, venues: ListedVenue[]): Answer => ({
    text,
    venueIds: venues.map(({ id }) => id),
    search,
  });

  const venues = await findVenues(visit, origin, search, isNew);
  if (venues.length > 0)
    return answerWith(`Here is what I found, open ones first (${terms}).`, venues);
  const nextBest = await findVenues(
    visit,
    origin,
    { ...search, conditions: [], cuisine: undefined, mustBeOpen: false },
    isNew,
  );
  const advice =
    nextBest.length > 0
      ? 'These come nearest, so ask before you go.'
      : 'Try another kind of place, or somewhere else.';
  return answerWith(`I know of nothing that is sure to fit (${terms}). ${advice}`, nextBest);
}

export async function answerWithVenues(
  visit: Visit,
  request: Extract<Intent, { kind: 'venues' }>,
): Promise<Answer> {
  const { context, caller, question, from } = visit;
  const before = request.followUp && visit.earlier?.search;
  const sort = request.sort ?? before?.sort;
  if (sort === undefined) return admitIgnorance(visit);

  const near = request.location ? await locate(visit, request.location) : before?.near;
  if (request.location && !near)
    return admitIgnorance(visit, `I know of no street or town called “${request.location}”.`);
  const origin = near ?? from;
  if (sort === 'vet') {
    const vets = await pointToVets(visit, SHOWN, origin);
    const text = `${vets.text} For anything about your dog’s health, consult a veterinarian.`;
    return { ...vets, text, search: { sort, conditions: [], mustBeOpen: false, near } };
  }
  if (!origin) return { text: NO_POSITION, isFree: true };

  const kept = sort === before?.sort ? before : undefined;
  const timeZone = near ? localeAt(near).timeZone : caller.timeZone;
  const search: KeptSearch = {
    sort,
    conditions: [...new Set([...(kept?.conditions ?? []), ...request.conditions])],
    cuisine: request.cuisine ?? kept?.cuisine,
    radius: request.radius ?? kept?.radius,
    mustBeOpen: request.mustBeOpen || Boolean(kept?.mustBeOpen),
    near,
    at: outingTimeIn(question.text, context.now(), timeZone) ?? before?.at,
  };
  return answerSearch(visit, origin, search, request.followUp);
}
