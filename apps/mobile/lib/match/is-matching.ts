import { navigationRef } from '@/navigation/navigation-ref';

/** Whether the member is on a screen where they like and pass dogs. */
export function isMatching(): boolean {
  return ['Match', 'Admirers'].includes(navigationRef.getCurrentRoute()?.name ?? '');
}
