import { clientKeySchema, languageSchema } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { defineRoute } from '../../http/route';
import { users } from '../accounts/tables';
import { CALLBACK_PATH, RETURN_PATH } from './openOrder';
import { ORDER_ID_PATTERN } from './orderId';
import { enqueuePaymentSync } from './reconcilePayments';
import {
  renderClosedSheetPage,
  renderReturnPage,
  renderSheetPage,
  type CardSheet,
} from './sheetPages';
import { paymentIsOpen, payments } from './tables';

async function findCardSheet(db: Database, sheetToken: string): Promise<CardSheet | null> {
  const [row] = await db
    .select({
      payee: payments.payee,
      amount: payments.amount,
      formUrl: payments.formUrl,
      language: users.language,
    })
    .from(payments)
    .leftJoin(users, eq(users.id, payments.userId))
    .where(and(eq(payments.sheetToken, sheetToken), paymentIsOpen));
  if (!row?.formUrl || !row.payee) return null;
  return {
    language: row.language ?? 'ru',
    payeeName: row.payee.name,
    amount: row.amount,
    formUrl: row.formUrl,
  };
}

export const providerRoutes = [
  defineRoute({
    method: 'get',
    path: '/pay/{token}',
    summary: "Show the card sheet around the provider's form",
    access: 'public',
    params: z.object({ token: clientKeySchema }),
    produces: 'text/html',
    async handle({ context, params }) {
      const sheet = await findCardSheet(context.db, params.token);
      return sheet ? renderSheetPage(sheet) : renderClosedSheetPage();
    },
  }),
  defineRoute({
    method: 'get',
    path: RETURN_PATH,
    summary: "Tell the app that the payer has left the provider's form",
    access: 'public',
    query: z.object({ language: languageSchema.default('ru') }),
    produces: 'text/html',
    handle: ({ query }) => renderReturnPage(query.language),
  }),
  defineRoute({
    method: 'post',
    path: CALLBACK_PATH,
    summary: 'Trigger a status query for an order; the content of the call is never trusted',
    access: 'public',
    body: z.object({ orderId: z.string().regex(ORDER_ID_PATTERN) }),
    handle: ({ context, body }) => enqueuePaymentSync(context.db, body.orderId),
  }),
];
