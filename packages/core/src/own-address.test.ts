import { expect, test } from 'vitest';
import { addressFinder, addressInUsername } from './own-address';

test.each([
  ['ada.lane_example.com', 'whole'],
  ['adalaneatexample.com', 'whole'],
  ['adalane.exampledotcom', 'whole'],
  ['x_adalaneexamplecom', 'whole'],
  ['adalane_at_example', 'whole'],
  ['adalane_example', 'whole'],
  ['adalaneatexample99', 'whole'],
  ['ada.lane', 'name'],
  ['ada_lane', 'name'],
  ['ada.lane.dogs', 'name'],
  ['ada', 'none'],
  ['ada.lane.and.rex', 'none'],
  ['example.com', 'none'],
])('the username %s gives away this much of ada.lane+dogs@example.com: %s', (username, share) => {
  expect(addressInUsername(username, 'ada.lane+dogs@example.com')).toBe(share);
});

test('signs in an address are never read as a pattern', () => {
  expect(addressInUsername('anything', '(.*@[.+.com')).toBe('none');
});

test.each([
  ['ada_gmail', 'ada@gmail.com', 'whole'],
  ['adaatgmail', 'ada@gmail.com', 'whole'],
  ['gmail.ada', 'ada@gmail.com', 'whole'],
  ['game_on', 'a@me.com', 'none'],
  ['luna.lives.here', 'luna@live.com', 'none'],
])('the username %s, for %s: %s', (username, address, share) => {
  expect(addressInUsername(username, address)).toBe(share);
});

test.each([
  ['Write to ada.lane at example.org', 'ada.lane@example.org'],
  ['ADA LANE (at) Example', 'ada.lane@example.org'],
  ['ada dot lane, example, org', 'ada.lane@example.org'],
  ['a d a l a n e @ e x a m p l e', 'ada.lane+dogs@example.org'],
  ['ada@gmail', 'ada@gmail.com'],
  ['ada@gmail,com', 'ada@gmail.com'],
  ['I am ada on Gmail', 'ada@gmail.com'],
  ['Gmail: ada', 'ada@gmail.com'],
  ['jorg at uni-bonn', 'jörg@cs.uni-bonn.de'],
])('%j spells %s', (text, address) => {
  expect(addressFinder(address)(text)).toBe(true);
});

test.each([
  ['Ada Lane walks Rex at the park', 'ada.lane@example.org'],
  ['We found him at example.org', 'ada.lane@example.org'],
  ['Luna, live wire', 'luna@live.com'],
  ['Max at meals is a menace', 'max@me.com'],
  ['Wears a lab coat', 'a@b.co'],
  ['From Canada. Gmail is no use to a dog', 'ada@gmail.com'],
])('%j does not spell %s', (text, address) => {
  expect(addressFinder(address)(text)).toBe(false);
});

// Each "dot" can be letters or a gap, so a search that tried one reading after another would not end.
test('a name made of the words for signs is told from a text full of them', () => {
  const spellsOwn = addressFinder(`${'dot'.repeat(50)}x@example.org`);
  expect(spellsOwn('dot'.repeat(100))).toBe(false);
  expect(spellsOwn(`${'dot'.repeat(90)} x at example`)).toBe(true);
});
