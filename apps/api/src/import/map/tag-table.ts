import type { Tags } from '../tags';

/** The meanings of a key's values, as `[meaning, 'value value']`. `*` is any value but `no`. */
type Meanings<Meaning> = [Meaning, string][];

/** Looks tags up in a table whose earlier keys take precedence. */
export function tagTable<Meaning>(
  table: Record<string, Meanings<Meaning>>,
): (tags: Tags) => Meaning | undefined {
  const rows = Object.entries(table).map(([key, meanings]) => ({
    key,
    byValue: new Map(
      meanings.flatMap(([meaning, values]) => values.split(' ').map((value) => [value, meaning])),
    ),
  }));
  return (tags) => {
    for (const { key, byValue } of rows) {
      const value = tags[key];
      if (value === undefined || value === 'no') continue;
      const meaning = byValue.get(value) ?? byValue.get('*');
      if (meaning !== undefined) return meaning;
    }
    return undefined;
  };
}
