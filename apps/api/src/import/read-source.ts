import type { LatLon } from '@pet-friends/core/distance';
import type { Entry, Source } from './entry';
import type { Intake } from './intake';
import { kindOfTags } from './kinds';
import { FILE_ORIGIN, isOsmId, osmIdOf, type Identity } from './listings';
import type { MapIntake } from './map/map-import';
import { readEntry, type Problem } from './read-entry';
import { SKIP_REASONS, tally, type ImportReport, type SkipReason } from './report';
import { digitsOf, excerptOf } from './tags';

interface Destination {
  intake: Intake;
  map?: MapIntake;
  report: ImportReport;
  /** Put before the rows that the report names, to tell several files apart. */
  prefix: string;
  onEntry(position?: LatLon): void;
}

function exampleOf({ where }: Entry, { value }: Problem<unknown>): string {
  const quotable = excerptOf(value);
  return quotable ? `${where} ("${quotable}")` : where;
}

/** Only OpenStreetMap's own tags speak for its element. A row in our columns is the file's own. */
function identityOf({ tags }: Entry): Identity {
  const id = digitsOf(tags, 'id');
  if (!id || !isOsmId(id)) return { origin: FILE_ORIGIN, rowId: id };
  return kindOfTags(tags) ? { origin: id } : { origin: FILE_ORIGIN, osmId: id };
}

/** The field to supply, for each fault that a whole file can have. */
const FIELD_AT_FAULT: Partial<Record<SkipReason, string>> = {
  position: 'position',
  category: 'category',
  unnamed: 'name',
};

/** Reads one file into the intake. It throws on a file that holds faulty rows and no good one. */
export async function readSource(source: Source, destination: Destination): Promise<void> {
  const { intake, map, report, prefix, onEntry } = destination;
  let hasGoodRow = false;
  let firstFault: { text: string; field: string } | undefined;

  for await (const entry of source.read(map)) {
    if (map?.takeAmenity(entry)) {
      hasGoodRow = true;
      continue;
    }
    const identity = identityOf(entry);
    const reading = readEntry(entry);
    if ('skipped' in reading) {
      const { cause } = reading.skipped;
      const example = exampleOf(entry, reading.skipped);
      tally(report.skipped, cause, prefix + example);
      const osmId = osmIdOf(identity);
      if (osmId && (cause === 'closed' || cause === 'private')) intake.addGone(osmId);
      // Many of OpenStreetMap's elements have no name, and no option would find one.
      const field = !(osmId && cause === 'unnamed') && FIELD_AT_FAULT[cause];
      if (field) firstFault ??= { text: `${example} has ${SKIP_REASONS[cause]}`, field };
      onEntry();
      continue;
    }
    const { details, outline, warnings } = reading;
    for (const warning of warnings) {
      tally(report.warnings, warning.cause, prefix + exampleOf(entry, warning));
    }
    if (!intake.add({ ...identity, details }, outline)) {
      tally(report.skipped, 'repeated', prefix + entry.where);
    }
    hasGoodRow = true;
    onEntry(details);
  }
  const leftOut = source.describeLeftOut?.();
  if (leftOut) report.leftOut.push(prefix + leftOut);
  if (firstFault && !hasGoodRow) {
    const advice = source.advise?.(firstFault.field) ?? '';
    throw new Error(`it holds no usable place: ${firstFault.text}${advice}`);
  }
  await map?.end();
}
