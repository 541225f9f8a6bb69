import { RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { LRUCache } from 'lru-cache';
import { townsWithin, type Town } from './city-list';

const CELL_DEGREES = 0.1;
/** Degrees around a cell's centre, widened until there is a town to choose. */
const REACHES = [0.2, 0.8, 3, 12];

// An import asks for many positions in few cells.
const candidatesByCell = new LRUCache<string, Town[]>({
  maxSize: 200_000,
  sizeCalculation: (towns) => towns.length + 1,
});

function candidatesAround(centre: LatLon, timeZone: string): Town[] {
  let nearby: Town[] = [];
  for (const reach of REACHES) {
    const towns = townsWithin(centre, reach);
    const inZone = towns.filter((town) => town.timeZone === timeZone);
    if (inZone.length > 0) return inZone;
    if (nearby.length === 0) nearby = towns;
  }
  // The zone is newer than the city list.
  return nearby;
}

/** The nearest town of a time zone, or undefined far from any. */
export function nearestTown({ lat, lon }: LatLon, timeZone: string): Town | undefined {
  const [row, column] = [Math.round(lat / CELL_DEGREES), Math.round(lon / CELL_DEGREES)];
  const cell = `${row} ${column} ${timeZone}`;
  let candidates = candidatesByCell.get(cell);
  if (!candidates) {
    candidates = candidatesAround(
      { lat: row * CELL_DEGREES, lon: column * CELL_DEGREES },
      timeZone,
    );
    candidatesByCell.set(cell, candidates);
  }
  const squeeze = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearest: Town | undefined;
  let least = Infinity;
  for (const town of candidates) {
    const squared = (town.lat - lat) ** 2 + ((town.lon - lon) * squeeze) ** 2;
    if (squared < least) [nearest, least] = [town, squared];
  }
  return nearest;
}
