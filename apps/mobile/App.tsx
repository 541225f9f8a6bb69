import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LiveTabOnly } from '@/components/ui/LiveTabOnly';
import { PhoneFrame } from '@/components/ui/PhoneFrame';
import { useStartUp } from '@/hooks/use-start-up';
import { offlineCacheOptions } from '@/lib/api/offline-cache';
import { queryClient } from '@/lib/api/query-client';
import { Navigation } from '@/navigation/Navigation';

export function App(): ReactNode {
  const isReady = useStartUp();
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={offlineCacheOptions}>
        <StatusBar style="auto" />
        <PhoneFrame>
          <LiveTabOnly>{isReady && <Navigation />}</LiveTabOnly>
        </PhoneFrame>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
