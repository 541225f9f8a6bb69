import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useQuery } from '@tanstack/react-query';
import { useOperatorSettings } from '@/hooks/use-operator-settings';
import { callApi } from '@/lib/api/call-api';
import { boxInView, meetsBounds, type Viewport } from '@/lib/map/camera';
import type { Tiles } from '@/lib/map/style/street-style';
import { SERVER_URL } from '@/lib/server-address';

export interface Streets {
  /** Missing while there are none to draw anywhere. */
  tiles: Tiles | undefined;
  /** What lies in view; missing until the server has said. */
  inView: 'real' | 'sample' | 'none' | 'unreachable' | undefined;
}

/** The browser map's ground: the operator's own tiles, or else those of the imported extracts. */
export function useStreets(view: Viewport, withSample: boolean): Streets {
  const { mapTileUrl } = useOperatorSettings();
  const { data, error } = useQuery({
    queryKey: ['map-coverage'],
    queryFn: ({ signal }) => callApi(cityMapEndpoints.coverage, { signal }),
    staleTime: MINUTE_MS,
    meta: { keepOffline: true },
  });
  if (mapTileUrl) return { tiles: { format: 'raster', address: mapTileUrl }, inView: 'real' };
  if (!data) return { tiles: undefined, inView: error ? 'unreachable' : undefined };

  const extracts = data.extracts.filter(({ sample }) => withSample || !sample);
  const seen = extracts.filter(({ bounds }) => meetsBounds(boxInView(view), bounds));
  const query = `v=${encodeURIComponent(data.version)}${withSample ? '' : '&sample=false'}`;
  const address = `${SERVER_URL}/tiles/{z}/{x}/{y}.mvt?${query}`;
  const kind = seen.every(({ sample }) => sample) ? 'sample' : 'real';
  return {
    tiles: extracts.length > 0 ? { format: 'vector', address } : undefined,
    inView: seen.length > 0 ? kind : 'none',
  };
}
