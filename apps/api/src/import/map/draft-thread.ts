import { causeOf, codeOf } from '@/system-error';
import type { Entry } from '../entry';
import { readOsm } from '../readers/osm';
import { scanPbf } from '../readers/osm-pbf';
import { startDraft, type DraftPlan, type LocalDraft } from './draft';

// The program of the thread that reads one large PBF file, and drafts its map.

const ENTRIES_PER_STEP = 200;

let draft: LocalDraft;
let entries: AsyncIterator<Entry>;

const STEPS = {
  start({ plan, file }: { plan: DraftPlan; file: string }): void {
    draft = startDraft(plan);
    entries = readOsm(scanPbf(file), draft.add);
  },
  /** The next of its venues, and none at its end. */
  async readOn(): Promise<Entry[]> {
    const read: Entry[] = [];
    while (read.length < ENTRIES_PER_STEP) {
      const next = await entries.next();
      if (next.done) break;
      read.push(next.value);
    }
    return read;
  },
  endDrawing: () => draft.endDrawing(),
  finish: () => draft.finish(),
};

export type Steps = typeof STEPS;

export interface Step {
  name: keyof Steps;
  input?: Parameters<Steps['start']>[0];
}

/** A thrown error would lose its code on the way. */
export type Outcome = { value: unknown } | { failure: { message: string; code: string } };

export default async function runStep({ name, input }: Step): Promise<Outcome> {
  try {
    return { value: await STEPS[name](input as never) };
  } catch (error) {
    return { failure: { message: causeOf(error), code: codeOf(error) } };
  }
}
