import { metresBetween } from '@pet-friends/core/distance';
import fc from 'fast-check';
import { boxInView, cameraOver, meetsBounds, toGround, toScreen } from './camera';
import { groupCrowded, PIN_GAP, withRoom } from './crowding';

const SIZE = { width: 390, height: 600 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const centres = fc.record({ lat: between(-70, 70), lon: between(-180, 180) });
const views = fc
  .record({ centre: centres, zoom: between(5, 19) })
  .map((camera) => ({ ...camera, ...SIZE }));
const points = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const holds = <Values>(property: fc.IProperty<Values>) => fc.assert(property, { seed: 7 });

test('a point on the screen is found again from its ground, anywhere on the globe', () => {
  holds(
    fc.property(views, points, (view, { x, y }) => {
      expect(toScreen(view, toGround(view, { x, y }))).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
  );
});

test("an area fills the map's shorter side", () => {
  holds(
    fc.property(centres, between(100, 20_000), (centre, radiusM) => {
      const edge = toGround(
        { ...cameraOver({ centre, radiusM }, SIZE), ...SIZE },
        { x: 0, y: 300 },
      );
      expect(metresBetween(centre, edge) / radiusM).toBeCloseTo(1);
    }),
  );
});

test('a view across longitude 180 meets what lies on either side of it, and nothing else', () => {
  const box = boxInView({ centre: { lat: -17, lon: 180 }, zoom: 9, ...SIZE });
  const meets = (west: number) => meetsBounds(box, [west, -18, west + 1, -16]);
  expect([179, -180, 0].map(meets)).toEqual([true, true, false]);
});

test('in a crowd, each venue is in exactly one group, and no group hides another', () => {
  holds(
    fc.property(views, fc.array(points, { maxLength: 200, size: 'max' }), (view, spots) => {
      const crowd = spots.map((spot) => ({ ...toGround(view, spot), count: 1 }));
      const groups = groupCrowded(view, crowd);
      expect([groups.flat().length, new Set(groups.flat()).size]).toEqual([
        crowd.length,
        crowd.length,
      ]);
      const drawn = groups.map(([first]) => toScreen(view, first!));
      const gaps = drawn.flatMap((a, i) =>
        drawn.slice(0, i).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PIN_GAP);
    }),
  );
});

test('a name gives way to pins and to earlier names', () => {
  const at = (x: number) => ({ x, y: 0, width: 50, height: 13 });
  expect(withRoom([0, 40, 60, 120], at, [at(150)])).toEqual([0, 60]);
});
