import { spawnSync } from 'node:child_process';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface StepOptions {
  /** With these the command is a program's name, and no shell reads them. */
  args?: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Keeps standard output free for the command that follows the set-up. */
  isSetUp?: boolean;
}

/** Announces and runs one command, and ends this script if it fails. */
export function step(
  title: string,
  command: string,
  { args, cwd, env, isSetUp }: StepOptions = {},
): void {
  console.error(`• ${title}`);
  const { status } = spawnSync(command, args ?? [], {
    cwd,
    env: { ...process.env, ...env },
    shell: !args,
    stdio: ['inherit', isSetUp ? process.stderr : 'inherit', 'inherit'],
  });
  if (status !== 0) process.exit(status ?? 1);
}
