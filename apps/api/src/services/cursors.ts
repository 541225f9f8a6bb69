import { z } from 'zod';
import { fieldError } from './app-error';

/** A place in a list that is ordered by a number, such as an instant, and then by id. */
export type ListPosition = [order: number, id: string];

export interface Page<Row> {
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
