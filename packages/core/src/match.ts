/** The upper edges, in metres, of the bands in which another member's distance is told. */
export const DISTANCE_BANDS_M = [1000, 3000, 5000, 10_000, 25_000, 50_000, 100_000] as const;

/** The edge of the band that holds a distance, or `null` beyond the last. */
export function distanceBand(metres: number): number | null {
  return DISTANCE_BANDS_M.find((edge) => metres <= edge) ?? null;
}
