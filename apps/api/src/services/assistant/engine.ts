import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { VenueFilters } from '@pet-friends/core/venue-filters';
import type { GoalProgress } from '@pet-friends/core/walk-goal';

export interface PlaceWish extends VenueFilters {
  radius: number;
  q?: string;
}

/** Searches around the member, nearest first. */
export interface Surroundings {
  findPlaces(wish: PlaceWish): Promise<ListedVenue[]>;
  /** Never a sample. The order is the emergency list's: open, hours unknown, closed. */
  findRealVets(): Promise<ListedVenue[]>;
}

/** All that an engine may look up. */
export interface Lookups {
  /** `null` where the member's position is unknown. */
  nearby: Surroundings | null;
  readProgress(): Promise<GoalProgress>;
}

export interface Answer {
  text: string;
  venueIds: string[];
  isUrgent: boolean;
}

export interface AssistantEngine {
  answer(question: string, lookups: Lookups): Promise<Answer>;
}
