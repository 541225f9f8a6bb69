import { extname, join } from 'node:path';
import { Piscina } from 'piscina';

const EXTENSION = extname(import.meta.filename);

/** Run from the source, as in tests, a thread needs a TypeScript loader of its own. */
function sourceLoader(): string[] {
  const tsx = import.meta.resolve('tsx/esm/api');
  const tsconfig = JSON.stringify(join(import.meta.dirname, '../../tsconfig.json'));
  const program = `import { register } from '${tsx}'; register({ tsconfig: ${tsconfig} });`;
  return ['--import', `data:text/javascript,${encodeURIComponent(program)}`];
}

/** Threads that start when first needed. `program` has no extension, and is an entry of the build. */
export function createThreads(
  program: string,
  limits: { maxThreads: number; idleTimeout: number },
): Piscina {
  return new Piscina({
    filename: program + EXTENSION,
    execArgv: EXTENSION === '.ts' ? sourceLoader() : [],
    minThreads: 0,
    ...limits,
    recordTiming: false,
  });
}
