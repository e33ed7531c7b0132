import { isOpenPayment, type Payment, type SupplierCodeStatus } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AVAILABLE_OFFLINE } from '@/shared/api/queryClient';
import { saveFile } from '@/shared/platform/files';
import {
  checkSupplierCode,
  downloadReceipt,
  fetchApartmentPayments,
  fetchPayment,
  fetchPaymentHistory,
} from '@/shared/services/paymentService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useResidentCacheOptions } from './useResidentCacheOptions';
import { useServerAction } from './useServerAction';

export const PAYMENT_POLL_INTERVAL_MS = 1500;

export function usePaymentHistory(): PagedQuery<Payment> {
  return usePagedQuery(['payments', 'history'], fetchPaymentHistory, AVAILABLE_OFFLINE);
}

export function useApartmentPayments(apartmentId: string): PagedQuery<Payment> {
  return usePagedQuery(
    ['payments', 'apartment', apartmentId],
    (cursor) => fetchApartmentPayments(apartmentId, cursor),
    useResidentCacheOptions(),
  );
}

export function usePayment(paymentId: string): UseQueryResult<Payment> {
  return useQuery({
    queryKey: ['payments', paymentId],
    queryFn: () => fetchPayment(paymentId),
    refetchInterval: ({ state }) =>
      state.data && isOpenPayment(state.data) ? PAYMENT_POLL_INTERVAL_MS : false,
  });
}

export function useSupplierCodeStatus(payload: string): UseQueryResult<SupplierCodeStatus> {
  return useQuery({
    queryKey: ['payments', 'supplierCode', payload],
    queryFn: () => checkSupplierCode(payload),
    gcTime: 0,
  });
}

export function useSaveReceipt(): (payment: Payment) => Promise<void> {
  return useServerAction(async ({ id, number }) =>
    saveFile(`receipt-${number}.pdf`, 'application/pdf', await downloadReceipt(id)),
  );
}
