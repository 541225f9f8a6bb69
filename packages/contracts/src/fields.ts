import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';

// Messages are whole sentences: the server sends them, and the app shows them beside the field.

export const uuid = z.uuid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id: uuid });
export const mediaKey = z.string().regex(/^[\w-]{22}\.(jpg|mp4)$/, 'This is not an uploaded file.');

/** An ISO 8601 instant in a reply. */
export const instant = z.string().meta({ format: 'date-time' });
export const instantInput = z
  .string()
  // Zod wants seconds, and a colon in the offset. ISO 8601 needs neither.
  .overwrite((text) =>
    text.replace(/(T\d\d:\d\d)(?!:)/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({ offset: true, error: 'Give an ISO 8601 date and time.' }));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** The reply to a write that has nothing to tell. */
export const done = z.object({});

// PostgreSQL stores no NUL, and UTF-8 no half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const INVISIBLE = /^[\s\p{Cf}]+$/u;

/** Typed text, trimmed. An emoji counts as one character. */
export function typedText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= 2 * maxCharacters && [...text].length <= maxCharacters,
      `Use at most ${maxCharacters} characters.`,
    )
    .refine((text) => !UNSTORABLE.test(text), 'Remove the characters that are not text.')
    .meta({ maxLength: maxCharacters });
}

export function requiredText(maxCharacters: number): z.ZodString {
  return typedText(maxCharacters)
    .min(1, 'Fill this in.')
    .refine((text) => !INVISIBLE.test(text), 'Fill this in.');
}

/** A number in a query string. Plain coercion would read an empty value as 0. */
export function queryNumber(
  rule: z.ZodNumber,
): z.ZodPipe<z.ZodTransform<unknown, number>, z.ZodNumber> {
  const toNumber = (value: unknown): unknown =>
    typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return z.pipe(
    z.transform<number, unknown>(toNumber),
    rule as z.ZodNumber & z.ZodType<number, unknown>,
  );
}

/** `true` or `false` in a query string. Plain coercion would read both as true. */
export const queryFlag = z.union([z.stringbool(), z.boolean()], 'Use true or false.');

/** Some of a set of choices, joined by commas in a query string. */
export function queryList<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice[], readonly Choice[] | string> {
  const split = (list: readonly Choice[] | string): unknown =>
    typeof list === 'string' ? list.split(/ *, */).filter(Boolean) : list;
  return z.pipe(z.transform(split), z.array(z.enum(choices)) as z.ZodType<Choice[], unknown>);
}

export const listLimit = queryNumber(z.number().int().min(1).max(LIMITS.page.max));

export const pageQuery = z.object({
  limit: listLimit.default(LIMITS.page.usual),
  cursor: z.string().max(400).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

/** `null` at the end of a list. */
export const nextCursor = z.string().nullable();
