import { containsEmailAddress } from '@pet-friends/core/email-address';
import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: string;
  at: string[];
}

/** An error's message can quote what a member sent, so only its kind and place are kept. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, at: [] };
  const stack = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    ...('code' in error && { code: String(error.code) }),
    at: stack.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) ?? [],
  };
}

function withoutAddress(text: unknown): string | undefined {
  if (typeof text !== 'string') return undefined;
  return containsEmailAddress(text) ? '(withheld: it held an address)' : text;
}

/** A line holds a fixed sentence, `where` and `err`. Whatever else a caller passes is dropped. */
export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {
      base: null,
      serializers: { err: withoutMessage },
      hooks: {
        logMethod([first, second]: unknown[], write) {
          const details = first instanceof Error ? { err: first } : Object(first);
          const { err, where } = details as { err?: unknown; where?: unknown };
          // Without a sentence of ours, pino would use the error's message.
          const sentence = withoutAddress(typeof first === 'string' ? first : second) ?? '-';
          write.call(this, { err, where: withoutAddress(where) }, sentence);
        },
      },
    },
    destination,
  );
}
