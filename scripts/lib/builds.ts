import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildIfChanged } from './build-if-changed';
import { EXPO_ENV, step } from './steps';

const CITY_LIST = 'apps/api/dist/cities.sqlite';
const KIND_WORDS = 'apps/api/dist/kind-words.json';
const SAMPLE_MAP = 'apps/api/dist/sample-map';
const INSTALLER = 'scripts/make-installable.ts';

function buildCityList(): void {
  const builder = 'apps/api/src/services/cities/build';
  buildIfChanged(CITY_LIST, [builder, 'packages/core/src/fold-text.ts'], () =>
    step('Building the city list', `tsx ${builder}/write-city-list.ts ${CITY_LIST}`, {
      isSetUp: true,
    }),
  );
}

function buildKindWords(): void {
  const builder = 'apps/api/src/services/venue-search/write-kind-words.ts';
  buildIfChanged(KIND_WORDS, [builder, 'packages/core/src/fold-text.ts'], () =>
    step('Building the words for kinds of venue', `tsx ${builder} ${KIND_WORDS}`, {
      isSetUp: true,
    }),
  );
}

function buildSampleMap(): void {
  const inputs = ['import/map', 'import/samples', 'city-map'].map((part) => `apps/api/src/${part}`);
  const builder = 'apps/api/src/import/map/sample/write-sample-map.ts';
  buildIfChanged(
    SAMPLE_MAP,
    [
      ...inputs,
      'packages/core/src/search-words.ts',
      'packages/core/src/fold-text.ts',
      'packages/core/src/map-tiles.ts',
    ],
    () =>
      step('Drawing the sample map', `tsx ${builder} ${SAMPLE_MAP}`, {
        env: { TSX_TSCONFIG_PATH: 'apps/api/tsconfig.json' },
        isSetUp: true,
      }),
  );
}

/** The tests need them too. */
export function buildLists(): void {
  buildCityList();
  buildKindWords();
  buildSampleMap();
}

export function buildServer(): void {
  buildLists();
  buildIfChanged('dist/server', ['packages', 'apps/api/src', 'apps/api/tsdown.config.ts'], () =>
    step('Building the server', 'tsdown', { cwd: 'apps/api', isSetUp: true }),
  );
}

export function buildWebApp(): void {
  buildIfChanged('dist/web', ['packages', 'apps/mobile', INSTALLER], () => {
    step(
      'Building the app for the browser',
      'expo export --platform web --output-dir ../../dist/web',
      {
        cwd: 'apps/mobile',
        env: EXPO_ENV,
        isSetUp: true,
      },
    );
    step('Making it installable', `tsx ${INSTALLER}`, { isSetUp: true });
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
