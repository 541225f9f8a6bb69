import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RetryOrDiscard } from '@/components/outbox/RetryOrDiscard';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { ProblemText } from '@/components/ui/ProblemText';
import { discardQueuedPost } from '@/hooks/feed/feed-actions';
import { useKeptFile } from '@/hooks/feed/use-kept-file';
import type { QueuedPost } from '@/lib/feed/send-post';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { useUploadProgress } from '@/stores/upload-progress-store';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

/** A post that is still `uploading`: how far it has got, or why it has stopped. */
export function UploadCard({ write }: { write: QueuedWrite<QueuedPost> }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, caption, mediaType, fileNames } = write.input;
  const share = useUploadProgress((shares) => shares[id]);
  const preview = useKeptFile(mediaType === 'photo' ? fileNames[0] : undefined);
  const failure = share === undefined ? write.failure : undefined;
  const idleTitle = t(failure ? 'feed.upload.failed' : 'feed.upload.waiting');

  return (
    <Panel padded role="group" aria-label={t('feed.upload.name')} style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.preview, { backgroundColor: palette.fill }]}>
          <Glyph
            name={mediaType === 'photo' ? 'image-outline' : 'video-outline'}
            tone="secondary"
          />
          {preview && (
            <Image source={preview} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View style={styles.grow}>
          <AppText strong>
            {share === undefined
              ? idleTitle
              : t('feed.upload.progress', { percent: Math.round(share * 100) })}
          </AppText>
          {caption ? (
            <AppText
              variant="footnote"
              tone="secondary"
              selectable
              numberOfLines={write.isRefused ? undefined : 2}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      {share !== undefined && (
        <View>
          <ProgressBar aria-label={t('feed.upload.name')} progress={share} style={styles.bar} />
        </View>
      )}
      <ProblemText problem={failure?.message} />
      <RetryOrDiscard
        writeId={write.id}
        mayRetry={failure !== undefined}
        question={t('feed.upload.confirmDiscard')}
        discard={() => discardQueuedPost(write)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  preview: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    overflow: 'hidden',
  },
  bar: { borderRadius: corner.round },
});
