import { z } from 'zod';
import { invalidInput } from '@/services/error-reply';

type Verdict = { value: unknown } | { error: Error };

/** Checks one part of a request. The schema is compiled at its first use, to keep start-up short. */
export function createValidator({ schema }: { schema: z.ZodType }): (input: unknown) => Verdict {
  let compiled: z.ZodType | undefined;
  return (input) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(input);
    return error ? { error: invalidInput(error) } : { value: data };
  };
}
