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

/** Why a value was left out of a place that was imported all the same. */
export const WARNINGS = {
  rating: 'a rating that is not a number from 1 to 5',
  dog: 'a dog value that is not known',
} as const;
export type Warning = keyof typeof WARNINGS;

const EXAMPLES_KEPT = 3;

type Tallies<Cause extends string> = Partial<Record<Cause, { count: number; examples: string[] }>>;

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  /** Known venues that the files say are gone. */
  retired: number;
  samplesRetired: number;
  skipped: Tallies<SkipReason>;
  warnings: Tallies<Warning>;
}

export function emptyReport(): ImportReport {
  const counts = { added: 0, updated: 0, unchanged: 0, retired: 0, samplesRetired: 0 };
  return { ...counts, skipped: {}, warnings: {} };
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

export function describeReport(report: ImportReport): string {
  const { added, updated, unchanged, retired, samplesRetired } = report;
  const skipped = Object.values(report.skipped).reduce((sum, { count }) => sum + count, 0);
  const warnings = linesOf(report.warnings, WARNINGS);
  return [
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`,
    ...linesOf(report.skipped, SKIP_REASONS),
    ...(warnings.length > 0 ? ['Imported with a value left out:', ...warnings] : []),
    ...(retired > 0 ? [`Places retired as closed or private: ${retired}`] : []),
    ...(samplesRetired > 0 ? [`Sample places retired: ${samplesRetired}`] : []),
  ].join('\n');
}
