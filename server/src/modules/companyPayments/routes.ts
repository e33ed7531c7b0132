import {
  bankPaymentInputSchema,
  companyPaymentQuerySchema,
  companyPaymentSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  paymentEventSchema,
  reasonInputSchema,
} from '@podyezd/domain';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { assignPayment, settleAtProviderAmount, voidPayment } from './correctPayment';
import { getCompanyPayment, listCompanyPayments, listPaymentEvents } from './readCompanyPayments';
import { enterBankPayment } from './recordBankPayments';

export const companyPaymentRoutes = [
  defineRoute({
    method: 'get',
    path: '/company/payments',
    summary: "List the company's payments",
    access: 'staff',
    query: companyPaymentQuerySchema,
    response: createPageSchema(companyPaymentSchema),
    handle: ({ context, caller, query }) => listCompanyPayments(context, caller.companyId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/company/payments',
    summary: 'Enter a payment made at a bank',
    access: 'staff',
    body: bankPaymentInputSchema,
    handle: ({ context, caller, body }) => enterBankPayment(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/payments/{id}',
    summary: "Get one of the company's payments",
    access: 'staff',
    params: idParamsSchema,
    response: companyPaymentSchema,
    handle: ({ context, caller, params }) =>
      getCompanyPayment(context, caller.companyId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/company/payments/{id}/events',
    summary: 'List the staff actions on a payment',
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(paymentEventSchema),
    async handle({ context, caller, params, query }) {
      const payment = await getCompanyPayment(context, caller.companyId, params.id);
      return listPaymentEvents(context.db, payment.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/company/payments/{id}/assign',
    summary: 'Assign or move a payment to an apartment',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ apartmentId: idSchema }),
    handle: ({ context, caller, params, body }) =>
      assignPayment(context, caller, params.id, body.apartmentId),
  }),
  defineRoute({
    method: 'post',
    path: '/company/payments/{id}/void',
    summary: 'Void a payment',
    access: 'admin',
    params: idParamsSchema,
    body: reasonInputSchema,
    handle: ({ context, caller, params, body }) =>
      voidPayment(context, caller, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/company/payments/{id}/settle',
    summary: 'Settle a payment at the amount that the provider reported',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => settleAtProviderAmount(context, caller, params.id),
  }),
];
