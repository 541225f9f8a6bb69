import { SECOND_MS } from '@pet-friends/core/time';
import { movingSeconds } from '@pet-friends/core/walk-measure';
import { advanced, type Recording } from '@pet-friends/core/walk-recording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/use-now';
import { wrapUp } from '@/hooks/walks/walk-actions';
import { pauseRecording, resumeRecording } from '@/lib/walks/recorder';
import { space } from '@/theme/tokens';
import { WalkCompany } from './WalkCompany';
import { WalkMetrics } from './WalkMetrics';

// Often enough that the timer never seems to skip a second.
const TICK_MS = SECOND_MS / 2;

function TickingMetrics({ walk, metres }: { walk: Recording; metres: number }): ReactNode {
  const now = useNow(TICK_MS);
  return <WalkMetrics seconds={movingSeconds(advanced(walk, now).stretches)} metres={metres} />;
}

export function LiveWalkControls({ walk, metres }: { walk: Recording; metres: number }): ReactNode {
  const { t } = useTranslation();
  const isPaused = walk.pausedBy !== null;
  return (
    <View style={styles.controls}>
      <WalkCompany dogIds={walk.dogIds}>
        {isPaused ? (
          <Pill glyph="pause" tone="orange" label={t('walks.paused')} />
        ) : (
          <Pill glyph="record" tone="green" label={t('walks.recording')} />
        )}
      </WalkCompany>
      <TickingMetrics walk={walk} metres={metres} />
      <View style={styles.buttons}>
        <ActionButton
          {...(isPaused
            ? { tone: 'green', glyph: 'play', label: t('walks.resume'), onPress: resumeRecording }
            : { look: 'quiet', glyph: 'pause', label: t('walks.pause'), onPress: pauseRecording })}
          style={styles.button}
        />
        <ActionButton
          look={isPaused ? 'quiet' : 'filled'}
          tone="red"
          glyph="stop"
          label={t('walks.finish')}
          onPress={wrapUp}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.lg },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
