import { z } from 'zod';
import { periodSummarySchema } from '../bills';
import { monthSchema } from '../common';
import { noticeSchema } from '../notices';

export const homeSchema = z
  .object({
    amountDue: z.int(),
    /** The newest period. */
    bill: periodSummarySchema.nullable(),
    isCardPaymentAvailable: z.boolean(),
    /** Progress in the reading window that opened last. */
    readings: z.object({ month: monthSchema, meterCount: z.int(), reportedCount: z.int() }),
    notices: z.array(noticeSchema),
    unreadMessageCount: z.int(),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
