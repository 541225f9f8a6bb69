import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/lib/server-address';

/** Tells the query cache, and through it the rest of the app, when the link or the app returns. */
export function watchConnectivity(): void {
  // NetInfo would otherwise probe an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    // With its database down the server says 503, and still answers searches.
    reachabilityTest: async ({ ok, status }) => ok || status === 503,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
