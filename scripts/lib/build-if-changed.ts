import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';

const NOT_AN_INPUT = /^(node_modules|\..+|.+\.test\.tsx?|.+\.tsbuildinfo)$/;

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .flatMap((name) => filesAt(join(path, name)));
}

/** Makes a file or folder afresh, unless it was made from these same inputs and libraries. */
export function buildIfChanged(output: string, inputs: string[], build: () => void): void {
  const fingerprint = createHash('sha256');
  for (const file of ['package-lock.json', ...inputs].flatMap(filesAt)) {
    fingerprint.update(file).update(readFileSync(file));
  }
  const wanted = fingerprint.digest('hex');
  const stamp = `dist/${basename(output)}.stamp`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  for (const path of [stamp, output]) {
    rmSync(path, { recursive: true, force: true });
    mkdirSync(dirname(path), { recursive: true });
  }
  build();
  writeFileSync(stamp, wanted);
}
