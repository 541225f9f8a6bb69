import type { PageQuery } from '@pet-friends/contracts/fields';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { fieldError } from './app-error';

/** A place in a list that is ordered by a number, such as an instant, and then by id. */
export type ListPosition = [order: number, id: string];

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

const listPosition = z.tuple([z.int(), z.string().regex(/^[\w.:/-]*$/)]);

export function readCursor(cursor: string | undefined): ListPosition | undefined {
  if (cursor === undefined) return undefined;
  try {
    return listPosition.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldError('cursor', 'Pass the nextCursor of the page before, unchanged.');
  }
}

export function cursorAt(position: ListPosition): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Cuts a page from rows that were fetched with `limit + 1`. */
export function cutPage<Row>(
  fetched: Row[],
  limit: number,
  positionOf: (row: Row) => ListPosition,
): Page<Row> {
  const rows = fetched.slice(0, limit);
  const last = fetched.length > limit ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? cursorAt(positionOf(last)) : null };
}

/** Reads one page of a query in the order of two columns, which an index should end with. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  [order, id]: [order: StringReference<Tables, From>, id: StringReference<Tables, From>],
  direction: 'asc' | 'desc',
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const from = readCursor(cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const remaining = from
    ? query.where(sql<boolean>`(${sql.ref(order)}, ${sql.ref(id)}) ${beyond} (${sql.join(from)})`)
    : query;
  const fetched = await remaining
    .select([sql.ref(order).as('listOrder'), sql.ref(id).as('listId')])
    .orderBy(order, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .$castTo<Row & { listOrder: number; listId: string }>()
    .execute();
  return cutPage(fetched, limit, (row) => [row.listOrder, row.listId]);
}

/** A whole list, with only one page in memory at a time. */
export async function* everyPage<Tables, From extends keyof Tables, Row, Item>(
  query: SelectQueryBuilder<Tables, From, Row>,
  columns: [order: StringReference<Tables, From>, id: StringReference<Tables, From>],
  toItem: (row: Row) => Item,
  { limit = 500, direction = 'asc' }: { limit?: number; direction?: 'asc' | 'desc' } = {},
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage(query, columns, direction, { limit, cursor });
    yield page.rows.map(toItem);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
