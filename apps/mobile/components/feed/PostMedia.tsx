import type { MediaType } from '@pet-friends/contracts/media';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { useMediaUrl } from '@/stores/media-pass-store';
import { usePalette } from '@/theme/use-palette';
import { PhotoPager } from './PhotoPager';
import { VideoPlayer } from './VideoPlayer';

const TALLEST = 4 / 5;
const WIDEST = 2;

interface PostMediaProps {
  media: { mediaKeys: string[]; mediaType: MediaType; aspectRatio: number };
  /** Starts a video unasked. A phone has only a few decoders, so the others get no player. */
  isInView?: boolean;
  isUncropped?: boolean;
}

export function PostMedia({
  media,
  isInView = false,
  isUncropped = false,
}: PostMediaProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const [isAskedFor, setIsAskedFor] = useState(false);
  if (isAskedFor && isInView) setIsAskedFor(false);
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, media.aspectRatio));
  const [first = ''] = media.mediaKeys;
  const videoUrl = useMediaUrl(first);

  const video =
    isFocused && (isInView || isAskedFor) ? (
      <VideoPlayer uri={videoUrl} />
    ) : (
      <Tappable
        aria-label={t('feed.video.play')}
        onPress={() => setIsAskedFor(true)}
        style={styles.poster}
      >
        <Glyph name="play-circle" size={56} tone="secondary" />
      </Tappable>
    );
  return (
    <View style={{ aspectRatio, backgroundColor: palette.fill }}>
      {media.mediaType === 'photo' ? (
        <PhotoPager mediaKeys={media.mediaKeys} fit={isUncropped ? 'contain' : 'cover'} />
      ) : (
        video
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
