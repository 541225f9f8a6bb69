import type { WriteStream } from 'node:tty';
import type { Progress } from '@/import/run-import';

const TERMINAL_EVERY_MS = 100;
const LOG_EVERY_MS = 2000;

/** One line that is rewritten on a terminal. In a log, a new line now and then. */
export function createProgressLine(output: WriteStream): { show: Progress; clear(): void } {
  const everyMs = output.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS;
  let last = { step: '', at: 0 };

  function clear(): void {
    if (!output.isTTY) return;
    output.cursorTo(0);
    output.clearLine(0);
  }

  function show(step: string, done?: number | string): void {
    const at = Date.now();
    if (step === last.step && at - last.at < everyMs) return;
    const text = step === last.step && done ? `${step}: ${done.toLocaleString('en')}` : `${step}…`;
    last = { step, at };
    clear();
    output.write(output.isTTY ? text.slice(0, output.columns - 1) : `${text}\n`);
  }

  return { show, clear };
}
