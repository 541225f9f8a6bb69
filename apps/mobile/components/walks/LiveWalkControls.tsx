import { SECOND_MS } from '@pet-friends/core/time';
import { movingSeconds, SHORTEST_WALK_SEC } from '@pet-friends/core/walk-measure';
import { advanced, type Recording } from '@pet-friends/core/walk-recording';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/use-now';
import { wrapUp } from '@/hooks/walks/walk-actions';
import { pauseRecording, resumeRecording } from '@/lib/walks/recorder';
import { holdTaps } from '@/stores/tap-store';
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
  const [isFinishing, setIsFinishing] = useState(false);

  function finish(): void {
    holdTaps();
    if (movingSeconds(advanced(walk, Date.now()).stretches) < SHORTEST_WALK_SEC)
      void wrapUp('save');
    else setIsFinishing(true);
  }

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
          onPress={finish}
          style={styles.button}
        />
      </View>
      {isFinishing && (
        <Sheet title={t('walks.finishing.title')} onClose={() => setIsFinishing(false)}>
          <ActionButton
            tone="green"
            label={t('walks.finishing.save')}
            onPress={() => wrapUp('save')}
          />
          <ActionButton
            look="quiet"
            tone="red"
            label={t('walks.finishing.discard')}
            onPress={() => wrapUp('discard')}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.lg },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
