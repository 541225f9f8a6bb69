import { useIsFetching } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { preloadScreens } from './lazy-screen';

const LULL_MS = 1500;

/** Fetches the other screens' code in a lull, so that it never competes with the first results. */
export function ScreenPreloader(): ReactNode {
  const isBusy = useIsFetching() > 0;
  useEffect(() => {
    if (isBusy) return;
    const timer = setTimeout(preloadScreens, LULL_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);
  return null;
}
