import { expect, test } from 'vitest';
import { Inflow } from './inflow';

const MIB = 2 ** 20;

test("a member's uploads share one pace, which holds up nobody else's", () => {
  const [first, second, anothers] = [Inflow.join('ada'), Inflow.join('ada'), Inflow.join('bob')];
  expect(first.take(MIB, 0)).toBe(0);
  expect(second.take(20 * MIB, 0)).toBe(1000);
  expect(anothers.take(MIB, 0)).toBe(0);
  expect(first.take(MIB, 400)).toBe(650);
  // A pause earns no more than the head start.
  expect(first.take(2 * MIB, 60_000)).toBe(50);
});

test('an upload that leaves takes only its own bytes along', () => {
  const [first, second] = [Inflow.join('cem'), Inflow.join('cem')];
  first.take(5, 0);
  first.leave(5);
  second.take(7, 0);
  expect(Inflow.join('cem').bytes).toBe(7);
});
