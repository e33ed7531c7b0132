import { parseCronItems, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { enqueueJobs, type Job, type WorkerPoolName } from './job';
import { startSupervisedRunner } from './supervisedRunner';

const WORKER_POOL_SIZES: Record<WorkerPoolName, number> = { urgent: 4, mail: 2, imports: 1 };

function createTask(context: ServerContext, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'Job failed');
      // The queue stores the thrown message, and the original may contain personal data.
      throw new Error(`Job ${job.name} failed; see the server log`);
    }
  };
}

function startWorkerPool(
  context: ServerContext,
  jobs: Job[],
  concurrency: number,
): Promise<() => Promise<void>> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } }] : [],
  );
  return startSupervisedRunner(context, {
    concurrency,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Returns a function that waits for the running jobs and stops the workers. */
export async function startWorkers(
  context: ServerContext,
  jobs: Job[],
): Promise<() => Promise<void>> {
  for (const job of jobs.filter(({ schedule }) => schedule))
    await enqueueJobs(context.db, job, [{}]);

  const stopFunctions = await Promise.all(
    Object.entries(WORKER_POOL_SIZES).map(([name, size]) =>
      startWorkerPool(
        context,
        jobs.filter((job) => job.workerPool === name),
        size,
      ),
    ),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stopRunner) => stopRunner()));
  };
}
