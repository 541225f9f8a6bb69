import 'leaflet/dist/leaflet.css';
import './leaflet-theme.css';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AttributionControl,
  MapContainer,
  Polyline,
  ScaleControl,
  TileLayer,
  useMapEvent,
} from 'react-leaflet';
import type { CanvasProps } from '@/components/map/canvas-props';
import {
  MARK_LAYER,
  PIN_TARGET,
  PinMark,
  ROUTE_WIDTH,
  SPOT_SIZE,
  SpotMark,
} from '@/components/map/MapMarks';
import { useTileAddress } from '@/hooks/map/use-tile-address';
import { face } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { DistanceRings } from './DistanceRings';
import { LeafletMark } from './LeafletMark';
import { useLeafletView } from './use-leaflet-view';

const ZOOM = { least: 3, most: 19 };

function Layers(props: CanvasProps): ReactNode {
  const { pins, spots, lines, ringsAround, onPick } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const tileAddress = useTileAddress();
  const viewport = useLeafletView(props);
  useMapEvent('click', () => onPick(null));
  if (!viewport) return null;

  return (
    <>
      {tileAddress && <TileLayer url={tileAddress} maxZoom={ZOOM.most} />}
      {!tileAddress && ringsAround && (
        <DistanceRings centre={ringsAround} metresPerPoint={viewport.metresPerPoint} />
      )}
      <Polyline
        positions={lines.map((line) => line.map(({ lat, lon }) => ({ lat, lng: lon })))}
        interactive={false}
        className="walk-route"
        pathOptions={{ color: palette.green, weight: ROUTE_WIDTH }}
      />
      {pins.map(({ place, look }) => (
        <LeafletMark
          key={place.id}
          at={place}
          side={PIN_TARGET[look]}
          layer={MARK_LAYER[look]}
          label={place.label}
          onPress={() => onPick(place.id)}
        >
          <PinMark place={place} look={look} />
        </LeafletMark>
      ))}
      {spots.map((spot) => (
        <LeafletMark key={spot.label} at={spot} side={SPOT_SIZE} layer={MARK_LAYER.spot}>
          <div role="img" aria-label={spot.label}>
            <SpotMark colour={spot.colour} />
          </div>
        </LeafletMark>
      ))}
      <ScaleControl imperial={false} />
      {(tileAddress || pins.length > 0) && <AttributionControl prefix={t('map.credit')} />}
    </>
  );
}

/** The browser's map: the operator's tiles, or else a plain ground with rings and a scale. */
export function LeafletCanvas(props: CanvasProps): ReactNode {
  const { area, isStill } = props;
  const palette = usePalette();
  const theme = {
    '--map-tint': palette.green,
    '--map-ink': palette.secondary,
    '--map-paper': palette.background,
    '--map-face': face.regular,
    pointerEvents: isStill ? 'none' : 'auto',
  } as CSSProperties;
  return (
    <div className="map-canvas" style={theme}>
      <MapContainer
        center={[area.centre.lat, area.centre.lon]}
        zoom={ZOOM.least}
        minZoom={ZOOM.least}
        maxZoom={ZOOM.most}
        zoomSnap={0.25}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
        keyboard={!isStill}
        worldCopyJump
      >
        <Layers {...props} />
      </MapContainer>
    </div>
  );
}
