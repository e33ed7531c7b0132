import {
  ApiError,
  createPageSchema,
  idParamsSchema,
  isOpenPayment,
  pageQuerySchema,
  paymentInputSchema,
  paymentSchema,
  supplierCodeStatusSchema,
  supplierPayloadSchema,
} from '@podyezd/domain';
import { z } from 'zod';
import { getPublicOrigin } from '../../http/addresses';
import { createDownloadResponse } from '../../http/download';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { createPayment } from './createPayment';
import { loadPaymentRecord, toPayment } from './paymentRecords';
import { listApartmentPayments, listPaymentHistory, requirePaymentAccess } from './readPayments';
import { renderReceiptPdf } from './receiptPdf';
import { getSupplierCodeStatus } from './supplierCodes';
import { cancelPayment, syncPayment } from './syncPayment';

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/payments',
    summary: 'Start a card payment; repeating the request returns the same payment',
    access: 'user',
    body: paymentInputSchema,
    response: paymentSchema,
    handle: ({ context, caller, body, http }) =>
      createPayment(context, caller, body, getPublicOrigin(context, http)),
  }),
  defineRoute({
    method: 'get',
    path: '/payments',
    summary: "List the caller's payments and those of their apartments",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(paymentSchema),
    handle: ({ context, caller, query, http }) =>
      listPaymentHistory(
        context,
        { userId: caller.id, origin: getPublicOrigin(context, http) },
        query.cursor,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/payments/{id}',
    summary: 'Get a payment, querying the provider first while it is open',
    access: 'user',
    params: idParamsSchema,
    response: paymentSchema,
    async handle({ context, caller, params, http }) {
      let record = await requirePaymentAccess(context, caller, params.id);
      if (isOpenPayment(record.payment)) {
        await syncPayment(context, record.payment);
        record = await loadPaymentRecord(context, params.id);
      }
      return toPayment(record, { userId: caller.id, origin: getPublicOrigin(context, http) });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/payments/{id}/cancel',
    summary: "Cancel the caller's payment unless its card was submitted",
    access: 'user',
    params: idParamsSchema,
    response: paymentSchema,
    async handle({ context, caller, params, http }) {
      const { payment } = await loadPaymentRecord(context, params.id);
      if (payment.userId !== caller.id) throw new ApiError('not_found');
      await cancelPayment(context, payment);
      const record = await loadPaymentRecord(context, params.id);
      return toPayment(record, { userId: caller.id, origin: getPublicOrigin(context, http) });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/payments/{id}/receipt',
    summary: "Download a succeeded payment's receipt",
    access: 'user',
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ context, caller, params }) {
      const record = await requirePaymentAccess(context, caller, params.id);
      const pdf = await renderReceiptPdf(record, caller.language);
      return createDownloadResponse(pdf, 'application/pdf', `receipt-${record.payment.number}.pdf`);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/payments',
    summary: "List an apartment's succeeded payments",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(paymentSchema),
    async handle({ context, caller, params, query }) {
      const apartment = await requireApartmentAccess(context.db, caller, params.id);
      return listApartmentPayments(context, apartment, query.cursor);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/supplier-codes/check',
    summary: "Check whether a QR code is the caller's own bill or is already paid",
    access: 'user',
    body: z.object({ payload: supplierPayloadSchema }),
    response: supplierCodeStatusSchema,
    handle: ({ context, caller, body }) =>
      getSupplierCodeStatus(context.db, caller.id, body.payload),
  }),
];
