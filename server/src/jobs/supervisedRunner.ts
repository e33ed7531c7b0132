import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createWorkerLogger } from './workerLogger';

const RESTART_DELAY_MS = SECOND_MS;

/**
 * Runs graphile-worker and restarts it when it shuts down, which it does after losing the database
 * while recording a job's outcome. Returns a function that waits for running jobs and stops it.
 */
export async function startSupervisedRunner(
  { db, logger }: ServerContext,
  options: RunnerOptions,
): Promise<() => Promise<void>> {
  const failedPoolIds = new Set<string>();
  let isStopped = false;

  async function startRunner(): Promise<Runner> {
    if (failedPoolIds.size > 0) {
      await db.execute(
        sql`select graphile_worker.force_unlock_workers(${sql.param([...failedPoolIds])})`,
      );
      failedPoolIds.clear();
    }
    const newRunner = await run({
      ...options,
      pgPool: db.$client,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      // Without batching, the same failure is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    newRunner.events.on('pool:fatalError', ({ workerPool }) => failedPoolIds.add(workerPool.id));
    return newRunner;
  }

  async function superviseRunner(): Promise<void> {
    while (!isStopped) {
      try {
        await (
          await runner
        ).promise;
      } catch (error) {
        logger.warn({ error }, 'Job runner stopped');
      }
      await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      if (!isStopped) runner = startRunner();
    }
  }

  let runner = startRunner();
  await runner;
  void superviseRunner();

  return async () => {
    isStopped = true;
    // Rejects when the runner is between a failure and its restart.
    await runner.then((current) => current.stop()).catch(() => undefined);
  };
}
