import type { ComponentType } from 'react';

export async function importMapScreen(): Promise<ComponentType> {
  return (await import('@/screens/map/MapScreen')).MapScreen;
}
