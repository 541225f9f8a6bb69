import type { ReactNode } from 'react';
import { EmergencyList } from '@/components/venues/EmergencyList';

export function EmergencyScreen(): ReactNode {
  return <EmergencyList />;
}
