import type { SuggestedFields } from '@pet-friends/contracts/place-fields';
import type { Report } from '@pet-friends/contracts/reports';
import { toIso } from '@pet-friends/core/time';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';

export type ReportRow = Tables['reports'];

export function toReport(row: Omit<Report, 'createdAt'> & { createdAt: number }): Report {
  const { id, targetType, targetId, reason, venueProblem, status } = row;
  return {
    id,
    targetType,
    targetId,
    reason,
    venueProblem,
    status,
    createdAt: toIso(row.createdAt),
  };
}

export function suggestedPlaceOf({ place }: ReportRow): SuggestedFields | null {
  return place === null ? null : (JSON.parse(place) as SuggestedFields);
}

export function requireReport(db: Db, id: string): Promise<ReportRow> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
}
