import { useEffect, useState } from 'react';

/** Whether the same thing has been awaited for too long. */
export function useIsOverdue(awaited: string | null, patienceMs: number): boolean {
  const [overdue, setOverdue] = useState<string>();
  useEffect(() => {
    if (awaited === null) return;
    const timer = setTimeout(setOverdue, patienceMs, awaited);
    return () => {
      clearTimeout(timer);
      setOverdue(undefined);
    };
  }, [awaited, patienceMs]);
  return overdue === awaited;
}
