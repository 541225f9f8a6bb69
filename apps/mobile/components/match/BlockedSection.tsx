import type { ReactNode } from 'react';

export function BlockedSection(): ReactNode {
  return null;
}
