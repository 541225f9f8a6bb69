import { MEDIA_TYPES } from '@pet-friends/contracts/media';
import { LIMITS } from '@pet-friends/core/limits';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProblemText } from '@/components/ui/ProblemText';
import { LoadingView } from '@/components/ui/StatusViews';
import type { MediaChoice } from '@/hooks/feed/use-media-choice';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { VideoPlayer } from './VideoPlayer';

const SOURCES = ['library', 'camera'] as const;
const GLYPHS = {
  photo: { library: 'image-multiple-outline', camera: 'camera-outline' },
  video: { library: 'filmstrip', camera: 'video-outline' },
} as const;

export function MediaChoiceField({ choice }: { choice: MediaChoice }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { uris, mediaType } = choice;
  const addable = MEDIA_TYPES.filter(choice.canAdd);
  const hint = t('feed.compose.limits', {
    photos: LIMITS.postPhotos,
    seconds: LIMITS.videoSeconds,
  });

  return (
    <View style={styles.field}>
      {uris.length > 0 && (
        <View style={styles.grid}>
          {uris.map((uri, index) => (
            <View
              key={index}
              style={[
                styles.tile,
                mediaType === 'video' && styles.wide,
                { backgroundColor: palette.fill },
              ]}
            >
              {mediaType === 'video' ? (
                <VideoPlayer uri={uri} />
              ) : (
                <Image
                  source={uri}
                  accessibilityLabel={t('feed.photo', { number: index + 1, total: uris.length })}
                  style={StyleSheet.absoluteFill}
                />
              )}
              <View style={[styles.disc, { backgroundColor: palette.card }]} />
              <GlyphButton
                glyph="close"
                glyphSize={16}
                tone="text"
                label={t(`feed.compose.remove.${mediaType}`, { number: index + 1 })}
                onPress={() => choice.remove(index)}
                style={styles.remove}
              />
            </View>
          ))}
        </View>
      )}
      {choice.isPicking && <LoadingView />}
      {!choice.isPicking && addable.length > 0 && (
        <ListGroup footer={hint}>
          {addable.flatMap((type) =>
            SOURCES.map((source) => (
              <ListRow
                key={type + source}
                glyph={GLYPHS[type][source]}
                tone="blue"
                label={t(`feed.compose.add.${type}.${source}`)}
                onPress={() => choice.add(type, source)}
              />
            )),
          )}
        </ListGroup>
      )}
      <ProblemText problem={choice.problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { width: '31.4%', aspectRatio: 1, borderRadius: corner.card, overflow: 'hidden' },
  wide: { width: '100%', aspectRatio: 4 / 3 },
  disc: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 26,
    height: 26,
    borderRadius: corner.round,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
});
