import { randomUUID } from 'node:crypto';
import { METRES_PER_DEGREE } from '@pet-friends/core/distance';
import { toIso } from '@pet-friends/core/time';

/** Seconds into the walk, metres north of its start, and the fix's accuracy. */
export type Mark = [seconds: number, metres: number, accuracy?: number];

/** Marks at a steady pace, both ends included. */
export function steadily([fromSec, fromM]: Mark, [toSec, toM]: Mark, everySec: number) {
  const steps = (toSec - fromSec) / everySec;
  return Array.from({ length: steps + 1 }, (_, step): Mark => [
    fromSec + step * everySec,
    fromM + ((toM - fromM) * step) / steps,
  ]);
}

/** The input of `PUT /walks/:id` for a walk due north, with one segment for each list of marks. */
export function sampleWalk(startedAt: number, segments: Mark[][], dogIds: string[] = []) {
  const at = (seconds: number) => startedAt + seconds * 1000;
  return {
    params: { id: randomUUID() },
    body: {
      dogIds,
      segments: segments.map((marks) => ({
        startedAt: toIso(at(marks[0]![0])),
        endedAt: toIso(at(marks.at(-1)![0])),
        points: marks.map(([seconds, metres, accuracy = 8]) => ({
          lat: 48.2 + metres / METRES_PER_DEGREE,
          lon: 16.37,
          t: at(seconds),
          accuracy,
        })),
      })),
    },
  };
}

/** So many minutes at 75 m a minute. */
export function sampleStroll(startedAt: number, minutes: number, dogIds: string[] = []) {
  return sampleWalk(startedAt, [steadily([0, 0], [minutes * 60, minutes * 75], 30)], dogIds);
}
