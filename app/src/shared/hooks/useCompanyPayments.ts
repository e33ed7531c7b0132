import type { CompanyPayment, CompanyPaymentFilter, PaymentEvent } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BALANCE_TOPICS } from '@/shared/api/queryClient';
import {
  assignPayment,
  enterBankPayment,
  fetchCompanyPayment,
  fetchCompanyPayments,
  fetchPaymentEvents,
  settlePayment,
  voidPayment,
} from '@/shared/services/companyPaymentService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

export function useCompanyPayments(filter: CompanyPaymentFilter): PagedQuery<CompanyPayment> {
  return usePagedQuery(
    ['payments', 'company', filter],
    (cursor) => fetchCompanyPayments({ filter, cursor }),
    { staleTime: 0 },
  );
}

export function useCompanyPayment(paymentId: string): UseQueryResult<CompanyPayment> {
  return useQuery({
    queryKey: ['payments', 'company', paymentId],
    queryFn: () => fetchCompanyPayment(paymentId),
  });
}

export function usePaymentEvents(paymentId: string): PagedQuery<PaymentEvent> {
  return usePagedQuery(['payments', 'events', paymentId], (cursor) =>
    fetchPaymentEvents(paymentId, cursor),
  );
}

export function useEnterBankPayment(): typeof enterBankPayment {
  return useServerAction(enterBankPayment, BALANCE_TOPICS);
}

export function useAssignPayment(): typeof assignPayment {
  return useServerAction(assignPayment, BALANCE_TOPICS);
}

export function useVoidPayment(): typeof voidPayment {
  return useServerAction(voidPayment, BALANCE_TOPICS);
}

export function useSettlePayment(): typeof settlePayment {
  return useServerAction(settlePayment, BALANCE_TOPICS);
}
