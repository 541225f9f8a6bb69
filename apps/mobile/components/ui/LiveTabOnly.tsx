import type { PropsWithChildren, ReactNode } from 'react';

/** A phone runs the app only once. */
export function LiveTabOnly({ children }: PropsWithChildren): ReactNode {
  return children;
}
