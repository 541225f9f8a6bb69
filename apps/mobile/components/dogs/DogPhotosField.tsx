import type { DogFields } from '@pet-friends/contracts/dogs';
import { LIMITS } from '@pet-friends/core/limits';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { RemovableTile, SQUARE_TILE, TileGrid } from '@/components/ui/MediaTiles';
import { Photo } from '@/components/ui/Photo';
import { ProblemText } from '@/components/ui/ProblemText';
import { Tappable } from '@/components/ui/Tappable';
import { usePhotoAdder } from '@/hooks/media/use-photo-adder';
import { describeFailure } from '@/lib/failure';
import { holdTaps } from '@/stores/tap-store';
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

  // The next photo moves under the finger.
  function rearrange(next: string[]): void {
    holdTaps();
    field.onChange(next);
  }
  const without = (key: string): string[] => keys.filter((other) => other !== key);

  return (
    <View style={styles.field}>
      <TileGrid>
        {keys.map((key, index) => (
          <RemovableTile
            key={key}
            removeLabel={t('dogs.removePhoto', { number: index + 1 })}
            onRemove={() => rearrange(without(key))}
          >
            <Photo
              mediaKey={key}
              size="thumb"
              alt={t('dogs.photo', { number: index + 1 })}
              style={StyleSheet.absoluteFill}
            />
            {index > 0 && (
              <Tappable
                aria-label={t('dogs.putFirstSpoken', { number: index + 1 })}
                onPress={() => rearrange([key, ...without(key)])}
                style={styles.putFirst}
              >
                <AppText
                  variant="caption"
                  tone="blue"
                  strong
                  style={[styles.tag, { backgroundColor: palette.card }]}
                >
                  {t('dogs.putFirst')}
                </AppText>
              </Tappable>
            )}
          </RemovableTile>
        ))}
        {room > 0 && (
          <Tappable
            aria-label={t('dogs.addPhotos')}
            disabled={adder.isPending}
            onPress={() => adder.mutate(room)}
            style={[SQUARE_TILE, styles.adder, { backgroundColor: palette.card }]}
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
      </TileGrid>
      <ProblemText
        problem={adder.error ? describeFailure(adder.error) : fieldState.error?.message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  putFirst: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    overflow: 'hidden',
  },
  adder: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
