import type { Post } from '@pet-friends/contracts/feed';
import { withNewestPage } from './newest-page';

const page = (ids: string, nextCursor: string | null) => ({
  posts: [...ids].map((id) => ({ id }) as Post),
  nextCursor,
});
const cached = {
  pages: [page('fed', 'after d'), page('cba', 'after a')],
  pageParams: [null, 'after d'],
};

test('new posts go in front of the loaded pages', () => {
  expect(withNewestPage(cached, page('hgf', 'after f'))).toEqual({
    pages: [page('hgfed', 'after d'), page('cba', 'after a')],
    pageParams: [null, 'after d'],
  });
});

test('a post that has gone from the top goes, and none shows twice', () => {
  expect(withNewestPage(cached, page('fdc', 'after c'))).toEqual({
    pages: [page('fdcba', 'after a')],
    pageParams: [null],
  });
});

test.each([
  ['would leave a gap', page('zyx', 'after x')],
  ['is the whole feed', page('fe', null)],
  ['is empty', page('', null)],
])('a newest page that %s replaces the rest', (_name, newest) => {
  expect(withNewestPage(cached, newest)).toEqual({ pages: [newest], pageParams: [null] });
});
