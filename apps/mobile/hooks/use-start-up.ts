import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { watchConnectivity } from '@/lib/device/connectivity';
import { loadOutbox } from '@/lib/outbox/queue';
import { memberStoresLoaded } from '@/lib/storage/member-store';

/** Whether the fonts and what the device holds have been read. It needs no network. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const [hasStorage, setHasStorage] = useState(false);
  useEffect(() => {
    watchConnectivity();
    void Promise.allSettled([memberStoresLoaded(), loadOutbox()]).then(() => setHasStorage(true));
  }, []);
  return hasStorage && (hasFonts || fontError !== null || Platform.OS === 'web');
}
