import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** Each pool has its own workers, so bulk mail and imports never delay urgent jobs. */
export type WorkerPoolName = 'urgent' | 'mail' | 'imports';

export interface Job<Payload = unknown> {
  name: string;
  workerPool: WorkerPoolName;
  /** A crontab expression. A scheduled job also runs when a server starts. */
  schedule?: string;
  /** Pending jobs with an equal key are merged into one. */
  getKey?(payload: Payload): string;
  /** Lower values run first; the default is 0. */
  getPriority?(payload: Payload): number;
  /** Must be idempotent: a job that throws is retried with exponential backoff. */
  run(context: ServerContext, payload: Payload): Promise<unknown>;
}

/** Pass a transaction as `db` to commit the jobs together with the change that caused them. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    priority: job.getPriority?.(payload),
    job_key: job.getKey && `${job.name}:${job.getKey(payload)}`,
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
