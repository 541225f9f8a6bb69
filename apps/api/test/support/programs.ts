import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const run = promisify(execFile);

export interface Running {
  pid: number;
  /** What the line that announced it matched. */
  announced: string;
  /** The lines that it has printed so far. */
  output: string[];
  /** Waits for it to end, and gives its exit code: null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a program, and waits until it prints a line that says it is ready. */
export async function startProgram(
  [command = '', ...args]: string[],
  ready: RegExp,
  options: SpawnOptions = {},
): Promise<Running> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const exit = once(child, 'close');
  const output: string[] = [];
  const announced = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const found = ready.exec(line);
        if (found) resolve(found[0]);
      });
    }
    exit.then(() => reject(new Error(`${command} ended:\n${output.join('\n')}`)), reject);
  });
  return {
    pid: child.pid ?? 0,
    announced,
    output,
    async stop(signal = 'SIGINT') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
