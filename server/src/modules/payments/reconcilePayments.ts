import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enqueueJobs, type Job } from '../../jobs/job';
import { syncPayment } from './syncPayment';
import { paymentIsOpen, payments } from './tables';

export const syncPaymentJob: Job<{ paymentId: string }> = {
  name: 'sync_payment',
  workerPool: 'urgent',
  getKey: ({ paymentId }) => paymentId,
  async run(context, { paymentId }) {
    const [payment] = await context.db.select().from(payments).where(eq(payments.id, paymentId));
    if (payment) await syncPayment(context, payment);
  },
};

/** Enqueues a status query for every open payment, or for the one with `orderId`. */
export async function enqueuePaymentSync(db: Database, orderId?: string): Promise<void> {
  const payloads = await db
    .select({ paymentId: payments.id })
    .from(payments)
    .where(and(paymentIsOpen, orderId ? eq(payments.id, orderId) : undefined));
  await enqueueJobs(db, syncPaymentJob, payloads);
}

export const reconcilePaymentsJob: Job = {
  name: 'reconcile_payments',
  workerPool: 'urgent',
  schedule: '* * * * *',
  run: ({ db }) => enqueuePaymentSync(db),
};
