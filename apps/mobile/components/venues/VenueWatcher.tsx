import type { ReactNode } from 'react';

export function VenueWatcher(): ReactNode {
  return null;
}
