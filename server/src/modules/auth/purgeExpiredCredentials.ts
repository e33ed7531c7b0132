import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { rateLimitCounters } from '../access/tables';
import { sessions, signInCodes } from './tables';

export const purgeExpiredCredentialsJob: Job = {
  name: 'purge_expired_credentials',
  workerPool: 'mail',
  schedule: '10 * * * *',
  async run({ db, clock }) {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
    await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
    // rate-limiter-flexible writes `expire` from the system clock.
    await db.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
  },
};
