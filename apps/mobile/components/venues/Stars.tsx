import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { space } from '@/theme/tokens';

const STARS = [1, 2, 3, 4, 5];

export function Stars({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      accessible
      aria-label={t('venues.page.ratings.stars', { count: stars })}
      style={styles.row}
    >
      {STARS.map((count) => (
        <Glyph
          key={count}
          name={count <= stars ? 'star' : 'star-outline'}
          size={16}
          tone="orange"
        />
      ))}
    </View>
  );
}

export function StarPicker({
  stars,
  onPick,
}: {
  stars: number;
  onPick: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('venues.page.ratings.yours')}
      style={[styles.row, styles.picker]}
    >
      {STARS.map((count) => (
        <GlyphButton
          key={count}
          role="radio"
          aria-checked={count === stars}
          label={t('venues.page.ratings.stars', { count })}
          glyph={count <= stars ? 'star' : 'star-outline'}
          glyphSize={34}
          tone={count <= stars ? 'orange' : 'secondary'}
          onPress={() => onPick(count)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picker: { justifyContent: 'center', gap: space.xs },
});
