// From version 1, which 0.1.0 and 0.2.0 wrote, to version 2: wherever a device stored a venue.

/** A card's worth has none of the optional fields. */
interface Venue1 {
  id: string;
  category: string;
  isDogPark?: boolean;
  fenced?: boolean;
  offLeash?: boolean;
  hours?: object | null;
  facts?: { fact: string; value: string | null }[];
}

function upgradeVenue({ isDogPark, fenced, offLeash, ...venue }: Venue1): object {
  const known = (venue.facts ?? []).filter(({ fact, value }) => value && fact !== 'policy');
  return {
    ...venue,
    kind: isDogPark ? 'dog_park' : venue.category,
    dogFacts: {
      ...(fenced && { fenced: 'yes' }),
      ...(offLeash && { leash: 'off_leash' }),
      ...Object.fromEntries(known.map(({ fact, value }) => [fact, value])),
    },
    ...(venue.category === 'park' && venue.hours === null && { noPostedHours: true }),
  };
}

interface VenueStores1 {
  'venue-areas'?: { state: { areas: { cell: string; fetchedAt: number; places: Venue1[] }[] } };
  'emergency-vets'?: { state: { vets: Venue1[]; fetchedAt: number | null } };
  'saved-places'?: { state: { venues: Venue1[] } };
}

export function mergeVenueStores(stores: VenueStores1): object {
  const { areas = [] } = stores['venue-areas']?.state ?? {};
  const { vets = [], fetchedAt } = stores['emergency-vets']?.state ?? {};
  const { venues: saved = [] } = stores['saved-places']?.state ?? {};
  // Saved places bore no date. They were renewed hourly, so none is older than the rest.
  const seenAt = Math.max(fetchedAt ?? 0, ...areas.map((area) => area.fetchedAt));
  return {
    areas: Object.fromEntries(
      areas.map(({ cell, places, ...area }) => [
        cell,
        { ...area, venues: places.map(upgradeVenue), daysThere: 0 },
      ]),
    ),
    venues: Object.fromEntries(
      [...vets, ...saved].map((venue) => [venue.id, { venue: upgradeVenue(venue), seenAt }]),
    ),
    lists: { saved: saved.map(({ id }) => id), vets: vets.map(({ id }) => id) },
  };
}

interface SearchChoices1 {
  filters?: { openNow?: boolean };
  city?: { name: string; lat: number; lon: number; timeZone: string } | null;
  when?: object | null;
}

export function upgradeSearchChoices({ city, ...choices }: SearchChoices1): object {
  return {
    ...choices,
    place: city ? { name: city.name, lat: city.lat, lon: city.lon, timeZone: city.timeZone } : null,
    isOpenPlanned: Boolean(choices.when && choices.filters?.openNow),
  };
}

export function upgradeQueuedSaving(write: { kind: string; input: { venue: Venue1 } }): object {
  if (write.kind !== 'venue-saving') return write;
  return { ...write, input: { ...write.input, venue: upgradeVenue(write.input.venue) } };
}

interface Query1 {
  queryKey: unknown[];
  state: { data: { pages: { messages: { venues: Venue1[] }[] }[] } };
}

/** Of the stored queries, only the assistant's history held venues. */
export function upgradeAssistantCards(queries: Query1[]): object[] {
  return queries.map((query) => {
    if (query.queryKey[0] !== 'assistant') return query;
    const pages = query.state.data.pages.map((page) => ({
      ...page,
      messages: page.messages.map((one) => ({ ...one, venues: one.venues.map(upgradeVenue) })),
    }));
    return { ...query, state: { ...query.state, data: { ...query.state.data, pages } } };
  });
}
