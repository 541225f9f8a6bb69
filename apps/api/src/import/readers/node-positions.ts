import type { LatLon } from '@pet-friends/core/distance';

export interface NodePositions {
  /** Keeps the position if this node is one of those wanted. */
  offer(id: number, lat: number, lon: number): void;
  get(id: number): LatLon | undefined;
}

/** Typed arrays, because a country's outlines have more nodes than a Map can hold. */
export function createNodePositions(wanted: number[]): NodePositions {
  const ids = Float64Array.from(wanted).sort();
  const lats = new Float64Array(ids.length).fill(NaN);
  const lons = new Float64Array(ids.length);

  function indexOf(id: number): number {
    let low = 0;
    for (let high = ids.length; low < high;) {
      const middle = (low + high) >>> 1;
      if ((ids[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low : -1;
  }

  return {
    offer(id, lat, lon) {
      const index = indexOf(id);
      if (index < 0) return;
      lats[index] = lat;
      lons[index] = lon;
    },
    get(id) {
      const index = indexOf(id);
      const lat = lats[index] ?? NaN;
      return Number.isNaN(lat) ? undefined : { lat, lon: lons[index] ?? NaN };
    },
  };
}
