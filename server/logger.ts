import { DrizzleQueryError } from 'drizzle-orm';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/** Omits Drizzle's bound parameters and every custom property, which can hold secrets or customer data. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Writes to standard output at least every 100 ms and at exit, instead of once per request. */
export function createBufferedOutput(): DestinationStream {
  return createDestination({ sync: false, minLength: 8_192, periodicFlush: 100 });
}
