import { openSource } from '@/import/readers/open-source';
import { describeReport } from '@/import/report';
import { runImport } from '@/import/run-import';
import { loadSamplePlaces } from '@/import/samples/load-samples';
import { createProgressLine } from './progress-line';
import { withDatabase } from './with-database';

export function importVenues(files: string[]): Promise<void> {
  return withDatabase(
    async (db) => {
      const now = Date.now();
      // Before a first `serve` too, so that the samples end up the same whichever runs first.
      await loadSamplePlaces(db, now);
      const line = createProgressLine(process.stdout);
      const running = runImport(db, files.map(openSource), { now, progress: line.show });
      console.log(describeReport(await running.finally(line.clear)));
    },
    { mayCreate: true },
  );
}
