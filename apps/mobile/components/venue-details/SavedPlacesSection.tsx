import type { ReactNode } from 'react';

export function SavedPlacesSection(): ReactNode {
  return null;
}
