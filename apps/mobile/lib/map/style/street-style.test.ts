import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { TILE_LAYERS, type Bounds } from '@pet-friends/core/map-tiles';
import { mapColours } from '@/theme/map-colours';
import { streetStyle } from './street-style';

const address = 'http://{s}.server.test/{z}/{x}/{y}';
const extracts: Bounds[] = [[16.3, 48.1, 16.4, 48.3]];

describe.each([false, true])('dark: %s', (isDark) => {
  test.each(['vector', 'raster'] as const)('the style for %s tiles is valid', (format) => {
    expect(
      validateStyleMin(streetStyle({ format, address, extracts }, mapColours({ isDark }))),
    ).toEqual([]);
  });
});

test('every layer of the tiles is drawn', () => {
  const { layers } = streetStyle(
    { format: 'vector', address, extracts },
    mapColours({ isDark: false }),
  );
  const drawn = layers.flatMap((layer) => ('source-layer' in layer ? layer['source-layer'] : []));
  expect(new Set(drawn)).toEqual(new Set(Object.keys(TILE_LAYERS)));
});
