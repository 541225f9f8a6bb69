import { Appearance } from 'react-native';
import { create } from 'zustand';
import { DARK, LIGHT, type Palette } from './tokens';

function currentPalette(): Palette {
  return Appearance.getColorScheme() === 'dark' ? DARK : LIGHT;
}

// One listener for all. In the browser, `useColorScheme` adds one for each text, and can miss a change.
const useCurrent = create(currentPalette);
Appearance.addChangeListener(() => useCurrent.setState(currentPalette(), true));

export function usePalette(): Palette {
  return useCurrent();
}
