import { RADIANS_PER_DEGREE, type LatLon } from './distance';

const ROWS = 20_000;
const ROW_DEGREES = 180 / ROWS;

/** The centre of the cell, about 1 km square at every latitude, that holds a position. */
export function snapToGrid({ lat, lon }: LatLon): LatLon {
  const row = Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES));
  const centreLat = (row + 0.5) * ROW_DEGREES - 90;
  const columns = Math.max(1, Math.round(2 * ROWS * Math.cos(centreLat * RADIANS_PER_DEGREE)));
  const column = Math.floor(((lon + 180) / 360) * columns) % columns;
  return {
    lat: toMicrodegree(centreLat),
    lon: toMicrodegree(((column + 0.5) / columns) * 360 - 180),
  };
}

function toMicrodegree(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
