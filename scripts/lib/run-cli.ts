import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Runs the built `pet-friends-map` in this process, so that signals and exit codes are its own. */
export async function runCli(args: string[]): Promise<void> {
  const cli = resolve('dist/server/cli.mjs');
  process.argv = [process.execPath, cli, ...args];
  await import(pathToFileURL(cli).href);
}
