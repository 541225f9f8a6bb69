import { HOUR_MS, SECOND_MS } from './time';
import { lineLength, steadyFixes, walkedLines, type Fix } from './walk-filter';

/** One unpaused stretch of a walk. Instants are epoch milliseconds. */
export interface Stretch {
  startedAt: number;
  endedAt: number;
  points: Fix[];
}

export type RoutePoint = [lat: number, lon: number, t: number];
/** A route breaks into separate lines at each pause and each ride. */
export type WalkedRoute = RoutePoint[][];

export interface WalkMeasure {
  startedAt: number;
  endedAt: number;
  durationSec: number;
  distanceM: number;
  route: WalkedRoute;
}

export const SHORTEST_WALK_SEC = 60;
export const LONGEST_WALK_MS = 4 * HOUR_MS;

/**
 * The stretch that runs past the 4 h ends at its last point within them, and later ones go. One
 * that was only timed has no points, and ends with the 4 h.
 */
export function withinLongestWalk(stretches: Stretch[]): Stretch[] {
  const deadline = (stretches[0]?.startedAt ?? 0) + LONGEST_WALK_MS;
  return stretches
    .filter(({ startedAt }) => startedAt < deadline)
    .map((stretch) => {
      if (stretch.endedAt <= deadline) return stretch;
      const { startedAt } = stretch;
      const points = stretch.points.filter(({ t }) => t <= deadline);
      const lastSeen = points.reduce((latest, { t }) => Math.max(latest, t), startedAt);
      return { startedAt, endedAt: points.length > 0 ? lastSeen : deadline, points };
    });
}

export function movingSeconds(stretches: Stretch[]): number {
  const total = stretches.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
  return Math.floor(total / SECOND_MS);
}

/** Measures stretches that are in order. Time and ground between them do not count. */
export function measureWalk(recorded: Stretch[]): WalkMeasure {
  const stretches = withinLongestWalk(recorded);
  const lines = stretches.flatMap(({ startedAt, endedAt, points }) =>
    walkedLines(steadyFixes(points.filter(({ t }) => t >= startedAt && t <= endedAt))),
  );
  return {
    startedAt: stretches[0]?.startedAt ?? 0,
    endedAt: stretches.at(-1)?.endedAt ?? 0,
    durationSec: movingSeconds(stretches),
    distanceM: Math.round(lines.reduce((sum, line) => sum + lineLength(line), 0)),
    route: lines.map((line) => line.map(({ lat, lon, t }) => [lat, lon, t])),
  };
}

const SKETCH_POINTS = 32;

/** The route's shape in at most 32 evenly spaced points, for a list row. */
export function sketchOf(route: WalkedRoute): RoutePoint[] {
  const points = route.flat();
  const step = Math.ceil((points.length - 1) / (SKETCH_POINTS - 1));
  return points.filter((_, index) => index % step === 0 || index === points.length - 1);
}
