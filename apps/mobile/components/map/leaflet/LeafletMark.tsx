import type { LatLon } from '@pet-friends/core/distance';
import { divIcon, type LeafletEventHandlerFnMap } from 'leaflet';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

// Leaflet stacks markers by their height on the screen, plus an offset.
const LAYER_GAP = 10_000;

interface LeafletMarkProps extends PropsWithChildren {
  at: LatLon;
  side: number;
  layer: number;
  label?: string;
  onPress?: () => void;
}

/** Places React content on the map, so that the browser and the phone share their pins. */
export function LeafletMark({
  at,
  side,
  layer,
  label,
  onPress,
  children,
}: LeafletMarkProps): ReactNode {
  const [holder] = useState(() => document.createElement('div'));
  // Leaflet redraws a marker whenever either of these is a new object.
  const icon = useMemo(
    () => divIcon({ html: holder, className: '', iconSize: [side, side] }),
    [holder, side],
  );
  const position = useMemo(() => ({ lat: at.lat, lng: at.lon }), [at.lat, at.lon]);
  const eventHandlers: LeafletEventHandlerFnMap | undefined = onPress && {
    click: onPress,
    keypress: ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && onPress(),
  };
  return (
    <>
      <Marker
        position={position}
        icon={icon}
        title={label}
        zIndexOffset={layer * LAYER_GAP}
        interactive={onPress !== undefined}
        keyboard={onPress !== undefined}
        eventHandlers={eventHandlers}
      />
      {createPortal(children, holder)}
    </>
  );
}
