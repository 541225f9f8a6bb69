import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { superviseRecording } from '@/lib/walks/supervisor';
import { useLiveWalk } from '@/stores/live-walk-store';
import { showToast } from '@/stores/toast-store';

/** Keeps a walk going on every screen, and tells the member what became of it while they were away. */
export function WalkWatcher(): ReactNode {
  const navigation = useNavigation();
  useEffect(() => superviseRecording(() => showToast(t('walks.background.wasPaused'))), []);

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
