import type { LatLon } from '@pet-friends/core/distance';
import type { CSSProperties, ReactNode } from 'react';
import { boxOf, type CanvasProps, type Mark } from '@/components/map/canvas-props';
import { MarkBox, OUTLINE_WIDTH, ROUTE_WIDTH } from '@/components/map/MapMarks';
import { toScreen, type Viewport } from '@/lib/map/camera';
import { usePalette } from '@/theme/use-palette';

const BARE_BUTTON: CSSProperties = {
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

function PlacedMark({ mark, view }: { mark: Mark; view: Viewport }): ReactNode {
  const { label, onPress, layer, hangsBy } = mark;
  const box = boxOf(mark);
  const { x, y } = toScreen(view, mark);
  const [left, top] = [x - box.width / 2, hangsBy ? y : y - box.height / 2];
  const style: CSSProperties = {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: layer,
    transform: `translate(${left}px, ${top}px)`,
  };
  const content = <MarkBox {...box}>{mark.view}</MarkBox>;
  if (!onPress) {
    return (
      <div role={label && 'img'} aria-label={label} aria-hidden={!label} style={style}>
        {content}
      </div>
    );
  }
  const isInView = x >= 0 && x <= view.width && y >= 0 && y <= view.height;
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      tabIndex={isInView ? 0 : -1}
      style={{ ...style, ...BARE_BUTTON }}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
    >
      {content}
    </button>
  );
}

function toPath(view: Viewport, lines: LatLon[][]): string {
  const points = (line: LatLon[]): string[] =>
    line.map((at) => toScreen(view, at)).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return lines.map((line) => `M${points(line).join(' ')}`).join('');
}

/** Outlines, the route and the marks, where they are at this instant. It needs no WebGL. */
export function MarkLayer({ view, marks, lines, outlines }: CanvasProps): ReactNode {
  const palette = usePalette();
  const route = toPath(view, lines);
  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'clip', isolation: 'isolate' }}>
      <svg
        aria-hidden
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path
          data-testid="outlines"
          d={toPath(view, outlines)}
          fill={palette.green}
          fillOpacity={0.08}
          fillRule="evenodd"
          stroke={palette.green}
          strokeOpacity={0.7}
          strokeWidth={OUTLINE_WIDTH}
        />
        <path d={route} stroke={palette.card} strokeWidth={ROUTE_WIDTH + 3} />
        <path data-testid="route" d={route} stroke={palette.blue} strokeWidth={ROUTE_WIDTH} />
      </svg>
      {marks.map((mark) => (
        <PlacedMark key={mark.key} mark={mark} view={view} />
      ))}
    </div>
  );
}
