import { createDeviceStore } from '@/lib/storage/kept-store';

export const THEME_CHOICES = ['device', 'light', 'dark'] as const;
export const UNIT_CHOICES = ['km', 'mi'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Unit = (typeof UNIT_CHOICES)[number];

interface Preferences {
  theme: ThemeChoice;
  /** Null follows the device. */
  unit: Unit | null;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  theme: 'device',
  unit: null,
});
