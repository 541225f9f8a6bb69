import { lazyScreen } from '@/navigation/lazy-screen';
import type { AppMapProps } from './map-props';

// Several screens share the map. Imported directly, it would join the script that loads first.
export const AppMap = lazyScreen<AppMapProps>(async () => (await import('./MapFrame')).MapFrame);
