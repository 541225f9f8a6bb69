import type { PageQuery } from '@pet-friends/contracts/fields';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { cutPage, readCursor, type Page } from './cursors';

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
