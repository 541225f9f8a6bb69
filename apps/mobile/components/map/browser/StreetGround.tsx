import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { isSameCamera } from '@/lib/map/camera';
import { mapColours } from '@/theme/map-colours';
import { usePalette } from '@/theme/use-palette';
import type { StreetGroundProps } from './ground-props';
import { cameraOf, dress, glideTo, keepClearOf, openMap } from './libre-map';

/** Streets, drawn by MapLibre. */
export function StreetGround(props: StreetGroundProps): ReactNode {
  const { view, isStill, holder, marks, tiles } = props;
  const { t } = useTranslation();
  const colours = mapColours(usePalette());
  const isOnline = useOnline();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const [isDrawn, setIsDrawn] = useState(false);
  const isHeld = useRef(false);

  const open = useEffectEvent(() => {
    if (!container.current) return;
    const opened = openMap(container.current, view, isStill, t('map.streets'));
    props.onStart(opened ? 'streets' : 'noWebGl');
    setMap(opened);
    return opened;
  });
  const pass = useEffectEvent(props.onPassing);
  useEffect(() => {
    const opened = open();
    return () => {
      opened?.remove();
      pass(undefined);
    };
  }, []);

  // Not while opening: the plain ground may mount in that same pass, and would take the marks back.
  useEffect(() => map?.getCanvasContainer().append(holder), [map, holder]);

  const move = useEffectEvent(props.onMove);
  const noteGaps = useEffectEvent(props.onGaps);
  useEffect(() => {
    if (!map) return;
    let drawn = cameraOf(map);
    pass(drawn);
    map.on('render', () => {
      if (JSON.stringify(drawn) === JSON.stringify(cameraOf(map))) return;
      drawn = cameraOf(map);
      // Within the same frame, or the pins would trail behind the streets.
      flushSync(() => pass(drawn));
    });
    map.on('load', () => setIsDrawn(true));
    map.on('move', ({ originalEvent }) => (isHeld.current ||= originalEvent !== undefined));
    map.on('movestart', () => noteGaps(false));
    map.on('moveend', () => {
      if (isHeld.current) move(cameraOf(map));
      isHeld.current = false;
    });
    map.on('error', (failure) =>
      'tile' in failure ? noteGaps(true) : console.error(failure.error),
    );
  }, [map]);

  const glide = useEffectEvent(() => {
    if (map && !isHeld.current && !isSameCamera(cameraOf(map), view)) glideTo(map, view);
  });
  useEffect(() => glide(), [map, view.centre.lat, view.centre.lon, view.zoom]);

  const [dressings, setDressings] = useState(0);
  const restyle = useEffectEvent((opened: LibreMap) => {
    props.onGaps(false);
    return dress(opened, tiles, colours, () => setDressings((count) => count + 1));
  });
  // The address changes with the extracts. Back online, the tiles that failed are asked for again.
  useEffect(() => map && restyle(map), [map, tiles.address, colours, isOnline]);

  const clear = useEffectEvent(() => map && keepClearOf(map, marks));
  const markKeys = marks.map(({ key }) => key).join();
  useEffect(() => clear(), [markKeys, dressings]);

  return (
    <div
      ref={container}
      aria-busy={!isDrawn}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
    />
  );
}
