import { latLng, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMap } from 'react-leaflet';
import type { CanvasProps } from '@/components/map/canvas-props';
import { wrapLongitude, type Viewport } from '@/lib/map/geometry';

function viewportOf(map: LeafletMap): Viewport {
  const centre = map.getCenter();
  const onePointAway = map.unproject(map.project(centre).add([0, 1]));
  return {
    centre: { lat: centre.lat, lon: wrapLongitude(centre.lng) },
    radiusM: centre.distanceTo(map.getBounds().getNorthEast()),
    metresPerPoint: centre.distanceTo(onePointAway),
  };
}

/** Keeps `area` in view while following, and reports each move and who made it. */
export function useLeafletView({ area, isFollowing, onView }: CanvasProps): Viewport | undefined {
  const map = useMap();
  const [viewport, setViewport] = useState<Viewport>();
  const isOwnMove = useRef(false);

  const report = useEffectEvent(() => {
    const view = viewportOf(map);
    setViewport(view);
    onView(view, !isOwnMove.current);
  });
  useEffect(() => {
    const listener = (): void => report();
    map.on('moveend', listener);
    return () => void map.off('moveend', listener);
  }, [map]);

  const { radiusM } = area;
  const { lat, lon } = area.centre;
  useEffect(() => {
    const container = map.getContainer();
    // It is called at once, and again when a banner or the window changes the map's size.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      // Without animation these moves end before the calls return.
      isOwnMove.current = true;
      map.invalidateSize({ animate: false });
      if (isFollowing) map.fitBounds(latLng(lat, lon).toBounds(2 * radiusM), { animate: false });
      isOwnMove.current = false;
    });
    observer.observe(container);
    return () => observer.disconnect();
  }, [map, isFollowing, lat, lon, radiusM]);

  return viewport;
}
