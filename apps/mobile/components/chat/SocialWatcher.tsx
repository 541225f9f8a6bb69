import type { ReactNode } from 'react';

export function SocialWatcher(): ReactNode {
  return null;
}
