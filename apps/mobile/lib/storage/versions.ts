/**
 * Turns one version of a stored value into the next. A list of them starts from version 1, and a
 * released one is never edited. Each spells out the shape that it reads, and calls no live code.
 */
export type Migration = (stored: never) => unknown;

export function latestVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

export async function upgrade(
  stored: unknown,
  version: number,
  migrations: Migration[],
): Promise<unknown> {
  let value = stored;
  for (const migrate of migrations.slice(version - 1)) value = await migrate(value as never);
  return value;
}
