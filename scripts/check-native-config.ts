import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { SaxesParser } from 'saxes';
import { NEEDED, permissionProblems, type AndroidEntry } from './lib/permission-rules';
import { EXPO_ENV } from './lib/steps';

// Fails unless the native projects would ask for exactly the permissions that the app needs, and
// hold what a phone needs to launch it and to hand it the server's links.

const HOST = 'pet-friends.example';
const APP_PACKAGE = resolve(import.meta.dirname, '../apps/mobile/package.json');

interface Introspection {
  autolinkedModules: string[];
  modResults: {
    ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
    android: { manifest: { manifest: { 'uses-permission': { $: AndroidEntry }[] } } };
  };
}

function introspect(): Introspection {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: resolve(APP_PACKAGE, '..'),
    env: { ...process.env, ...EXPO_ENV, API_URL: `https://${HOST}` },
    encoding: 'utf8',
  });
  return (JSON.parse(json) as { _internal: Introspection })._internal;
}

/** Introspection stops before Gradle merges in each library's own manifest. */
function libraryEntries(library: string): AndroidEntry[] {
  const manifest = createRequire(APP_PACKAGE)
    .resolve.paths(library)
    ?.map((folder) => join(folder, library, 'android/src/main/AndroidManifest.xml'))
    .find((path) => existsSync(path));
  if (!manifest) return [];
  const entries: AndroidEntry[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'uses-permission') entries.push(attributes as unknown as AndroidEntry);
  });
  parser.write(readFileSync(manifest, 'utf8')).close();
  return entries;
}

const { autolinkedModules, modResults } = introspect();
const { dependencies } = JSON.parse(readFileSync(APP_PACKAGE, 'utf8')) as { dependencies: object };
const problems = permissionProblems({
  ...modResults.ios,
  androidEntries: [
    ...modResults.android.manifest.manifest['uses-permission'].map((entry) => entry.$),
    ...[...autolinkedModules, ...Object.keys(dependencies)].flatMap(libraryEntries),
  ],
});

const { infoPlist, entitlements } = modResults.ios;
const MUST_HOLD = [
  ['iOS lacks a scene manifest.', infoPlist.UIApplicationSceneManifest, 'UISceneConfigurations'],
  ['iOS would not open shared links.', entitlements, `"applinks:${HOST}"`],
  ['Android would not open shared links.', modResults.android, `"android:host":"${HOST}"`],
  ['Android would not verify shared links.', modResults.android, '"android:autoVerify":"true"'],
] as const;
for (const [problem, generated, text] of MUST_HOLD)
  if (!JSON.stringify(generated ?? null).includes(text)) problems.push(problem);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
for (const [platform, needed] of Object.entries(NEEDED)) {
  console.log(
    `${platform} asks for the ${Object.keys(needed).length} permissions it needs, and no others.`,
  );
}
