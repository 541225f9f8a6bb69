import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import { DAY_MS } from '@pet-friends/core/time';
import { createMemberStore } from '@/lib/storage/kept-store';

const SETTLED_KEPT = 300;
/** After that, the member may no longer remember. */
const VISIT_LIFE_MS = DAY_MS;

export type AskedVenue = Pick<VenueSummary, 'id' | 'name' | 'category'>;

/** A venue that the member has probably been to. It never leaves the device. */
export interface Visit {
  venue: AskedVenue;
  cause: 'directions' | 'walk';
  at: number;
}

export const useVisits = createMemberStore('visits', {
  toAsk: [] as Visit[],
  /** Answered or waved away, so that the café next door is not asked about after every walk. */
  settledIds: [] as string[],
});

/** Only a venue whose dog policy is unknown is worth a question. */
export function noteVisit(venue: VenueSummary, cause: Visit['cause']): void {
  const { id, name, category, dogPolicy } = venue;
  const { toAsk, settledIds } = useVisits.getState();
  if (dogPolicy !== 'unknown' || settledIds.includes(id)) return;
  // Of several ways that were looked up, the member took the last.
  const others = toAsk.filter(
    (old) => old.venue.id !== id && (cause === 'walk' || old.cause === 'walk'),
  );
  useVisits.setState({
    toAsk: [...others, { venue: { id, name, category }, cause, at: Date.now() }],
  });
}

export function dropOldVisits(): void {
  useVisits.setState(({ toAsk }) => ({
    toAsk: toAsk.filter(({ at }) => Date.now() - at < VISIT_LIFE_MS),
  }));
}

export function settleVisit(id: string): void {
  useVisits.setState(({ toAsk, settledIds }) => ({
    toAsk: toAsk.filter(({ venue }) => venue.id !== id),
    settledIds: [id, ...settledIds.filter((old) => old !== id)].slice(0, SETTLED_KEPT),
  }));
}
