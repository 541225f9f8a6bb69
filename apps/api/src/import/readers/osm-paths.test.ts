import { expect, onTestFinished, test } from 'vitest';
import { openScratch } from '../scratch';
import type { Path } from './osm-element';
import { createPathStore, type PathStore } from './osm-paths';

const IDS = Array.from({ length: 2000 }, (_, at) => 2 * at - 10);

function pathOf(id: number): Path {
  const rest: Path = id % 3 === 0 ? [undefined, [-179.9999999, id / 100]] : [];
  return [[id / 1000, id / 1e7], ...rest];
}

function openStore(cacheBytes: number): PathStore {
  const scratch = openScratch();
  onTestFinished(() => void scratch.close());
  return createPathStore(scratch, 'ways', cacheBytes);
}

test.each([
  ['all pages', 1e6],
  ['one page', 20_000],
  ['less than a page', 100],
])('paths come back in any order, with memory for %s', (_room, cacheBytes) => {
  const store = openStore(cacheBytes);
  for (const id of IDS) {
    store.put(id, pathOf(id));
    expect(store.get(id)).toEqual(pathOf(id));
  }
  const scattered = IDS.map((_, at) => IDS[(at * 777) % IDS.length]!);
  for (const ids of [IDS, IDS.toReversed(), scattered]) {
    expect(ids.map(store.get)).toEqual(ids.map(pathOf));
    expect(ids.map(store.pointOf)).toEqual(ids.map((id) => pathOf(id)[0]));
  }
  const unknown = [...IDS.map((id) => id + 1), -11, Infinity, NaN];
  expect(unknown.filter(store.get)).toEqual([]);
});

test('an id that comes out of order is found too', () => {
  const store = openStore(1e6);
  for (const id of [...IDS, 9]) store.put(id, pathOf(id));
  expect([8, 9, 10, 11].map(store.get)).toEqual([pathOf(8), pathOf(9), pathOf(10), undefined]);
});
