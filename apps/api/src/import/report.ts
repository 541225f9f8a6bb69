import type { MapSummary } from './map/map-import';

/** Why an entry was skipped. */
export const SKIP_REASONS = {
  unnamed: 'no name',
  closed: 'disused or abandoned',
  private: 'not open to the public',
  repeated: 'the same place as an earlier row',
  category: 'no known category',
  position: 'no valid position',
  tooLong: 'a value that is too long',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

/** Why a value was left out of a venue that was imported all the same. */
export const WARNINGS = {
  rating: 'a rating that is not a number from 1 to 5',
  dog: 'a dog value that is not known',
  season: 'a dog:conditional rule that cannot be read',
  fact: 'a value for a fence, leash, dog size, water bowl or seating that is not known',
  contact: 'a phone number or website that cannot be used',
  date: 'a check date that is not written as 2026-03-14',
  area: 'a size that is no area, or could be read in two ways',
} as const;
export type Warning = keyof typeof WARNINGS;

const EXAMPLES_KEPT = 3;
const RETIRED_NAMED = 20;

type Tallies<Cause extends string> = Partial<Record<Cause, { count: number; examples: string[] }>>;

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  /** Known venues that the files say are gone. */
  retired: number;
  /** Known venues that their only list no longer holds. */
  dropped: number;
  /** The first venues of those two counts. */
  retiredNames: string[];
  samplesRetired: number;
  /** For each file, how many rows `--only` kept back, and their values. */
  leftOut: string[];
  /** The sources whose file was no update of the earlier one of its name. */
  otherLists: string[];
  /** What each file has put on the map. */
  maps: MapSummary[];
  skipped: Tallies<SkipReason>;
  warnings: Tallies<Warning>;
}

export function emptyReport(): ImportReport {
  const counts = { added: 0, updated: 0, unchanged: 0, retired: 0, dropped: 0, samplesRetired: 0 };
  return {
    ...counts,
    retiredNames: [],
    leftOut: [],
    otherLists: [],
    maps: [],
    skipped: {},
    warnings: {},
  };
}

export function tally<Cause extends string>(
  tallies: Tallies<Cause>,
  cause: Cause,
  example: string,
): void {
  const entry = (tallies[cause] ??= { count: 0, examples: [] });
  entry.count += 1;
  if (entry.examples.length < EXAMPLES_KEPT) entry.examples.push(example);
}

export function noteRetired(report: ImportReport, name: string, venueId: string): void {
  if (report.retiredNames.length < RETIRED_NAMED) report.retiredNames.push(`${name} (${venueId})`);
}

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [title, ...lines] : [];
}

function linesOf<Cause extends string>(
  tallies: Tallies<Cause>,
  wording: Record<Cause, string>,
): string[] {
  return (Object.keys(wording) as Cause[]).flatMap((cause) => {
    if (!tallies[cause]) return [];
    const { count, examples } = tallies[cause];
    const more = count > examples.length ? ', …' : '';
    return `  ${count} × ${wording[cause]}: ${examples.join(', ')}${more}`;
  });
}

function describeMap({ source, streets, counts }: MapSummary): string[] {
  const counted = Object.entries(counts).map(([things, count]) => count && `${things} (${count})`);
  const parts = [streets && 'streets', ...counted].filter(Boolean);
  return parts.length > 0 ? [`On the map from ${source}: ${parts.join(', ')}`] : [];
}

export function describeReport(report: ImportReport): string {
  const { added, updated, unchanged, retired, dropped, samplesRetired } = report;
  const skipped = Object.values(report.skipped).reduce((sum, { count }) => sum + count, 0);
  const names = [...report.retiredNames, ...(retired + dropped > RETIRED_NAMED ? '…' : '')];
  const indented = (line: string): string => `  ${line}`;
  return [
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`,
    ...linesOf(report.skipped, SKIP_REASONS),
    ...section('Left out by --only:', report.leftOut.map(indented)),
    ...section('Imported with a value left out:', linesOf(report.warnings, WARNINGS)),
    ...(retired > 0 ? [`Places retired as closed or private: ${retired}`] : []),
    ...(dropped > 0 ? [`Places retired as no longer listed: ${dropped}`] : []),
    ...names.map(indented),
    ...report.otherLists.map(
      (name) => `${name} holds under half of the last list of that name, so it retires nothing.`,
    ),
    ...report.maps.flatMap(describeMap),
    ...(samplesRetired > 0 ? [`Sample places retired: ${samplesRetired}`] : []),
  ].join('\n');
}
