import type { PropsWithChildren, ReactNode } from 'react';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { usePreferences } from '@/stores/preference-store';

/** Distances are plain text wherever they stand, so a change of unit draws each screen afresh. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const unit = usePreferences((preferences) => preferences.unit);
  return <CrashBoundary key={unit}>{children}</CrashBoundary>;
}
