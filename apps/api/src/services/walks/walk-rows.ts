import type { ListedWalk, RoutedWalk } from '@pet-friends/contracts/walks';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';

const TOTALS = ['id', 'dogIds', 'startedAt', 'endedAt', 'durationSec', 'distanceM'] as const;
export const LISTED_COLUMNS = [...TOTALS, 'sketch'] as const;
export const ROUTED_COLUMNS = [...TOTALS, 'route'] as const;

type Row<Columns extends readonly (keyof Tables['walks'])[]> = Pick<
  Tables['walks'],
  Columns[number]
>;

function toTotals(row: Row<typeof TOTALS>): Omit<ListedWalk, 'sketch'> {
  return {
    id: row.id,
    dogIds: JSON.parse(row.dogIds) as string[],
    startedAt: toIso(row.startedAt),
    endedAt: toIso(row.endedAt),
    durationSec: row.durationSec,
    distanceM: row.distanceM,
  };
}

export function toListedWalk(row: Row<typeof LISTED_COLUMNS>): ListedWalk {
  return { ...toTotals(row), sketch: JSON.parse(row.sketch) as ListedWalk['sketch'] };
}

export function toRoutedWalk(row: Row<typeof ROUTED_COLUMNS>): RoutedWalk {
  return { ...toTotals(row), route: JSON.parse(row.route) as RoutedWalk['route'] };
}
