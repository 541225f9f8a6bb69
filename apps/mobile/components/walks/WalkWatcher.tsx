import type { ReactNode } from 'react';

export function WalkWatcher(): ReactNode {
  return null;
}
