import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/stores/preference-store';
import { dressSystem } from './dress-system';
import { DARK, LIGHT, type Palette } from './tokens';

function currentPalette(): Palette {
  const { theme } = usePreferences.getState();
  return (theme === 'device' ? Appearance.getColorScheme() : theme) === 'dark' ? DARK : LIGHT;
}

// One listener for all. In the browser, `useColorScheme` adds one for each text, and can miss a change.
const useCurrent = create(currentPalette);
Appearance.addChangeListener(() => useCurrent.setState(currentPalette(), true));
usePreferences.subscribe(({ theme }) => {
  dressSystem(theme);
  useCurrent.setState(currentPalette(), true);
});

export function usePalette(): Palette {
  return useCurrent();
}
