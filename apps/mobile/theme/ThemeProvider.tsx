import type { PropsWithChildren, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { paperTheme } from './library-themes';
import { usePalette } from './use-palette';

// Paper's own icons are announced as images without a name.
const SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Glyph name={name as GlyphName} size={size} colour={color} />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={paperTheme(usePalette())} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}
