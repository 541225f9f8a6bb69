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
    at: stack.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { err: withoutMessage } }, destination);
}
