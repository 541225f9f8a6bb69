import type { LatLon } from '@pet-friends/core/distance';
import { DEFAULT_RADIUS_M, MAX_RADIUS_M, type VenueFilters } from '@pet-friends/core/venue-filters';
import type { LocalTime } from '@pet-friends/core/zoned-time';
import { create } from 'zustand';
import { onForgetMember } from '@/lib/storage/forget-member';
import { createMemberStore } from '@/lib/storage/kept-store';
import { upgradeSearchChoices } from '@/lib/venues/migrations';

const RECENT_KEPT = 6;

export type SearchFilters = VenueFilters & { radius: number };
export type ChosenPlace = LatLon & { name: string; timeZone?: string };

interface VenueSearchChoices {
  filters: SearchFilters;
  /** Where to look, in place of where the member is. */
  place: ChosenPlace | null;
  /** A day and time at the place, in place of now. */
  when: LocalTime | null;
  /** Planning set the open filter, so the filter ends with the plan. */
  isOpenPlanned: boolean;
  /** The member's own radius, while that of a searched map view stands in for it. */
  ownRadius?: number;
  recent: string[];
}

export const NO_FILTERS: SearchFilters = { radius: DEFAULT_RADIUS_M };

/** The one search that Discover and Map show. */
export const useVenueSearchChoices = createMemberStore<VenueSearchChoices>(
  'venue-search',
  { filters: NO_FILTERS, place: null, when: null, isOpenPlanned: false, recent: [] },
  [upgradeSearchChoices],
);

interface SearchText {
  typed: string;
  /** Follows `typed` after a pause. */
  settled: string;
  isFieldInUse: boolean;
  /** Set while the text names a location to search from. */
  withoutLocation?: string;
  /** That location's. */
  timeZone?: string;
}

/** Its text, which is not stored. */
export const useSearchText = create<SearchText>(() => ({
  typed: '',
  settled: '',
  isFieldInUse: false,
}));
onForgetMember(() => setSearchText(''));

/** Two frames, in which the letter is drawn before its results are worked out. */
const TYPING_PAUSE_MS = 32;
let pause: ReturnType<typeof setTimeout> | undefined;

export function setSearchText(text: string): void {
  clearTimeout(pause);
  const settled = text.trim();
  useSearchText.setState((old) => ({
    typed: text,
    settled,
    withoutLocation: settled === old.settled ? old.withoutLocation : undefined,
    timeZone: settled === old.settled ? old.timeZone : undefined,
  }));
}

export function typeSearchText(typed: string): void {
  clearTimeout(pause);
  useSearchText.setState({ typed });
  pause = setTimeout(() => setSearchText(typed), TYPING_PAUSE_MS);
}

export function changeFilters(changes: Partial<SearchFilters>): void {
  useVenueSearchChoices.setState(({ filters, isOpenPlanned, ownRadius }) => ({
    filters: { ...filters, ...changes },
    ownRadius: changes.radius && changes.radius !== filters.radius ? undefined : ownRadius,
    isOpenPlanned: isOpenPlanned && changes.openNow !== false,
  }));
}

export function clearSearch(): void {
  setSearchText('');
  useVenueSearchChoices.setState({
    filters: NO_FILTERS,
    isOpenPlanned: false,
    ownRadius: undefined,
  });
}

/** `null` is where the member is. A location in the text would overrule the choice, so it goes. */
export function lookAround(place: ChosenPlace | null, radius?: number): void {
  const { withoutLocation } = useSearchText.getState();
  if (withoutLocation !== undefined) setSearchText(withoutLocation);
  useVenueSearchChoices.setState(({ filters, ownRadius = filters.radius }) => ({
    place: place && { name: place.name, lat: place.lat, lon: place.lon, timeZone: place.timeZone },
    filters: { ...filters, radius: radius ? Math.min(MAX_RADIUS_M, Math.ceil(radius)) : ownRadius },
    ownRadius: radius ? ownRadius : undefined,
  }));
}

export function planFor(when: LocalTime): void {
  useVenueSearchChoices.setState(({ filters, isOpenPlanned }) => ({
    when,
    filters: { ...filters, openNow: true },
    isOpenPlanned: isOpenPlanned || !filters.openNow,
  }));
}

/** A new search for the same outing, so a plan still lists what is open then. */
export function searchAfreshAround(place: ChosenPlace): void {
  const { when, filters } = useVenueSearchChoices.getState();
  clearSearch();
  lookAround(place);
  if (when && filters.openNow) planFor(when);
}

export function endPlan(): void {
  if (useVenueSearchChoices.getState().isOpenPlanned)
    changeFilters({ openNow: false, unknownHours: false });
  useVenueSearchChoices.setState({ when: null });
}

export function rememberSearch(): void {
  const text = useSearchText.getState().typed.trim();
  if (text === '') return;
  useVenueSearchChoices.setState(({ recent }) => {
    const others = recent.filter((old) => old.toLowerCase() !== text.toLowerCase());
    return { recent: [text, ...others].slice(0, RECENT_KEPT) };
  });
}
