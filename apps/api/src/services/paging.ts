import { z } from 'zod';
import { fieldError } from './app-error';

/** A place in a list that is ordered by a number, such as an instant, and then by id. */
export type ListPosition = [order: number, id: string];

const listPosition = z.tuple([z.int(), z.string().regex(/^[\w:/-]*$/)]);

export function readCursor(cursor: string | undefined): ListPosition | undefined {
  if (cursor === undefined) return undefined;
  try {
    return listPosition.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldError('cursor', 'Pass the nextCursor of the page before, unchanged.');
  }
}

/** Cuts a page from rows that were fetched with `limit + 1`. */
export function cutPage<Row>(
  fetched: Row[],
  limit: number,
  positionOf: (row: Row) => ListPosition,
): { rows: Row[]; nextCursor: string | null } {
  const rows = fetched.slice(0, limit);
  const last = fetched.length > limit ? rows.at(-1) : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url')
    : null;
  return { rows, nextCursor };
}
