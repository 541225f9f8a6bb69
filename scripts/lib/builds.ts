import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { EXPO_ENV, step } from './steps';

const SHARED_INPUTS = ['packages'];
const NOT_AN_INPUT = /^(node_modules|\..+|.+\.test\.tsx?|.+\.tsbuildinfo)$/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_AN_INPUT.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

function buildIfChanged(name: string, inputs: string[], build: () => void): void {
  const fingerprint = createHash('sha256');
  for (const file of ['package-lock.json', ...[...SHARED_INPUTS, ...inputs].flatMap(filesUnder)]) {
    fingerprint.update(file).update(readFileSync(file));
  }
  const wanted = fingerprint.digest('hex');
  const stamp = `dist/${name}.stamp`;
  if (existsSync(`dist/${name}`) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted)
    return;
  mkdirSync('dist', { recursive: true });
  writeFileSync(stamp, '');
  build();
  writeFileSync(stamp, wanted);
}

export function buildServer(): void {
  buildIfChanged('server', ['apps/api/src'], () =>
    step('Building the server', 'tsdown', { cwd: 'apps/api', isSetUp: true }),
  );
}

export function buildWebApp(): void {
  buildIfChanged('web', ['apps/mobile'], () => {
    step(
      'Building the app for the browser',
      'expo export --platform web --output-dir ../../dist/web',
      {
        cwd: 'apps/mobile',
        env: EXPO_ENV,
        isSetUp: true,
      },
    );
    precompress('dist/web');
  });
}

function precompress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    );
  }
}
