import type { ComponentType } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { coverageQuery } from '@/lib/map/coverage-query';
import { currentToken } from '@/stores/session-store';

/** Whatever fails here is asked for again by the part that needs it. */
const ignore = (): void => undefined;

/** Also starts on what the map is made of, each part of which would wait for the last to be drawn. */
export async function importMapScreen(): Promise<ComponentType> {
  // The answer is kept on the device, where nothing is written after a sign-out.
  if (currentToken()) void queryClient.prefetchQuery(coverageQuery);
  import('@/components/map/MapFrame').catch(ignore);
  const { MapScreen } = await import('@/screens/map/MapScreen');
  // No sooner: on a slow link MapLibre would hold up the pins.
  import('@/components/map/browser/StreetGround').catch(ignore);
  return MapScreen;
}
