import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Photo } from '@/components/ui/Photo';
import { corner, LIGHT, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

/** A dog's photos, one at a time. A tap shows the next. */
export function CardPhotos({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [taps, setTaps] = useState(0);
  const count = photoKeys.length;
  const shownKey = photoKeys[taps % count];
  return (
    <View style={[styles.frame, { backgroundColor: palette.fill }]}>
      {shownKey ? (
        <Photo mediaKey={shownKey} size="card" alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Glyph name="dog" size={96} tone="secondary" />
      )}
      {count > 1 && (
        <Pressable
          role="button"
          aria-label={t('match.nextPhoto', { number: (taps % count) + 1, count })}
          onPress={() => setTaps(taps + 1)}
          style={[StyleSheet.absoluteFill, styles.steps]}
        >
          {photoKeys.map((key) => (
            <View
              key={key}
              style={[
                styles.step,
                { backgroundColor: key === shownKey ? LIGHT.card : LIGHT.scrim },
              ]}
            />
          ))}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  steps: { flexDirection: 'row', gap: space.xs, padding: space.md },
  step: { flex: 1, height: space.xs, borderRadius: corner.round },
});
