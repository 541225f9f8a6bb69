import { createDeviceStore } from '@/lib/storage/kept-store';

export const THEMES = ['device', 'light', 'dark'] as const;
export const UNITS = ['km', 'mi'] as const;
export type Unit = (typeof UNITS)[number];

interface Preferences {
  theme: (typeof THEMES)[number];
  /** Null follows the device. */
  unit: Unit | null;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  theme: 'device',
  unit: null,
});
