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

/**
 * Keeps `area` in view until the member moves the map, and again once `areaKey` changes. A move
 * aside lasts only as long as the area itself.
 */
export function useCamera(area: MapArea, size: Size, areaKey = ''): Steering {
  const [move, setMove] = useState<{ camera: Camera; key: string; isByMember: boolean }>();
  const keyOf = (isByMember: boolean): string =>
    isByMember ? areaKey : JSON.stringify([areaKey, area]);
  if (move && move.key !== keyOf(move.isByMember)) setMove(undefined);
  const { centre, zoom } = move?.camera ?? cameraOver(area, size);
  const hasMoved = move?.isByMember ?? false;
  return {
    view: { centre, zoom, ...size },
    hasMoved,
    moveTo(camera, how) {
      const isByMember = hasMoved || !how?.isAside;
      setMove({ camera, key: keyOf(isByMember), isByMember });
    },
    recentre: () => setMove(undefined),
  };
}
