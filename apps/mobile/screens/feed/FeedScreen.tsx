import type { ReactNode } from 'react';

export function FeedScreen(): ReactNode {
  return null;
}
