import type { ReactNode } from 'react';

export function ModerationSection(): ReactNode {
  return null;
}
