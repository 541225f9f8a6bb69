import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Fills its parent, and plays without sound until the member turns it on. */
export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri, (created) => {
    created.muted = true;
    created.loop = true;
  });
  // In the browser a player can start only once its view is there.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView player={player} aria-label={t('feed.video.name')} playsInline style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
