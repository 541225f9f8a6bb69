import { MEDIA_TYPES } from '@pet-friends/contracts/media';
import { LIMITS } from '@pet-friends/core/limits';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RemovableTile, TileGrid } from '@/components/ui/MediaTiles';
import { ProblemText } from '@/components/ui/ProblemText';
import { LoadingView } from '@/components/ui/StatusViews';
import type { MediaChoice } from '@/hooks/feed/use-media-choice';
import { RECORDING_SECONDS } from '@/lib/feed/pick-video';
import { space } from '@/theme/tokens';
import { VideoPlayer } from './VideoPlayer';

const SOURCES = ['library', 'camera'] as const;
const GLYPHS = {
  photo: { library: 'image-multiple-outline', camera: 'camera-outline' },
  video: { library: 'filmstrip', camera: 'video-outline' },
} as const;

export function MediaChoiceField({ choice }: { choice: MediaChoice }): ReactNode {
  const { t } = useTranslation();
  const { uris, mediaType } = choice;
  const addable = MEDIA_TYPES.filter(choice.canAdd);
  const hint = t('feed.compose.limits', {
    photos: LIMITS.postPhotos,
    seconds: LIMITS.videoSeconds,
  });

  return (
    <View style={styles.field}>
      {uris.length > 0 && (
        <TileGrid>
          {uris.map((uri, index) => (
            <RemovableTile
              key={index}
              isWide={mediaType === 'video'}
              removeLabel={t(`feed.compose.remove.${mediaType}`, { number: index + 1 })}
              onRemove={() => choice.remove(index)}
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
            </RemovableTile>
          ))}
        </TileGrid>
      )}
      {choice.isPicking && <LoadingView waitsForMember />}
      {!choice.isPicking && addable.length > 0 && (
        <ListGroup footer={hint}>
          {addable.flatMap((type) =>
            SOURCES.map((source) => (
              <ListRow
                key={type + source}
                glyph={GLYPHS[type][source]}
                tone="blue"
                label={t(`feed.compose.add.${type}.${source}`)}
                detail={
                  type === 'video' && source === 'camera' && RECORDING_SECONDS < LIMITS.videoSeconds
                    ? t('feed.compose.recording', { seconds: RECORDING_SECONDS })
                    : undefined
                }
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
});
