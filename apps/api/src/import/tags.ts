/** OpenStreetMap tags. CSV columns and GeoJSON properties are turned into these too. */
export type Tags = Readonly<Record<string, string | undefined>>;

// Line breaks and other controls, which include the NUL that PostgreSQL cannot store.
const BLANKS = /[\s\p{Control}\p{Surrogate}]+/gu;

export function tidyText(text: string): string {
  return text.replace(BLANKS, ' ').trim().normalize();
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
export function wordOf(tags: Tags, ...keys: string[]): string | undefined {
  return textOf(tags, ...keys)
    ?.toLowerCase()
    .replace(/[ -]/g, '_');
}
