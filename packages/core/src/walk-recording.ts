import { MINUTE_MS, SECOND_MS } from './time';
import type { Fix } from './walk-filter';
import { LONGEST_WALK_MS, type Stretch } from './walk-measure';

export type PauseCause = 'member' | 'background' | 'interrupted';

/** A walk in progress. Its last stretch ends at the last moment known to have been recorded. */
export interface Recording {
  id: string;
  dogIds: string[];
  stretches: Stretch[];
  pausedBy: PauseCause | null;
  /** It goes on while the app is off the screen: positions keep coming, or it is only timed. */
  tracksInBackground: boolean;
}

/** Closer fixes add jitter rather than detail, and would swell what is stored and sent. */
export const FIX_INTERVAL_MS = 3 * SECOND_MS;
/** After a restart, background tracking that was quiet for longer had been stopped. */
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;

/** Starts a new stretch, never before the last one's end, even if the clock was set back. */
export function resumed(walk: Recording, now: number): Recording {
  if (walk.pausedBy === null) return walk;
  const startedAt = Math.max(now, walk.stretches.at(-1)?.endedAt ?? now);
  const stretch = { startedAt, endedAt: startedAt, points: [] };
  return { ...walk, pausedBy: null, stretches: [...walk.stretches, stretch] };
}

export function newRecording(id: string, dogIds: string[], now: number): Recording {
  return resumed({ id, dogIds, stretches: [], pausedBy: 'member', tracksInBackground: false }, now);
}

/** The walk as of `now`, with the fixes that have come in. A paused walk does not change. */
export function advanced(walk: Recording, now: number, fixes: Fix[] = []): Recording {
  const open = walk.stretches.at(-1);
  if (walk.pausedBy !== null || !open) return walk;
  const points = [...open.points];
  for (const fix of fixes) {
    const last = points.at(-1);
    if (fix.t >= (last ? last.t + FIX_INTERVAL_MS : open.startedAt)) points.push(fix);
  }
  const stretch = { startedAt: open.startedAt, endedAt: Math.max(open.endedAt, now), points };
  return { ...walk, stretches: [...walk.stretches.slice(0, -1), stretch] };
}

export function paused(walk: Recording, now: number, cause: PauseCause): Recording {
  return walk.pausedBy === null ? { ...advanced(walk, now), pausedBy: cause } : walk;
}

export function isOverdue({ stretches: [first] }: Recording, now: number): boolean {
  return first !== undefined && now - first.startedAt >= LONGEST_WALK_MS;
}

/** A walk read back after the app was killed. The time that nobody recorded does not count. */
export function recovered(walk: Recording, now: number): Recording {
  if (walk.pausedBy === 'member') return walk;
  const open = walk.stretches.at(-1);
  const silence = now - (open?.endedAt ?? 0);
  const isOnlyTimed = walk.stretches.every(({ points }) => points.length === 0);
  const keptGoing =
    !walk.pausedBy && walk.tracksInBackground && (isOnlyTimed || silence < LONGEST_SILENCE_MS);
  // An overdue walk is about to be finished at its last point, which a pause would override.
  const endsAtLastPoint = isOverdue(walk, now) && open?.points.length !== 0;
  return keptGoing || endsAtLastPoint ? walk : { ...walk, pausedBy: 'interrupted' };
}
