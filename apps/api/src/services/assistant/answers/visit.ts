import type { KmOrMiles } from '@pet-friends/core/distance-text';
import type { LatLon } from '@pet-friends/core/distance';
import type { Question } from '@/services/assistant/reading/question';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';

/** A search for venues, kept so that its cards and a follow-up refer to the same spot and time. */
export interface KeptSearch {
  sort: string;
  conditions: string[];
  cuisine?: string;
  radius?: number;
  mustBeOpen: boolean;
  /** Only a location that the member named. Their own position is never stored. */
  near?: LatLon & { name: string };
  /** Missing means now. */
  at?: number;
}

export interface Answer {
  text: string;
  venueIds?: string[];
  isUrgent?: boolean;
  /** It uses up no question, and is given past the daily limit. */
  isFree?: boolean;
  search?: KeptSearch;
}

/** One question, with all that its answer may rest on. */
export interface Visit {
  context: Context;
  caller: Caller;
  question: Question;
  /** `null` where the member's position is unknown. */
  from: LatLon | null;
  unit: KmOrMiles;
  locale: string;
  /** The answer before this one, if it was a recent search. */
  earlier?: Required<Pick<Answer, 'search' | 'venueIds'>>;
}
