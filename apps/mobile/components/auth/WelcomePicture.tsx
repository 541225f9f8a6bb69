import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import icon from '@/assets/icon.png';
import streets from '@/assets/welcome-streets.svg';
import { Glyph } from '@/components/ui/Glyph';
import { cardShadow, corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const MARKS = [
  { glyph: 'coffee', category: 'cafe', left: '20%', top: '14%' },
  { glyph: 'dog-side', category: 'park', left: '53%', top: '50%' },
  { glyph: 'heart', category: 'groomer', left: '66%', top: '32%' },
  { glyph: 'medical-bag', category: 'vet', left: '85%', top: '8%' },
] as const;

/** A neighbourhood in small: a walk from a café to friends in the park, with a vet nearby. */
export function WelcomePicture(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="img" aria-label={t('auth.signIn.picture')} style={styles.picture}>
      <View style={[styles.map, { backgroundColor: palette.card }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={streets} alt="" style={StyleSheet.absoluteFill} />
        </View>
        {MARKS.map(({ glyph, category, ...spot }) => (
          <View
            key={glyph}
            style={[
              styles.mark,
              spot,
              { backgroundColor: palette.category[category], borderColor: palette.card },
            ]}
          >
            <Glyph name={glyph} size={20} tone="onColour" />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.tile}>
        <Image source={icon} alt="" style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { paddingBottom: space.lg },
  map: { aspectRatio: 2, borderRadius: corner.sheet, overflow: 'hidden', ...cardShadow },
  mark: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderWidth: 2,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    position: 'absolute',
    left: space.lg,
    bottom: 0,
    width: 64,
    height: 64,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
});
