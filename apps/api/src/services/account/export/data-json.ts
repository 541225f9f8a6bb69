import { memberExport } from '@pet-friends/contracts/member-export';
import { toIso } from '@pet-friends/core/time';
import { z } from 'zod';
import { MEMBER_DATA } from '@/services/account/features';
import type { Context } from '@/services/context';
import { readOwnProfile } from '@/services/members/profiles';
import { addNames } from './names';

type Section = [name: keyof typeof memberExport.shape, value: unknown];

const ITEMS_AT_ONCE = 500;
const allowLists = new Map<Section[0], z.ZodType>();

function allowed(name: Section[0], value: unknown): unknown {
  const allowList = allowLists.get(name) ?? z.compile<z.ZodType>(memberExport.shape[name]);
  allowLists.set(name, allowList);
  return allowList.parse(value);
}

async function* sectionsOf(context: Context, memberId: string): AsyncGenerator<Section> {
  const { lat, lon, createdAt } = await context.db
    .selectFrom('users')
    .select(['lat', 'lon', 'createdAt'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const profile = await readOwnProfile(context, memberId);
  yield ['exportedAt', toIso(context.now())];
  yield ['profile', { ...profile, lat, lon, createdAt: toIso(createdAt) }];
  for (const feature of MEMBER_DATA)
    yield* Object.entries(await feature.export(context, memberId)) as Section[];
}

async function* pagesOf(list: unknown[] | AsyncIterable<unknown[]>): AsyncGenerator<unknown[]> {
  if (!Array.isArray(list)) return yield* list;
  for (let start = 0; start < list.length; start += ITEMS_AT_ONCE)
    yield list.slice(start, start + ITEMS_AT_ONCE);
}

/** One record a line, so that a person can read it too. */
async function* writeList(
  context: Context,
  memberId: string,
  [name, list]: Section,
): AsyncGenerator<string> {
  let separator = '\n    ';
  yield '[';
  for await (const page of pagesOf(list as unknown[])) {
    if (page.length === 0) continue;
    const items = await addNames(context.db, memberId, allowed(name, page) as object[]);
    yield separator + items.map((item) => JSON.stringify(item)).join(',\n    ');
    separator = ',\n    ';
  }
  yield ']';
}

/** All that is stored about a member, as pieces of one JSON document. */
export async function* writeDataJson(context: Context, memberId: string): AsyncGenerator<string> {
  let separator = '{';
  for await (const [name, value] of sectionsOf(context, memberId)) {
    yield `${separator}\n  "${name}": `;
    separator = ',';
    if (memberExport.shape[name] instanceof z.ZodArray)
      yield* writeList(context, memberId, [name, value]);
    else yield JSON.stringify(allowed(name, value));
  }
  yield '\n}\n';
}
