import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import icon from '@/assets/icon.png';
import { Glyph } from '@/components/ui/Glyph';
import { cardShadow, corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const MARKS = [
  { glyph: 'coffee', category: 'cafe', left: '20%', top: '14%' },
  { glyph: 'dog-side', category: 'park', left: '53%', top: '50%' },
  { glyph: 'heart', category: 'groomer', left: '66%', top: '32%' },
  { glyph: 'medical-bag', category: 'vet', left: '85%', top: '8%' },
] as const;

const STREETS = 'M0 62 342 34M0 150l150-14M118 0l22 170M268 0l34 170M40 0l14 170M196 0l6 45';
const WALK = 'M86 50q20 5 37 3l6 44q20 16 52 10';

/** A neighbourhood in small: a walk from a café to friends in the park, with a vet nearby. */
export function WelcomePicture(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="img" aria-label={t('auth.signIn.picture')} style={styles.picture}>
      <View style={[styles.map, { backgroundColor: palette.card }]}>
        <Svg width="100%" height="100%" viewBox="0 0 342 170" preserveAspectRatio="xMidYMid slice">
          <Rect
            x={146}
            y={58}
            width={128}
            height={130}
            rx={20}
            rotation={-5}
            origin="210, 120"
            fill={palette.green}
            opacity={0.2}
          />
          <Path
            d="M352 78q-38 24-34 102"
            stroke={palette.blue}
            strokeWidth={18}
            opacity={0.2}
            fill="none"
          />
          <Path d={STREETS} stroke={palette.hairline} strokeWidth={7} opacity={0.7} fill="none" />
          <Path
            d={WALK}
            stroke={palette.blue}
            strokeWidth={4}
            strokeDasharray="0.1 9"
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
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
