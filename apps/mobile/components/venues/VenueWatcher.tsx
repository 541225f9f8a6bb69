import type { ReactNode } from 'react';
import { useAreaKeeping } from '@/hooks/venues/use-area-keeping';

export function VenueWatcher(): ReactNode {
  useAreaKeeping();
  return null;
}
