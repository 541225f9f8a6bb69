import type { ReactNode } from 'react';
import { EmergencyList } from '@/components/venues/EmergencyList';
import { WhereNeeded } from '@/components/venues/WhereNeeded';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useOrigin } from '@/hooks/venues/use-origin';

/** An emergency is where the member is, whichever city they were planning for. */
export function EmergencyScreen(): ReactNode {
  const here = useWhereabouts();
  const origin = useOrigin();
  const position = here.position ?? origin.position;
  return position ? <EmergencyList position={position} /> : <WhereNeeded />;
}
