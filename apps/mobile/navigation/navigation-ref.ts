import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './stack-routes';

/** For navigating from outside a screen, as when a queued write is answered. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** Whether the member is on a screen where they like and pass dogs. */
export function isMatching(): boolean {
  return ['Match', 'Admirers'].includes(navigationRef.getCurrentRoute()?.name ?? '');
}
