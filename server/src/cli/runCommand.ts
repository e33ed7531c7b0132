import { ApiError } from '@podyezd/domain';
import { z } from 'zod';
import { systemClock, type DatabaseContext } from '../context';
import { createDatabase } from '../db/database';
import { getErrorCode } from '../db/errors';
import { migrateDatabase } from '../db/migrate';
import { StartupError } from '../lifecycle';
import { createLogger } from '../logger';
import { databaseEnvironmentSchema, parseEnvironment } from '../settings';

const POOL_SIZE = 2;

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value));
}

export async function withDatabase<Result>(
  command: (context: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema);
  const logger = createLogger('warn', process.stderr);
  await migrateDatabase(DATABASE_URL, logger);
  const db = createDatabase(DATABASE_URL, POOL_SIZE, logger);
  try {
    return await command({ db, clock: systemClock });
  } finally {
    await db.$client.end();
  }
}

/** Rethrows the operator's own mistakes as one-line messages without a stack trace. */
export function rethrowForOperator(error: unknown): never {
  if (error instanceof ApiError)
    throw new StartupError(`Refused: ${error.code} ${JSON.stringify(error.params)}`);
  if (error instanceof z.ZodError) throw new StartupError(z.prettifyError(error));
  if (['ENOENT', 'EACCES', 'EISDIR'].includes(getErrorCode(error)))
    throw new StartupError(String(error));
  throw error;
}
