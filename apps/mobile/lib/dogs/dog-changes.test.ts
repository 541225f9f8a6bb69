import { mergePhotos } from './dog-changes';

test.each([
  ['a new order stands', 'ab', 'ba', 'ab', 'ba'],
  ['what both added stays', 'a', 'ab', 'ac', 'abc'],
  ['what either removed goes', 'abc', 'cb', 'ab', 'b'],
  ['a save that is repeated adds nothing twice', 'a', 'ab', 'ab', 'ab'],
])('%s', (_rule, opened, edited, current, merged) => {
  expect(mergePhotos([...opened], [...edited], [...current])).toEqual([...merged]);
});
