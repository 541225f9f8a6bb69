import type { SuggestedFields } from '@pet-friends/contracts/venue-edits';
import type { Report } from '@pet-friends/contracts/reports';
import { maskEmailAddresses } from '@pet-friends/core/email-address';
import { toIso } from '@pet-friends/core/time';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';

export type ReportRow = Tables['reports'];

export function toReport(row: Omit<Report, 'createdAt'> & { createdAt: number }): Report {
  const { id, targetType, targetId, venueProblem, status } = row;
  return {
    id,
    targetType,
    targetId,
    // Earlier releases stored it as it was typed.
    reason: maskEmailAddresses(row.reason),
    venueProblem,
    status,
    createdAt: toIso(row.createdAt),
  };
}

export function suggestionOf({ place }: ReportRow): SuggestedFields | null {
  return place === null
    ? null
    : maskSuggestion(JSON.parse(place) as SuggestedFields, maskEmailAddresses);
}

export function maskSuggestion(
  fields: SuggestedFields,
  mask: (text: string) => string,
): SuggestedFields {
  const { name, address, openingHours } = fields;
  return { ...fields, name: mask(name), address: mask(address), openingHours: mask(openingHours) };
}

export function requireReport(db: Db, id: string): Promise<ReportRow> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
}
