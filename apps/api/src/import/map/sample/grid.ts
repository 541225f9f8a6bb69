import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import type { Point } from '@/city-map/geometry';
import type { OsmElement } from '../../readers/osm-element';
import type { Dice } from '../../samples/dice';
import type { Tags } from '../../tags';

/** Blocks east and north of the centre. Streets run along whole numbers. */
export type Spot = [column: number, row: number];

export const BLOCK_M = 160;

/** A street grid that is gently bent, and the elements drawn on it. */
export interface Grid {
  elements: OsmElement[];
  spotOf(position: LatLon): Spot;
  node(spot: Spot, tags: Tags): void;
  /** Its straight stretches bend with the grid. */
  way(spots: Spot[], tags: Tags): void;
  line(from: Spot, to: Spot, tags: Tags): void;
  box(southWest: Spot, northEast: Spot, tags: Tags): void;
  oval(middle: Spot, across: number, up: number, tags: Tags): void;
}

function createBend(dice: Dice): (metres: number) => number {
  const [long, short] = [dice.between(0, 6), dice.between(0, 6)];
  return (metres) => 380 * Math.sin(metres / 1300 + long) + 45 * Math.sin(metres / 310 + short);
}

function withStepsBetween(spots: Spot[]): Spot[] {
  return spots.flatMap((to, at) => {
    const from = spots[at - 1];
    if (!from) return [to];
    const steps = Math.ceil(2 * Math.hypot(to[0] - from[0], to[1] - from[1]));
    const between = Array.from({ length: steps - 1 }, (_, step): Spot => {
      const share = (step + 1) / steps;
      return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
    });
    return [...between, to];
  });
}

export function createGrid(centre: LatLon, dice: Dice): Grid {
  const across = METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const [bendRows, bendColumns] = [createBend(dice), createBend(dice)];
  const elements: OsmElement[] = [];

  function pointOf([column, row]: Spot): Point {
    const north = row * BLOCK_M + bendRows(column * BLOCK_M);
    const east = column * BLOCK_M + bendColumns(north);
    return [centre.lon + east / across, centre.lat + north / METRES_PER_DEGREE];
  }

  function way(spots: Spot[], tags: Tags): void {
    const path = withStepsBetween(spots).map(pointOf);
    elements.push({ type: 'way', id: elements.length + 1, tags, path });
  }

  const ring = (spots: Spot[], tags: Tags): void => way([...spots, spots[0] as Spot], tags);

  return {
    elements,
    way,
    spotOf({ lat, lon }) {
      const north = (lat - centre.lat) * METRES_PER_DEGREE;
      const east = (lon - centre.lon) * across - bendColumns(north);
      return [east / BLOCK_M, (north - bendRows(east)) / BLOCK_M];
    },
    node(spot, tags) {
      const [lon, lat] = pointOf(spot);
      elements.push({ type: 'node', id: elements.length + 1, tags, lat, lon });
    },
    line: (from, to, tags) => way([from, to], tags),
    box: (low, high, tags) => ring([low, [high[0], low[1]], high, [low[0], high[1]]], tags),
    oval([column, row], width, height, tags) {
      const angles = Array.from({ length: 20 }, (_, step) => (step * Math.PI) / 10);
      ring(
        angles.map((angle) => [column + width * Math.cos(angle), row + height * Math.sin(angle)]),
        tags,
      );
    },
  };
}
