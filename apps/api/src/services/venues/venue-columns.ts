import { sql, type ExpressionOrFactory, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '@/db/database';
import { isPostgres } from '@/db/dialect';
import type { Tables } from '@/db/schema';
import type { VenueColumns } from '@/db/tables/venues';
import {
  BLANK_DETAILS,
  isBlank,
  venueIdOf,
  type ImportedVenue,
  type StoredVenue,
} from './stored-venue';

/** How each field lies in the column of its name. A blank one is NULL. */
const STORED_AS = {
  name: 'plain',
  otherNames: 'json',
  category: 'plain',
  kind: 'plain',
  lat: 'plain',
  lon: 'plain',
  outline: 'json',
  areaM2: 'plain',
  address: 'plain',
  near: 'plain',
  brand: 'plain',
  operator: 'plain',
  phone: 'plain',
  emergencyPhone: 'plain',
  website: 'plain',
  cuisine: 'plain',
  openingHours: 'plain',
  facts: 'json',
  factsCheckedAt: 'json',
  dogSeasons: 'json',
  rating: 'plain',
  emergency: 'flag',
  timeZone: 'plain',
  country: 'plain',
  region: 'plain',
  source: 'plain',
  status: 'plain',
  fetchedAt: 'plain',
} as const satisfies Record<keyof ImportedVenue | keyof VenueColumns, 'plain' | 'json' | 'flag'>;
const FIELDS = Object.keys(STORED_AS) as (keyof ImportedVenue & keyof VenueColumns)[];

export function toColumns(venue: ImportedVenue): VenueColumns {
  const columns: Partial<Record<keyof VenueColumns, unknown>> = {};
  for (const field of FIELDS) {
    const value = venue[field];
    if (isBlank(value)) columns[field] = null;
    else if (STORED_AS[field] === 'json') columns[field] = JSON.stringify(value);
    else columns[field] = STORED_AS[field] === 'flag' ? 1 : value;
  }
  return columns as VenueColumns;
}

/** Every venue starts as a copy of this, so that all have one shape. */
const UNREAD: StoredVenue & ImportedVenue = {
  id: '',
  number: 0,
  name: '',
  category: 'other',
  kind: 'other',
  lat: NaN,
  lon: NaN,
  ...BLANK_DETAILS,
  near: null,
  timeZone: '',
  country: null,
  region: null,
  source: 'file',
  status: 'active',
  fetchedAt: NaN,
  mergedInto: null,
  correctedFields: [],
  factOrigins: {},
  community: { facts: {}, ratingSum: 0, ratingCount: 0, photoKeys: [] },
};

function fromValues(values: unknown[]): StoredVenue & ImportedVenue {
  const venue = { ...UNREAD };
  for (let at = 0; at < FIELDS.length; at += 1) {
    if (values[at] !== null) venue[FIELDS[at] as 'name'] = values[at] as string;
  }
  venue.number = values[FIELDS.length] as number;
  venue.id = venueIdOf(venue.number);
  return venue;
}

/** One JSON text for all rows: the drivers take five times as long to hand over the columns. */
function packRows(db: Db, extra: string): RawBuilder<string | null> {
  const asJson = (text: RawBuilder<unknown>): RawBuilder<unknown> =>
    isPostgres(db) ? sql`(${text})::json` : sql`json(${text})`;
  const columns = FIELDS.map((field) => {
    const column = sql.ref(`venues.${field}`);
    if (STORED_AS[field] === 'flag') return asJson(sql`case when ${column} = 1 then 'true' end`);
    return STORED_AS[field] === 'json' ? asJson(column) : column;
  });
  const values = sql.join([...columns, sql.ref('venues.number'), asJson(sql.ref(extra))]);
  return isPostgres(db)
    ? sql`json_agg(json_build_array(${values}))::text`
    : sql`json_group_array(json_array(${values}))`;
}

export type VenueRange = { first: number; last: number };

/** The live venues as imported, by number, each with the parsed JSON of one more column. */
export async function readVenueRows(
  db: Db,
  numbers: readonly number[] | VenueRange,
  extra: 'listings' | 'edits',
): Promise<{ venue: StoredVenue & ImportedVenue; extra: unknown }[]> {
  if ('length' in numbers && numbers.length === 0) return [];
  const isWanted: ExpressionOrFactory<Tables, 'venues', SqlBool> = (eb) =>
    'first' in numbers
      ? eb.between('venues.number', numbers.first, numbers.last)
      : eb('venues.number', 'in', numbers);
  const { rows } = await db
    .selectFrom('venues')
    .where(isWanted)
    .leftJoin('venueEdits', 'venueEdits.number', 'venues.number')
    .select(packRows(db, extra).as('rows'))
    .executeTakeFirstOrThrow();
  return (JSON.parse(rows ?? '[]') as unknown[][])
    .map((values) => ({ venue: fromValues(values), extra: values[FIELDS.length + 1] }))
    .sort((a, b) => a.venue.number - b.venue.number);
}
