import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme/tokens';

function Playback({ uri, onFailure }: { uri: string; onFailure: () => void }): ReactNode {
  const { t } = useTranslation();
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (created) => {
    created.muted = true;
    created.loop = true;
    // On an iPhone the default is `doNotMix`, whatever the types say, and stops the member's music.
    created.audioMixingMode = 'auto';
  });
  useEffect(() => {
    const listener = player.addListener('statusChange', ({ status }) => {
      // A browser that lacks the picture's codec plays the sound alone, and reports nothing.
      const isBlind = status === 'readyToPlay' && view.current?.nativeRef.current?.videoWidth === 0;
      if (status === 'error' || isBlind) onFailure();
    });
    return () => listener.remove();
  }, [player, onFailure]);
  // In the browser a player can start only once its view is there.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      ref={view}
      player={player}
      aria-label={t('feed.video.name')}
      playsInline
      style={styles.fill}
    />
  );
}

/** Fills its parent, and plays without sound until the member turns it on. */
export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string>();
  if (failedUri !== uri) return <Playback uri={uri} onFailure={() => setFailedUri(uri)} />;
  return (
    <View style={[styles.fill, styles.failure]}>
      <AppText role="status" variant="detail" centred>
        {t('feed.video.unplayable')}
      </AppText>
      <ActionButton
        look="plain"
        isCompact
        label={t('common.retry')}
        onPress={() => setFailedUri(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  failure: { justifyContent: 'center', padding: space.xl },
});
