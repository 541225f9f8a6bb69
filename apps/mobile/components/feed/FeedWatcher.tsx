import type { ReactNode } from 'react';

export function FeedWatcher(): ReactNode {
  return null;
}
