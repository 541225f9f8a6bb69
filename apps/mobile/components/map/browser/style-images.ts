import CODE_POINTS from '@/assets/glyphs.json';
import { DOG_AREA_GLYPHS } from '@/components/map/map-glyphs';
import type { GlyphName } from '@/components/ui/Glyph';
import type { MapColours } from '@/theme/map-colours';

export const IMAGE_SCALE = 2;

type Pen = CanvasRenderingContext2D;

function picture(side: number, draw: (pen: Pen) => void): ImageData {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = side * IMAGE_SCALE;
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as Pen;
  pen.scale(IMAGE_SCALE, IMAGE_SCALE);
  draw(pen);
  return pen.getImageData(0, 0, canvas.width, canvas.height);
}

function stamp(pen: Pen, glyph: GlyphName, colour: string, at: number): void {
  Object.assign(pen, { font: '10px Glyphs', textAlign: 'center', textBaseline: 'middle' });
  pen.fillStyle = colour;
  pen.fillText(String.fromCodePoint(CODE_POINTS[glyph]), at, at);
}

/** The pictures that the style names, drawn here so that none is fetched. */
export function styleImages(colours: MapColours): Record<string, ImageData> {
  const { dogAreas, names, ground } = colours;
  const patterns = Object.entries(DOG_AREA_GLYPHS).map(([kind, glyph]) => [
    kind,
    picture(32, (pen) => {
      pen.globalAlpha = 0.5;
      for (const at of [8, 24]) stamp(pen, glyph, dogAreas[kind as keyof typeof dogAreas].ink, at);
    }),
  ]);
  const station = picture(14, (pen) => {
    pen.fillStyle = names.station;
    pen.roundRect(0, 0, 14, 14, 3.5);
    pen.fill();
    stamp(pen, 'train', ground, 7);
  });
  const hatching = picture(8, (pen) => {
    Object.assign(pen, { fillStyle: colours.unmapped, strokeStyle: colours.hatching });
    pen.fillRect(0, 0, 8, 8);
    pen.stroke(new Path2D('M-2 6 6-2M2 10 10 2'));
  });
  return { ...Object.fromEntries(patterns), station, hatching, blank: picture(1, () => undefined) };
}
