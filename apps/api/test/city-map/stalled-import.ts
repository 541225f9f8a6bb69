import { openDatabase } from '@/db/database';
import { openSource } from '@/import/readers/open-source';
import { runImport } from '@/import/run-import';
import { readSettings } from '@/settings';

// An import that writes the map of its file, then says so and waits to be killed.

const settings = readSettings(process.env);
const { db } = await openDatabase(settings);
await runImport(db, [openSource(process.argv[2]!), openSource('next')], {
  now: Date.now(),
  disk: settings,
  progress(step) {
    if (!step.endsWith('next')) return;
    console.log('stalled');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
});
