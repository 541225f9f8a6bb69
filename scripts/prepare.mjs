// npm runs this before packing, when installing from git, and after every install in a checkout.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('node_modules/tsx')) {
  process.exit(spawnSync('tsx scripts/build.ts', { shell: true, stdio: 'inherit' }).status ?? 1);
}
// A checkout that is already built needs no build tools.
if (!existsSync('dist/server')) {
  console.error('Building needs the development dependencies: install without --omit=dev or -g.');
  process.exit(1);
}
