import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/stores/preference-store';

/** Gives the theme to what the system draws: the status bar, keyboard, pickers and map. */
export function dressSystem(theme: ThemeChoice): void {
  Appearance.setColorScheme(theme === 'device' ? 'unspecified' : theme);
}
