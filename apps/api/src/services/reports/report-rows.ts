import type { PlaceFields, Report } from '@pet-friends/contracts/reports';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';

export type ReportRow = Tables['reports'];

export function toReport(row: ReportRow): Report {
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

export function suggestedPlaceOf({ place }: ReportRow): PlaceFields | null {
  return place === null ? null : (JSON.parse(place) as PlaceFields);
}
