import type { ReactNode } from 'react';

export function OwnPostsSection(): ReactNode {
  return null;
}
