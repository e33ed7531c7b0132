import { parseSupplierQr } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { AmountScreen } from '@/features/resident/payment/AmountScreen';
import type { StackScreenProps } from '@/navigation/routes';
import { InvalidCodeScreen } from './SupplierCodeScreen';

export function SupplierPaymentScreen({ route }: StackScreenProps<'SupplierPayment'>): ReactNode {
  const code = parseSupplierQr(route.params?.payload ?? '');
  if (!code.ok) return <InvalidCodeScreen />;
  const { payload, payeeName } = route.params;
  return (
    <AmountScreen
      target={payload}
      targetInput={{ supplierPayload: payload, payeeName }}
      payeeName={code.name ?? payeeName}
      subtitle={code.purpose ?? code.account}
      outstanding={code.amount}
    />
  );
}
