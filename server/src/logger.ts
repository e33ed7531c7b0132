import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_PATTERN = /[^\s<>"]+@[^\s<>"/]+\.[a-z]{2,}/gi;

/** Copies known fields only: driver errors carry bound parameters, and SMTP errors recipients. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, '[e-mail]'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
