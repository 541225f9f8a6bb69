/** The code that Node or a database driver put on an error, or an empty string. */
export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** A failure to reach a host with several addresses has a code, but no message. */
export function causeOf(error: unknown): string {
  return error instanceof Error ? error.message || codeOf(error) : String(error);
}

/** A failure whose message holds nothing of any member's, and may therefore be logged. */
export class ExplainedError extends Error {}
