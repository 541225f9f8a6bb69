import { toLatLon } from '@/city-map/geometry';
import type { Entry } from '../entry';
import { isVenue } from '../kinds';
import { isAreaRelation } from '../map/add-shape';
import { openScratch } from '../scratch';
import { centreOf } from './centre';
import type { OsmBatch } from './osm-element';
import { polygonsOf } from './osm-rings';
import { readShapes, type Shape, type ShapeBatch } from './osm-shapes';

/** Positions have a cache of their own. */
const SCRATCH_CACHE_MB = 16;

function toEntry(shape: Shape): Entry {
  const { type, id, tags, position, lines, holes, points } = shape;
  const where = `${type}/${id}`;
  const polygons = polygonsOf(shape);
  return {
    where,
    tags: { ...tags, id: where },
    // Where the extract's edge cuts a park, the part inside it gives the centre.
    position: position ?? centreOf([...points, ...lines.flat(), ...holes.flat()].map(toLatLon)),
    outline: polygons.length > 0 ? polygons : undefined,
  };
}

/** The elements that are, or once were, venues. The same reading gives every element to the map. */
export async function* readOsm(
  batches: AsyncIterable<OsmBatch>,
  onShapes?: (batch: ShapeBatch) => void,
): AsyncGenerator<Entry> {
  const scratch = openScratch(SCRATCH_CACHE_MB);
  try {
    const isWanted = (tags: Entry['tags']): boolean => isAreaRelation(tags) || isVenue(tags);
    for await (const batch of readShapes(batches, scratch, isWanted)) {
      onShapes?.(batch);
      for (const shape of batch.shapes) if (isVenue(shape.tags)) yield toEntry(shape);
    }
  } finally {
    scratch.close();
  }
}
