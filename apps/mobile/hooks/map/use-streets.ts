import { useQuery } from '@tanstack/react-query';
import { useOperatorSettings } from '@/hooks/use-operator-settings';
import { boxInView, meetsBounds, type Viewport } from '@/lib/map/camera';
import { coverageQuery } from '@/lib/map/coverage-query';
import type { Tiles } from '@/lib/map/style/street-style';
import { SERVER_URL } from '@/lib/server-address';

export interface Streets {
  /** Missing while there are none to draw anywhere. */
  tiles: Tiles | undefined;
  /** Why the middle of the view has no streets. */
  lack?: 'none' | 'unreachable';
  /** Invented streets are in view. */
  showsSample?: boolean;
  /** Nothing in view comes from OpenStreetMap. */
  isAllSample?: boolean;
}

/** The browser map's ground: the operator's own tiles, or else those of the imported extracts. */
export function useStreets(view: Viewport, withSample: boolean): Streets {
  const { mapTileUrl } = useOperatorSettings();
  const { data, error } = useQuery(coverageQuery);
  if (mapTileUrl) return { tiles: { format: 'raster', address: mapTileUrl } };
  if (!data) return { tiles: undefined, lack: error ? 'unreachable' : undefined };

  const extracts = data.extracts.filter(({ sample }) => withSample || !sample);
  const within = (share: number): typeof extracts => {
    const box = boxInView({ ...view, width: view.width * share, height: view.height * share });
    return extracts.filter(({ bounds }) => meetsBounds(box, bounds));
  };
  const query = `v=${encodeURIComponent(data.version)}${withSample ? '' : '&sample=false'}`;
  const tiles: Tiles = {
    format: 'vector',
    address: `${SERVER_URL}/tiles/{z}/{x}/{y}.mvt?${query}`,
    extracts: extracts.map(({ bounds }) => bounds),
  };
  const seen = within(1);
  const showsSample = seen.some(({ sample }) => sample);
  return {
    tiles: extracts.length > 0 ? tiles : undefined,
    lack: within(0.5).length > 0 ? undefined : 'none',
    showsSample,
    isAllSample: showsSample && seen.every(({ sample }) => sample),
  };
}
