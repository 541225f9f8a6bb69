import {
  EARTH_RADIUS_M,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@pet-friends/core/distance';
import { DISTANCE_BANDS_M } from '@pet-friends/core/match';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The part of one distance band that lies within the Match radius. */
export interface Ring {
  band: number;
  /** Absent from the first ring, which includes its centre. */
  beyondM: number | undefined;
  withinM: number;
}

export function ringsWithin(radiusM: number): Ring[] {
  return DISTANCE_BANDS_M.map((band, index) => ({
    band,
    beyondM: DISTANCE_BANDS_M[index - 1],
    withinM: Math.min(band, radiusM),
  })).filter(({ beyondM = 0 }) => beyondM < radiusM);
}

function haversineOf(metres: number): number {
  return Math.sin(metres / EARTH_RADIUS_M / 2) ** 2;
}

/** Longitudes that a circle can reach, which spares the rest the trigonometry. */
function inLongitudeReach({ lat, lon }: LatLon, metres: number): RawBuilder<SqlBool> {
  const sine = Math.sin(metres / EARTH_RADIUS_M) / Math.cos(lat * RADIANS_PER_DEGREE);
  const reach = sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 180;
  const wrapsAround = Math.abs(lon) + reach >= 180;
  return wrapsAround ? sql`true` : sql`cell.lon between ${lon - reach} and ${lon + reach}`;
}

/** A query condition: the centre of `cell` is in the ring. */
export function inRing(centre: LatLon, { beyondM, withinM }: Ring): RawBuilder<SqlBool> {
  const reach = withinM / METRES_PER_DEGREE;
  const haversine = sql`power(sin(radians(cell.lat - ${centre.lat}) / 2), 2)
    + ${Math.cos(centre.lat * RADIANS_PER_DEGREE)} * cos(radians(cell.lat))
      * power(sin(radians(cell.lon - ${centre.lon}) / 2), 2)`;
  const isOutsideInner =
    beyondM === undefined ? sql`true` : sql`${haversine} > ${haversineOf(beyondM)}`;
  // Within a case, PostgreSQL cannot take these for rare and sort the whole ring.
  return sql`cell.lat between ${centre.lat - reach} and ${centre.lat + reach}
    and case when ${inLongitudeReach(centre, withinM)}
      then ${haversine} <= ${haversineOf(withinM)} and ${isOutsideInner} else false end`;
}
