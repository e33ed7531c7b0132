import { isOpenPayment } from '@podyezd/domain';
import type { ServerContext } from '../../context';
import type { Order } from '../../gateways/cardProvider';
import type { Caller } from '../access/caller';
import { toOrderId } from './orderId';
import { failPaymentWithoutForm, updateOpenPayment } from './syncPayment';
import type { PaymentRow } from './tables';

export const RETURN_PATH = '/payment-return';
export const CALLBACK_PATH = '/payment-callbacks';

/** Opens the payment's order and stores its card form's address. Safe to repeat. */
export async function openOrder(
  context: ServerContext,
  payer: Caller,
  payment: PaymentRow,
  origin: string,
): Promise<void> {
  const { db, cardProvider, logger } = context;
  if (!isOpenPayment(payment) || payment.formUrl !== null || !payment.payee || !cardProvider)
    return;

  let result: Order | 'payee_unsupported' | 'provider_unavailable';
  try {
    result = await cardProvider.openOrder({
      orderId: toOrderId(payment.id),
      amount: payment.amount,
      currency: 'RUB',
      purpose: payment.purpose ?? payment.payee.name,
      payee: payment.payee,
      payer: { contact: payer.authId, accountNumber: payment.payerAccountNumber },
      language: payer.language,
      returnUrl: `${origin}${RETURN_PATH}?language=${payer.language}`,
      callbackUrl: `${origin}${CALLBACK_PATH}`,
    });
  } catch (error) {
    logger.warn({ error, paymentId: payment.id }, 'Card provider did not open the order');
    result = 'provider_unavailable';
  }

  if (typeof result === 'string') await failPaymentWithoutForm(db, payment.id, result);
  else
    await updateOpenPayment(db, payment.id, {
      formUrl: result.formUrl,
      providerRef: result.reference,
    });
}
