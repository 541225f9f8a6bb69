import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './stack-routes';

/** For navigating from outside a screen, as when a queued write is answered. */
export const navigationRef = createNavigationContainerRef<RootParams>();
