import type { Page, Payment, PaymentInput, SupplierCodeStatus } from '@podyezd/domain';
import { downloadFile, fetchJson, sendRequest } from '@/shared/api/httpClient';

export function createPayment(input: PaymentInput): Promise<Payment> {
  return sendRequest('POST', '/payments', input);
}

export function fetchPayment(paymentId: string): Promise<Payment> {
  return fetchJson(`/payments/${paymentId}`);
}

export function cancelPayment(paymentId: string): Promise<Payment> {
  return sendRequest('POST', `/payments/${paymentId}/cancel`);
}

export function fetchPaymentHistory(cursor?: string): Promise<Page<Payment>> {
  return fetchJson('/payments', { cursor });
}

export function fetchApartmentPayments(
  apartmentId: string,
  cursor?: string,
): Promise<Page<Payment>> {
  return fetchJson(`/apartments/${apartmentId}/payments`, { cursor });
}

export function downloadReceipt(paymentId: string): Promise<ArrayBuffer> {
  return downloadFile(`/payments/${paymentId}/receipt`);
}

export function checkSupplierCode(payload: string): Promise<SupplierCodeStatus> {
  return sendRequest('POST', '/supplier-codes/check', { payload });
}
