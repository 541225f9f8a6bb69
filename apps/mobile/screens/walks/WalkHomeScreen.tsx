import type { ReactNode } from 'react';

export function WalkHomeScreen(): ReactNode {
  return null;
}
