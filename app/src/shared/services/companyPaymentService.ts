import type {
  BankPaymentInput,
  CompanyPayment,
  CompanyPaymentQuery,
  Page,
  PaymentEvent,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchCompanyPayments(query: CompanyPaymentQuery): Promise<Page<CompanyPayment>> {
  return fetchJson('/company/payments', query);
}

export function fetchCompanyPayment(paymentId: string): Promise<CompanyPayment> {
  return fetchJson(`/company/payments/${paymentId}`);
}

export function fetchPaymentEvents(
  paymentId: string,
  cursor?: string,
): Promise<Page<PaymentEvent>> {
  return fetchJson(`/company/payments/${paymentId}/events`, { cursor });
}

export function enterBankPayment(input: BankPaymentInput): Promise<void> {
  return sendRequest('POST', '/company/payments', input);
}

export function assignPayment(paymentId: string, apartmentId: string): Promise<void> {
  return sendRequest('POST', `/company/payments/${paymentId}/assign`, { apartmentId });
}

export function voidPayment(paymentId: string, reason: string): Promise<void> {
  return sendRequest('POST', `/company/payments/${paymentId}/void`, { reason });
}

export function settlePayment(paymentId: string): Promise<void> {
  return sendRequest('POST', `/company/payments/${paymentId}/settle`);
}
