import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStreets } from '@/hooks/map/use-streets';
import type { Camera } from '@/lib/map/camera';
import { lazyScreen } from '@/navigation/lazy-screen';
import { mapColours } from '@/theme/map-colours';
import { usePalette } from '@/theme/use-palette';
import type { GroundProps, StreetGroundProps } from './browser/ground-props';
import { GroundNotes } from './browser/GroundNotes';
import { MarkLayer } from './browser/MarkLayer';
import { PlainGround } from './browser/PlainGround';
import type { CanvasProps } from './canvas-props';

// MapLibre is large, so the pins do not wait for it.
const StreetGround = lazyScreen<StreetGroundProps>(
  async () => (await import('./browser/StreetGround')).StreetGround,
);

function createHolder(): HTMLElement {
  const holder = document.createElement('div');
  holder.style.cssText = 'position: absolute; inset: 0; pointer-events: none';
  return holder;
}

/**
 * The browser's map. Marks are part of the page, over a ground that MapLibre draws. Until it has
 * loaded, and without WebGL, a plain ground takes the drags in its place.
 */
export function MapCanvas(props: CanvasProps): ReactNode {
  const { view, isStill, marks, coveredBottom, onPressGround, onMove } = props;
  const colours = mapColours(usePalette());
  const { tiles, lack, ...origin } = useStreets(view, props.withSample);
  const [drawing, setDrawing] = useState<'waiting' | 'streets' | 'noWebGl'>('waiting');
  const [hasGaps, setHasGaps] = useState(false);
  const [passing, setPassing] = useState<Camera>();
  // It moves into whichever ground takes the drags, so that a drag can begin on a pin.
  const [holder] = useState(createHolder);
  const ground: GroundProps = { view, isStill, holder, onPassing: setPassing, onMove };
  const hasStreets = tiles !== undefined && drawing === 'streets';
  const gaps = hasGaps ? 'unreachable' : undefined;

  return (
    <div
      onClick={onPressGround}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        isolation: 'isolate',
        background: colours.ground,
      }}
    >
      {tiles && drawing !== 'noWebGl' && (
        <StreetGround
          {...ground}
          tiles={tiles}
          marks={marks}
          onStart={setDrawing}
          onGaps={setHasGaps}
        />
      )}
      {!hasStreets && <PlainGround {...ground} />}
      {createPortal(<MarkLayer {...props} view={{ ...view, ...passing }} />, holder)}
      <GroundNotes
        view={view}
        bottom={coveredBottom}
        lack={lack ?? (drawing === 'noWebGl' ? drawing : gaps)}
        {...origin}
      />
    </div>
  );
}
