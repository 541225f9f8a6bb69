import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('media').addColumn('bytes', 'bigint').execute();
  // With the sizes in the index, a quota is checked without reading the rows.
  await schema.dropIndex('media_by_owner').execute();
  await schema
    .createIndex('media_by_owner')
    .on('media')
    .columns(['owner_id', 'state', 'bytes'])
    .execute();
  await schema
    .createIndex('media_unmeasured')
    .on('media')
    .column('bytes')
    .where('bytes', 'is', null)
    .execute();
}
