/** OpenStreetMap tags. CSV columns and GeoJSON properties are turned into these too. */
export type Tags = Readonly<Record<string, string | undefined>>;

// Line breaks and other controls, which include the NUL that PostgreSQL cannot store.
const BLANKS = /[\s\p{Control}\p{Surrogate}]+/gu;

const TIDY_ASCII = /^[!-~]+( [!-~]+)*$/;

/** Far over any value's limit. The time to normalise or match a text can grow with its square. */
const LONGEST_READ = 8000;

function tidyText(text: string): string {
  // Most values need nothing done, and this test costs a fraction of doing it.
  if (text.length < 256 && TIDY_ASCII.test(text)) return text;
  return text.replace(BLANKS, ' ').trim().slice(0, LONGEST_READ).normalize();
}

/** The first of these tags that holds any text. */
export function textOf(tags: Tags, ...keys: string[]): string | undefined {
  for (const key of keys) {
    const text = tags[key] && tidyText(tags[key]);
    if (text) return text;
  }
  return undefined;
}

/** The same for a value from a fixed list, however it was typed: "Pet Shop" is `pet_shop`. */
export function choiceOf(tags: Tags, ...keys: string[]): string | undefined {
  return textOf(tags, ...keys)
    ?.normalize('NFKC')
    .toLowerCase()
    .replace(/[ -]/g, '_');
}

/** The same for a list, such as `designated;leashed`. */
export function choicesOf(tags: Tags, key: string): string[] {
  return choiceOf(tags, key)?.split(/_?;_?/) ?? [];
}

/** A decimal number, written with a point or a comma. */
export function numberOf(tags: Tags, key: string): number | undefined {
  const text = textOf(tags, key)?.normalize('NFKC').replace(',', '.').replace('−', '-');
  return text && /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : undefined;
}

/** An id or a phone number. A program that takes one for a quantity writes 12 as 12.0. */
export function digitsOf(tags: Tags, key: string): string | undefined {
  return textOf(tags, key)?.replace(/^(\d+)\.0+$/, '$1');
}

/** The start of a value, fit for one line of a message. */
export function excerptOf(value: string | undefined, length = 40): string | undefined {
  return textOf({ value }, 'value')?.slice(0, length);
}

const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
  ['long', 'lon'],
  ['openinghours', 'opening_hours'],
  ['wkt', 'geometry'],
  ['geom', 'geometry'],
  ['the_geom', 'geometry'],
  ['dog_size', 'dog:size'],
]);

/** The tag that a column's heading stands for: "Opening Hours" is `opening_hours`. */
export function keyOfHeading(heading: string): string {
  const key = choiceOf({ heading }, 'heading') ?? '';
  return COLUMN_ALIASES.get(key) ?? key;
}
