import type { ListedWalk, RoutedWalk } from '@pet-friends/contracts/walks';
import { toIso } from '@pet-friends/core/time';
import { measureWalk, sketchOf } from '@pet-friends/core/walk-measure';
import type { Recording } from '@pet-friends/core/walk-recording';

/** A walk as it waits in the outbox. */
export type FinishedWalk = Pick<Recording, 'id' | 'dogIds' | 'stretches'>;

/** What the server will make of the walk, since it measures with the same filter. */
export function previewWalk({ id, dogIds, stretches }: FinishedWalk): ListedWalk & RoutedWalk {
  const { startedAt, endedAt, ...measure } = measureWalk(stretches);
  return {
    ...measure,
    id,
    dogIds,
    startedAt: toIso(startedAt),
    endedAt: toIso(endedAt),
    sketch: sketchOf(measure.route),
  };
}
