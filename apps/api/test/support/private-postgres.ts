import { chownSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { run, startProgram, type Running } from './programs';

async function postgresId(flag: '-u' | '-g'): Promise<number> {
  return Number((await run('id', [flag, 'postgres'])).stdout);
}

/** A PostgreSQL of one's own, reached through a socket in its folder, where it keeps its data. */
export async function startPostgres(
  folder: string,
  settings: string[] = [],
): Promise<Running & { url: string }> {
  const bin = process.env.PG_BIN ?? (await run('pg_config', ['--bindir'])).stdout.trim();
  const data = join(folder, 'data');
  mkdirSync(folder, { recursive: true });
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: await postgresId('-u'), gid: await postgresId('-g') }
      : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  if (!existsSync(data)) {
    const flags = ['-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync'];
    await run(join(bin, 'initdb'), ['-D', data, ...flags], options);
  }
  const flags = ['listen_addresses=', ...settings].flatMap((setting) => ['-c', setting]);
  const server = await startProgram(
    [join(bin, 'postgres'), '-D', data, '-k', folder, ...flags],
    /ready to accept connections/,
    options,
  );
  // The host parameter wins over the name, which only makes this a valid DATABASE_URL.
  const url = `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`;
  return { ...server, url };
}
