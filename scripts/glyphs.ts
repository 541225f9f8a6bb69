// Cuts Material Design Icons (Apache 2.0) down to the names in glyphs.json and those given here.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const TARGET = 'apps/mobile/assets/glyphs';

function readCodePoints(file: string): Record<string, number> {
  return JSON.parse(readFileSync(file, 'utf8'));
}

const offered = readCodePoints(`${SOURCE}/glyphmaps/MaterialCommunityIcons.json`);
const names = [...Object.keys(readCodePoints(`${TARGET}.json`)), ...process.argv.slice(2)];
const unknown = names.filter((name) => !Object.hasOwn(offered, name));
if (unknown.length > 0) {
  console.error(`Material Design Icons has no ${unknown.join(', ')}.`);
  process.exit(1);
}

const kept = Object.fromEntries(Object.entries(offered).filter(([name]) => names.includes(name)));
const font = readFileSync(`${SOURCE}/Fonts/MaterialCommunityIcons.ttf`);
const characters = String.fromCodePoint(...Object.values(kept));
writeFileSync(`${TARGET}.ttf`, await subsetFont(font, characters));
writeFileSync(`${TARGET}.json`, `${JSON.stringify(kept, null, 2)}\n`);
