import { containsEmailAddress } from '@pet-friends/core/email-address';
import pino, { type DestinationStream, type Logger } from 'pino';
import { describeError } from './logged-error';

/** A log on a full disk loses lines, and does not end the server. */
function standardOutput(): DestinationStream {
  return pino.destination({ maxLength: 2 ** 20 }).on('error', () => undefined);
}

function withoutAddress(text: unknown): string | undefined {
  if (typeof text !== 'string') return undefined;
  return containsEmailAddress(text) ? '(withheld: it held an address)' : text;
}

/** A line holds a fixed sentence, `where` and `err`. Whatever else a caller passes is dropped. */
export function createLog(destination = standardOutput()): Logger {
  return pino(
    {
      base: null,
      serializers: { err: describeError },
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
