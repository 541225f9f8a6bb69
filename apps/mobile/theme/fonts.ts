import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Glyphs from '@/assets/glyphs.ttf';

/** Each bundled font, under its family's name. */
export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Glyphs };
