// A program of its own: video-copier SOURCE TARGET prints a CopyOutcome as JSON.
// It runs without the `@/` alias, so all that it imports does without.
import { writeSync } from 'node:fs';
import { Logging, LogLevel } from 'mediabunny';
import { isDiskFull } from '../../../disk-space';
import { copyVideo } from './copy-video';
import { RefusedVideo, type CopyOutcome } from './outcome';

function finish(outcome: CopyOutcome): never {
  writeSync(process.stdout.fd, JSON.stringify(outcome));
  process.exit();
}

function fail(error: unknown): never {
  if (error instanceof RefusedVideo) finish({ problem: error.problem });
  finish({ problem: isDiskFull(error) ? 'disk_full' : 'damaged' });
}

Logging.level = LogLevel.Silent;
process.on('uncaughtException', fail);
const [source, target] = process.argv.slice(2) as [string, string];
copyVideo(source, target).then(finish, fail);
