import { useFonts } from 'expo-font';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { resumeRevoking } from '@/lib/account/ended-tokens';
import { watchConnectivity } from '@/lib/device/connectivity';
import { watchForUpdate } from '@/lib/device/updates';
import { loadOutbox } from '@/lib/outbox/queue';
import { keptStoresLoaded } from '@/lib/storage/kept-store';
import { useLiveWalk } from '@/stores/live-walk-store';
import { showToast } from '@/stores/toast-store';
import { FONTS } from '@/theme/fonts';

/** Loading it restarts the app, which would pause a walk. */
function offerUpdate(load: () => void): void {
  if (useLiveWalk.getState().walk?.pausedBy === null) return;
  showToast(t('settings.update.ready'), { label: t('settings.update.load'), onPress: load });
}

/** Whether the fonts and what the device holds have been read. It needs no network. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasStorage, setHasStorage] = useState(false);
  useEffect(resumeRevoking, []);
  useEffect(() => {
    watchConnectivity();
    watchForUpdate(offerUpdate);
    void Promise.allSettled([keptStoresLoaded(), loadOutbox()]).then(() => setHasStorage(true));
  }, []);
  return hasStorage && (hasFonts || fontError !== null || Platform.OS === 'web');
}
