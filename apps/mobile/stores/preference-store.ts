import type { KmOrMiles } from '@pet-friends/core/distance-text';
import { createDeviceStore } from '@/lib/storage/kept-store';

export const THEME_CHOICES = ['device', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Preferences {
  theme: ThemeChoice;
  /** Null follows the device. */
  unit: KmOrMiles | null;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  theme: 'device',
  unit: null,
});
