import type { DogFields } from '@pet-friends/contracts/dogs';
import { LIMITS } from '@pet-friends/core/limits';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Photo } from '@/components/ui/Photo';
import { ProblemText } from '@/components/ui/ProblemText';
import { Tappable } from '@/components/ui/Tappable';
import { usePhotoAdder } from '@/hooks/media/use-photo-adder';
import { describeFailure } from '@/lib/failure';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export function DogPhotosField({ control }: { control: Control<DogFields> }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name: 'photoKeys' });
  const keys = field.value;
  // Uploads finish over several renders, and each must add to the list as it is by then.
  const latestKeys = useRef(keys);
  useEffect(() => void (latestKeys.current = keys), [keys]);
  const adder = usePhotoAdder((key) => field.onChange([...latestKeys.current, key]));
  const room = LIMITS.dogPhotos - keys.length;

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {keys.map((key, index) => (
          <View key={key} style={styles.tile}>
            <Photo
              mediaKey={key}
              size="thumb"
              alt={t('dogs.photo', { number: index + 1 })}
              style={StyleSheet.absoluteFill}
            />
            <View style={[styles.removeDisc, { backgroundColor: palette.card }]} />
            <GlyphButton
              glyph="close"
              glyphSize={16}
              tone="text"
              label={t('dogs.removePhoto', { number: index + 1 })}
              onPress={() => field.onChange(keys.filter((other) => other !== key))}
              style={styles.remove}
            />
          </View>
        ))}
        {room > 0 && (
          <Tappable
            aria-label={t('dogs.addPhotos')}
            disabled={adder.isPending}
            onPress={() => adder.mutate(room)}
            style={[styles.tile, { backgroundColor: palette.card }]}
          >
            {adder.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} />
            ) : (
              <Glyph name="camera-plus-outline" size={28} tone="blue" />
            )}
            <AppText variant="footnote" tone="blue" centred>
              {t('dogs.addPhotos')}
            </AppText>
          </Tappable>
        )}
      </View>
      <ProblemText
        problem={adder.error ? describeFailure(adder.error) : fieldState.error?.message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: '31.4%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  removeDisc: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 26,
    height: 26,
    borderRadius: corner.round,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
});
