import { useNavigation } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { superviseRecording } from '@/lib/walks/supervisor';
import { useLiveWalk } from '@/stores/live-walk-store';
import { showToast } from '@/stores/toast-store';

const AWAKE_TAG = 'walk';

/** A browser may refuse, as it does on plain HTTP; the notice on the walk's screen still holds. */
function keepScreenAwake(): () => void {
  const activation = activateKeepAwakeAsync(AWAKE_TAG);
  activation.catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => undefined);
}

/** Keeps a walk going on every screen, and tells the member what became of it while they were away. */
export function WalkWatcher(): ReactNode {
  const navigation = useNavigation();
  useEffect(() => superviseRecording(() => showToast(t('walks.background.wasPaused'))), []);

  const needsScreen = useLiveWalk(
    ({ walk }) => walk?.pausedBy === null && !walk.tracksInBackground,
  );
  useEffect(() => (needsScreen ? keepScreenAwake() : undefined), [needsScreen]);

  const wasInterrupted = useLiveWalk(({ walk }) => walk?.pausedBy === 'interrupted');
  useEffect(() => {
    if (wasInterrupted) navigation.navigate('ActiveWalk');
  }, [wasInterrupted, navigation]);

  const overdue = useLiveWalk((live) => live.overdue);
  useEffect(() => {
    if (overdue) showToast(t(`walks.overdue.${overdue}`));
  }, [overdue]);
  return null;
}
