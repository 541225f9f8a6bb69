import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import type { Page } from '@playwright/test';
import { sampleKey } from '../../../api/test/support/media';
import { publish } from '../../../api/test/support/posts';
import { test } from '../../support/feed';
import { button, expect, field } from '../../support/fixtures';
import { loseNextReply } from '../../support/link';
import type { Member } from '../../support/members';

const comment = (by: Member, { id }: { id: string }, body: string) =>
  by.call(feedEndpoints.comment, { params: { id }, body: { body } });

async function writeComment(page: Page, text: string) {
  await field(page, 'Add a comment').fill(text);
  await button(page, 'Send comment').click();
}

test("a deleted post goes from far down the Feed and from its open screen, and so do a blocker's", async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const mediaKeys = [await sampleKey(ada)];
  const posts = [];
  for (let index = 0; index < 14; index += 1)
    posts.push(await publish(ada, { mediaKeys, caption: `Walk ${index}.` }));
  const [feed, opened] = [await ben.open('feed'), await ben.open(`posts/${posts[0]!.id}`)];
  await expect(opened.getByText('Walk 0.')).toBeVisible();
  await expect(async () => {
    await feed.getByRole('article').last().scrollIntoViewIfNeeded();
    await expect(feed.getByText('Walk 0.')).toBeVisible({ timeout: 500 });
  }).toPass();

  await ada.call(feedEndpoints.remove, { params: posts[0]! });
  await expect(opened.getByText('This post is no longer available.')).toBeVisible();
  await expect(feed.getByText('Walk 0.')).toBeHidden();
  await expect(feed.getByText('Walk 1.')).toBeVisible();

  await ada.call(matchEndpoints.block, { params: { id: ben.id } });
  await expect(feed.getByText('No posts yet')).toBeVisible();
});

test('likes and comments arrive on an open post, whose author can delete one, and the count follows', async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const params = await publish(ada);
  const [author, reader] = [await ada.open(`posts/${params.id}`), await ben.open('feed')];
  await expect(author.getByText('No comments yet')).toBeVisible();
  await button(reader, 'Like, 0 likes').click();
  await expect(button(author, 'Like, 1 like')).toBeVisible();
  await comment(ada, params, 'Thank you');
  await expect(button(reader, '1 comment')).toBeVisible();

  await button(reader, '1 comment').click();
  await loseNextReply(reader, /\/comments$/);
  await writeComment(reader, 'Something rude');
  await writeComment(reader, 'Something kind');
  await expect(author.getByText('Something kind')).toBeVisible();
  await expect(reader.getByText('You · sending')).toHaveCount(0);
  await expect(button(reader, '3 comments')).toBeVisible();

  await button(author, 'Delete comment').nth(1).click();
  await button(author, 'Delete').click();
  await expect(reader.getByText('Something rude')).toBeHidden();
  await expect(button(reader, '2 comments')).toBeVisible();
  await expect(button(reader, 'Delete comment')).toHaveCount(1);

  await ada.call(matchEndpoints.block, { params: { id: ben.id } });
  await expect(author.getByText('Something kind')).toBeHidden();
  await expect(button(author, '1 comment')).toBeVisible();
});

test('a comment on a post with 160 is seen at once, and the earlier ones are a tap away', async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const post = await publish(ada);
  for (let index = 1; index <= 160; index += 1) await comment(ada, post, `Number ${index}.`);
  const page = await ben.open(`posts/${post.id}`);
  await expect(page.getByText('Number 160.')).toBeVisible();
  await writeComment(page, 'Late to the party');
  await expect(button(page, '161 comments')).toBeVisible();
  await expect(page.getByText('Late to the party')).toBeInViewport();

  await button(page, 'Show earlier comments').click();
  await expect(page.getByText('Number 110.')).toBeVisible();
});
