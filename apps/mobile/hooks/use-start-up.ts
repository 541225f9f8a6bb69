import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { watchConnectivity } from '@/lib/device/connectivity';
import { loadOutbox } from '@/lib/outbox/queue';
import { keptStoresLoaded } from '@/lib/storage/kept-store';
import { FONTS } from '@/theme/fonts';

/** Whether the fonts and what the device holds have been read. It needs no network. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasStorage, setHasStorage] = useState(false);
  useEffect(() => {
    watchConnectivity();
    void Promise.allSettled([keptStoresLoaded(), loadOutbox()]).then(() => setHasStorage(true));
  }, []);
  return hasStorage && (hasFonts || fontError !== null || Platform.OS === 'web');
}
