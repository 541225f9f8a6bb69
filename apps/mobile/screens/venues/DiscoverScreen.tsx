import type { ReactNode } from 'react';

export function DiscoverScreen(): ReactNode {
  return null;
}
