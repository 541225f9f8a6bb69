import { useState } from 'react';
import { cameraOver, type Camera, type Size, type Viewport } from '@/lib/map/camera';
import type { MapArea } from '@/lib/map/geometry';

interface Steering {
  view: Viewport;
  /** The member has taken the map away from its area. */
  hasMoved: boolean;
  /** `isAside` is for a move that only makes room, and that the member did not ask for. */
  moveTo: (camera: Camera, how?: { isAside: boolean }) => void;
  recentre: () => void;
}

/** Keeps `area` in view until the member moves the map, and again once `areaKey` changes. */
export function useCamera(area: MapArea, size: Size, areaKey = ''): Steering {
  const [move, setMove] = useState<{ camera: Camera; areaKey: string; isByMember: boolean }>();
  if (move && move.areaKey !== areaKey) setMove(undefined);
  const { centre, zoom } = move?.camera ?? cameraOver(area, size);
  const hasMoved = move?.isByMember ?? false;
  return {
    view: { centre, zoom, ...size },
    hasMoved,
    moveTo: (camera, how) => setMove({ camera, areaKey, isByMember: hasMoved || !how?.isAside }),
    recentre: () => setMove(undefined),
  };
}
