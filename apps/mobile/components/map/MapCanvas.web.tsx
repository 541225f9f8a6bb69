import { lazyScreen } from '@/navigation/lazy-screen';
import type { CanvasProps } from './canvas-props';

// Several screens share the map. Imported directly, Leaflet would join the script that loads first.
export const MapCanvas = lazyScreen<CanvasProps>(
  async () => (await import('./leaflet/LeafletCanvas')).LeafletCanvas,
);
