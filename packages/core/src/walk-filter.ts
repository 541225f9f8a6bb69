import { metresBetween, type LatLon } from './distance';
import { HOUR_MS } from './time';

/** One position from the phone. `t` is in epoch milliseconds, and `accuracy` in metres. */
export interface Fix extends LatLon {
  t: number;
  accuracy?: number | undefined;
}

export const WORST_ACCURACY_M = 50;
const TOP_SPEED_KMH = 15;
/** Long enough that a few metres of error at its ends hardly lengthen it. */
const SHORTEST_STEP_M = 20;

const TOP_METRES_PER_MS = (TOP_SPEED_KMH * 1000) / HOUR_MS;
/** A longer run of fast fixes is a ride, even one that ends where it began. */
const LONGEST_SPIKE_FIXES = 3;

function isWalkable(from: Fix, to: Fix): boolean {
  return metresBetween(from, to) <= TOP_METRES_PER_MS * (to.t - from.t);
}

/** Where the track comes back to `from` after a spike, as an index of `following`, or -1. */
function endOfSpike(from: Fix, cameOnFoot: boolean, following: Fix[]): number {
  return following.findIndex((fix, index) => {
    const stray = following[index - 1];
    if (!stray || !isWalkable(from, fix)) return false;
    if (!isWalkable(stray, fix)) return true;
    // The fix could follow on from either. The nearer wins, unless `from` is itself in doubt.
    return cameOnFoot && metresBetween(from, fix) < metresBetween(stray, fix);
  });
}

/** The accurate fixes, in order, less those that differ from their neighbours only by jitter. */
export function steadyFixes(track: Fix[]): Fix[] {
  const fixes = track
    .filter(({ accuracy = 0 }) => accuracy <= WORST_ACCURACY_M)
    .sort((a, b) => a.t - b.t);
  const kept: Fix[] = [];
  fixes.forEach((fix, index) => {
    const [last, next] = [kept.at(-1), fixes[index + 1]];
    // The fix before a leap stays, so that the leap's speed is not thinned out by a wait before it.
    const endsRun = next ? metresBetween(fix, next) >= SHORTEST_STEP_M : kept.length > 1;
    if (!last || endsRun || metresBetween(last, fix) >= SHORTEST_STEP_M) kept.push(fix);
  });
  return kept;
}

/**
 * The parts of a track that were walked, each an unbroken line of at least two fixes.
 *
 * A step that is too fast does not say which of its ends is wrong. Where the track comes straight
 * back, the fixes between were a spike and are skipped. Otherwise the line ends and a new one
 * begins, so neither a bad first fix nor a ride is ever the yardstick for the walking after it.
 */
export function walkedLines(fixes: Fix[]): Fix[][] {
  const lines: Fix[][] = [];
  let resumeAt = 0;
  fixes.forEach((fix, index) => {
    if (index < resumeAt) return;
    const line = lines.at(-1);
    const last = line?.at(-1);
    if (!line || !last) lines.push([fix]);
    else if (isWalkable(last, fix)) line.push(fix);
    else {
      const following = fixes.slice(index, index + LONGEST_SPIKE_FIXES + 1);
      const skipped = endOfSpike(last, line.length > 1, following);
      if (skipped < 0) lines.push([fix]);
      else resumeAt = index + skipped;
    }
  });
  return lines.filter((line) => line.length > 1);
}

export function lineLength(line: LatLon[]): number {
  return line.reduce(
    (sum, point, index) => sum + metresBetween(line[index - 1] ?? point, point),
    0,
  );
}
