import {
  AMENITY_KINDS,
  cityMapEndpoints,
  type Amenity,
  type AmenityKind,
} from '@pet-friends/contracts/city-map';
import type { LatLon } from '@pet-friends/core/distance';
import { HOUR_MS } from '@pet-friends/core/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { callApi } from '@/lib/api/call-api';
import { areaInView, metresPerPoint, type Viewport } from '@/lib/map/camera';
import { useMapChoices } from '@/stores/map-store';

/** From further away they would only be specks. */
const MOST_METRES_PER_POINT = 2.2;
/** Rounding the position to thousandths of a degree moves it by less than this. */
const STEP_M = 100;

const rounded = (degrees: number): number => Number(degrees.toFixed(3));

/** Each group gets a page of its own, or a city's bins would crowd out its drinking water. */
const KIND_GROUPS: AmenityKind[][] = [['bin'], AMENITY_KINDS.filter((kind) => kind !== 'bin')];

export async function fetchAmenities(
  area: LatLon & { radius: number; sample: boolean },
  signal: AbortSignal,
): Promise<Amenity[]> {
  const pages = await Promise.all(
    KIND_GROUPS.map((kind) =>
      callApi(cityMapEndpoints.amenities, { query: { ...area, kind }, signal }),
    ),
  );
  return pages.flatMap(({ amenities }) => amenities);
}

/** Those in view, if the member wants them. The last ones stay when the connection goes. */
export function useAmenities(view: Viewport | undefined, withSample: boolean): Amenity[] {
  const isWanted = useMapChoices((choices) => choices.showsAmenities);
  const isClose = view && metresPerPoint(view) <= MOST_METRES_PER_POINT;
  const area = isWanted && isClose ? areaInView(view) : undefined;
  const query = area && {
    lat: rounded(area.centre.lat),
    lon: rounded(area.centre.lon),
    radius: (Math.ceil(area.radiusM / STEP_M) + 1) * STEP_M,
    sample: withSample,
  };
  const { data } = useQuery({
    queryKey: ['amenities', query],
    queryFn: query ? ({ signal }) => fetchAmenities(query, signal) : skipToken,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);
  return (query && last) ?? [];
}
