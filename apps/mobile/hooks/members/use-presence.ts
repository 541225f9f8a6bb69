import { snapToGrid } from '@pet-friends/core/grid';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/use-online';
import { deviceTimeZone } from '@/lib/device/time-zone';
import { locate, useDevicePosition } from '@/stores/position-store';
import { saveProfile } from './use-own-profile';

/** Keeps the position fresh, and tells the server the member's grid cell and time zone. */
export function usePresence(): void {
  useEffect(() => {
    void locate('quiet');
    return focusManager.subscribe((isFocused) => isFocused && void locate('quiet'));
  }, []);

  const position = useDevicePosition((device) => device.position);
  const { lat, lon } = position ? snapToGrid(position) : {};
  const isOnline = useOnline();
  useEffect(() => {
    // A failure needs no telling: the next start, move or reconnection sends it again.
    if (isOnline) saveProfile({ lat, lon, timeZone: deviceTimeZone() }).catch(() => undefined);
  }, [lat, lon, isOnline]);
}
