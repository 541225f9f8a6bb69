import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { panned } from '@/lib/map/camera';
import type { GroundProps } from './ground-props';

/** A shorter drag is a tap. */
const LEAST_DRAG = 4;

/** No streets: only a surface to drag. The buttons zoom it. */
export function PlainGround({ view, isStill, holder, onPassing, onMove }: GroundProps): ReactNode {
  const surface = useRef<HTMLDivElement>(null);

  const follow = useEffectEvent((start: PointerEvent, now: PointerEvent) => {
    const [right, down] = [now.clientX - start.clientX, now.clientY - start.clientY];
    const camera = Math.hypot(right, down) >= LEAST_DRAG ? panned(view, right, down) : undefined;
    if (now.type === 'pointermove') return onPassing(camera);
    onPassing(undefined);
    if (camera && now.type === 'pointerup') onMove(camera);
  });

  useEffect(() => {
    const element = surface.current;
    if (!element) return;
    element.append(holder);
    let drag: AbortController | undefined;
    function begin(start: PointerEvent): void {
      if (!start.isPrimary) return;
      drag = new AbortController();
      const listener = (now: PointerEvent): void => {
        if (now.pointerId !== start.pointerId) return;
        if (now.type !== 'pointermove') drag?.abort();
        follow(start, now);
      };
      for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const) {
        window.addEventListener(type, listener, { signal: drag.signal });
      }
    }
    if (!isStill) element.addEventListener('pointerdown', begin);
    return () => {
      element.removeEventListener('pointerdown', begin);
      drag?.abort();
    };
  }, [holder, isStill]);

  return (
    <div
      ref={surface}
      style={{
        position: 'absolute',
        inset: 0,
        touchAction: isStill ? 'auto' : 'none',
        userSelect: 'none',
      }}
    />
  );
}
