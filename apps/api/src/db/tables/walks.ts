export interface WalkTables {
  walks: {
    id: string;
    userId: string;
    /** JSON list, with no foreign key: a walk outlives its dogs. */
    dogIds: string;
    startedAt: number;
    endedAt: number;
    durationSec: number;
    distanceM: number;
    /** JSON. */
    sketch: string;
    /** JSON of the fixes that passed the filter. */
    route: string;
  };
  /** So that an upload whose reply was lost cannot bring a deleted walk back. */
  deletedWalks: { userId: string; id: string };
  walkGoals: { userId: string; dailyMinutes: number; dailyKm: number };
}
