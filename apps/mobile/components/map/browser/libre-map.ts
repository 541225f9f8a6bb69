import './libre-map.css';
import { wrapDegrees } from '@pet-friends/core/outline';
import type { Feature } from 'geojson';
import { Map as LibreMap, prewarm, type GeoJSONSource } from 'maplibre-gl';
import type { Mark } from '@/components/map/canvas-props';
import { toScreen, ZOOM, type Camera, type Viewport } from '@/lib/map/camera';
import { MAP_FACES } from '@/lib/map/style/names';
import { PINS_SOURCE, streetStyle, type Tiles } from '@/lib/map/style/street-style';
import type { MapColours } from '@/theme/map-colours';
import { IMAGE_SCALE, styleImages } from './style-images';

const GLIDE_MS = 300;

// Its worker starts as soon as this script is fetched, and is kept from one map to the next.
prewarm();

/** Gives nothing where the browser has no WebGL. */
export function openMap(
  container: HTMLElement,
  { centre, zoom }: Camera,
  isStill: boolean,
  title: string,
): LibreMap | undefined {
  try {
    const map = new LibreMap({
      container,
      center: centre,
      zoom,
      minZoom: ZOOM.least,
      maxZoom: ZOOM.most,
      interactive: !isStill,
      dragRotate: false,
      maxPitch: 0,
      attributionControl: false,
      // A unit test does it once, and not every member's phone.
      validateStyle: false,
      fadeDuration: isStill ? 0 : 150,
      locale: { 'Map.Title': title },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch {
    return undefined;
  }
}

export function cameraOf(map: LibreMap): Camera {
  const { lat, lng } = map.getCenter();
  return { centre: { lat, lon: wrapDegrees(lng) }, zoom: map.getZoom() };
}

/** A far move is a jump, so that no tiles are fetched along the way. */
export function glideTo(map: LibreMap, view: Viewport): void {
  const { x, y } = toScreen({ ...view, ...cameraOf(map) }, view.centre);
  const isNear = Math.hypot(x - view.width / 2, y - view.height / 2) < view.height;
  map.easeTo({ center: view.centre, zoom: view.zoom, duration: isNear ? GLIDE_MS : 0 });
}

/** Gives the map its style, and returns what calls that off. */
export function dress(
  map: LibreMap,
  tiles: Tiles,
  colours: MapColours,
  onDone: () => void,
): () => void {
  let isWanted = true;
  // MapLibre keeps each letter as it first drew it, so the faces have to be there by then.
  const faces = [...Object.values(MAP_FACES), 'Glyphs'].map((face) =>
    document.fonts.load(`12px ${face}`),
  );
  function addImages(): void {
    for (const [name, image] of Object.entries(styleImages(colours))) {
      map.addImage(name, image, { pixelRatio: IMAGE_SCALE });
    }
    onDone();
  }
  void Promise.allSettled(faces).then(() => {
    if (!isWanted) return;
    map.setStyle(streetStyle(tiles, colours), { diff: false, validate: false });
    map.once('style.load', addImages);
  });
  return () => {
    isWanted = false;
    map.off('style.load', addImages);
  };
}

/** A mark as a row of squares, since an icon can only be scaled evenly. */
function toSquares({ lat, lon, width, height, hangsBy }: Mark): Feature[] {
  const side = height - (hangsBy ?? 0);
  const count = Math.round(width / side);
  return Array.from({ length: count }, (_, index) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { side, offset: [index - (count - 1) / 2, hangsBy ? hangsBy / side + 0.5 : 0] },
  }));
}

/** Makes the names on the ground give way to the marks. */
export function keepClearOf(map: LibreMap, marks: Mark[]): void {
  // It has none until the faces have loaded, nor while the browser has taken its WebGL away.
  if (!map.style) return;
  const features = marks.flatMap(toSquares);
  void map.getSource<GeoJSONSource>(PINS_SOURCE)?.setData({ type: 'FeatureCollection', features });
}
