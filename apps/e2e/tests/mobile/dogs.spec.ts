import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { samplePhoto } from '../../../api/test/support/samples';
import { button, expect, field, test } from '../../support/fixtures';

test("a dog's form saves only what was edited in it, and any photo can be put first", async ({
  page,
  member,
}) => {
  const upload = async () =>
    ((await member.upload(await samplePhoto())).body as { key: string }).key;
  const storedDog = async () => (await member.call(memberEndpoints.readOwn)).dogs[0];
  const edited = { bio: 'Loves puddles', photoKeys: [await upload(), await upload()] };
  const path = `/app/dogs/${member.dog.id}/edit`;
  await page.goto(path);
  await field(page, 'Breed').fill('Basset');
  await member.call(dogEndpoints.update, { params: { id: member.dog.id }, body: edited });
  await button(page, 'Save dog').click();
  await expect(field(page, 'Breed')).toBeHidden();
  expect(await storedDog()).toMatchObject({ ...edited, breed: 'Basset' });

  await button(page, 'Profile').click();
  await button(page, /^Rex/).click();
  await button(page, 'Put first: photo 2').click();
  await button(page, 'Save dog').click();
  await expect.poll(storedDog).toMatchObject({ photoKeys: edited.photoKeys.toReversed() });
});

test('a refusal above the visible area is scrolled into view', async ({ page, member }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto(`/app/dogs/${member.dog.id}/edit`);
  const error = { code: 'invalid', message: 'No.', fields: { name: 'Choose another name.' } };
  await page.route(/:\d+\/dogs\//, (route) => route.fulfill({ status: 400, json: { error } }));
  await field(page, 'Bio').fill('Loves puddles');
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await button(page, 'Delete dog').scrollIntoViewIfNeeded();
    await expect(field(page, 'Name')).not.toBeInViewport();
    await button(page, 'Save dog').click();
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  }
});
