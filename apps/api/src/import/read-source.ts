import { basename } from 'node:path';
import type { LatLon } from '@pet-friends/core/distance';
import type { Entry, Source } from './entry';
import type { Intake } from './intake';
import { kindOfTags } from './kinds';
import { isOsmId, osmIdOf, type Listing } from './listings';
import { readEntry, type Problem } from './read-entry';
import { SKIP_REASONS, tally, type ImportReport } from './report';
import { excerptOf, textOf } from './tags';

interface Destination {
  intake: Intake;
  report: ImportReport;
  /** The file's position in the import. */
  file: number;
  /** Put before the rows that the report names, to tell several files apart. */
  prefix: string;
  onEntry(place?: LatLon): void;
}

function exampleOf({ where }: Entry, { value }: Problem<unknown>): string {
  const quotable = excerptOf(value);
  return quotable ? `${where} ("${quotable}")` : where;
}

/** Only OpenStreetMap's own tags speak for its element. A row in our columns is the file's word. */
function identityOf({ tags }: Entry, fileOrigin: string): Omit<Listing, 'details'> {
  const id = textOf(tags, 'id');
  if (!id || !isOsmId(id)) return { origin: fileOrigin, rowId: id };
  return kindOfTags(tags) ? { origin: id } : { origin: fileOrigin, osmId: id };
}

/** Reads one file into the intake. It throws on a file that holds faulty rows and no good one. */
export async function readSource(source: Source, destination: Destination): Promise<void> {
  const { intake, report, file, prefix, onEntry } = destination;
  const fileOrigin = `file:${basename(source.name)}`;
  let hasPlaces = false;
  let firstFault: string | undefined;

  for await (const entry of source.entries) {
    const identity = identityOf(entry, fileOrigin);
    const reading = readEntry(entry);
    if ('skipped' in reading) {
      const { cause } = reading.skipped;
      const example = exampleOf(entry, reading.skipped);
      tally(report.skipped, cause, prefix + example);
      const osmId = osmIdOf(identity);
      if (osmId && (cause === 'closed' || cause === 'private')) intake.addGone(osmId, file);
      if (cause === 'position' || cause === 'category') {
        firstFault ??= `${example} has ${SKIP_REASONS[cause]}`;
      }
      onEntry();
      continue;
    }
    const { details, warnings } = reading;
    for (const warning of warnings) {
      tally(report.warnings, warning.cause, prefix + exampleOf(entry, warning));
    }
    if (!intake.add({ ...identity, details }, file)) {
      tally(report.skipped, 'repeated', prefix + entry.where);
    }
    hasPlaces = true;
    onEntry(details);
  }
  if (!hasPlaces && firstFault) throw new Error(`it holds no usable place: ${firstFault}`);
}
