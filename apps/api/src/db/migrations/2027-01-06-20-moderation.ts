import { sql, type Kysely } from 'kysely';
import { guardDeletedMembers } from './support/member-guards';

async function keepVerdicts(db: Kysely<unknown>): Promise<void> {
  const reports = db.schema.alterTable('reports');
  for (const name of ['evidence', 'verdict', 'undo'])
    await reports.addColumn(name, 'text').execute();
  await reports.addColumn('decided_at', 'bigint').execute();
  await reports
    .addColumn('moderator_id', 'text', (column) => column.references('users.id'))
    .execute();
  // The time of an earlier verdict was not kept.
  await sql`update reports set decided_at = created_at where status != 'open'`.execute(db);

  for (const [name, ...columns] of [
    ['reports_by_decision', 'decided_at', 'id'],
    ['reports_by_reporter_age', 'reporter_id', 'status', 'created_at', 'id'],
    ['reports_by_moderator', 'moderator_id'],
  ] as const) {
    await db.schema.createIndex(name).on('reports').columns(columns).execute();
  }
  await sql`create index undoable_reports on reports (decided_at) where undo is not null`.execute(
    db,
  );
}

async function addNotices({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('target_type', 'text', (column) => column.notNull())
    .addColumn('target_id', 'text', (column) => column.notNull())
    .addColumn('outcome', 'text', (column) => column.notNull())
    .addColumn('excerpt', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('notices_one_each', ['user_id', 'target_type', 'target_id'])
    .execute();
}

async function keepOldVotes(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('venue_voices').addColumn('dismissed_at', 'bigint').execute();
  await db.schema
    .createTable('vote_state')
    .addColumn('counted_from', 'bigint', (column) => column.primaryKey())
    .execute();
  await sql`insert into vote_state values (0)`.execute(db);
  await db.schema
    .createTable('venue_recounts')
    .addColumn('venue_id', 'text', (column) => column.primaryKey())
    .execute();
  // The rules on votes and ratings have changed, so the server counts them again when it starts.
  await sql`insert into venue_recounts
    select venue_id from venue_voices union select venue_id from venue_ratings`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await keepVerdicts(db);
  await addNotices(db);
  await keepOldVotes(db);
  await guardDeletedMembers(db);
}
