import { DefaultTheme, type Theme } from '@react-navigation/native';
// Importing MD3DarkTheme would bundle all of Paper: its Babel plugin does not know that name.
import { configureFonts, DefaultTheme as paperDefaults, type MD3Theme } from 'react-native-paper';
import { DARK, face, LIGHT, type Palette } from './tokens';

export function paperTheme(palette: Palette): MD3Theme {
  const { background, card, fill, text, secondary, blue, red, onColour, hairline } = palette;
  const inverse = palette.isDark ? LIGHT : DARK;
  return {
    ...paperDefaults,
    dark: palette.isDark,
    fonts: configureFonts({ config: { fontFamily: face.regular, letterSpacing: 0 } }),
    colors: {
      ...paperDefaults.colors,
      primary: blue,
      onPrimary: onColour,
      primaryContainer: fill,
      onPrimaryContainer: text,
      secondary: blue,
      onSecondary: onColour,
      secondaryContainer: fill,
      onSecondaryContainer: text,
      tertiary: blue,
      tertiaryContainer: fill,
      error: red,
      onError: onColour,
      background,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: fill,
      onSurfaceVariant: secondary,
      surfaceDisabled: fill,
      onSurfaceDisabled: secondary,
      outline: hairline,
      outlineVariant: hairline,
      backdrop: palette.scrim,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.blue,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme({
  isDark,
  blue,
  background,
  card,
  text,
  hairline,
  red,
}: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: blue, background, card, text, border: hairline, notification: red },
  };
}
