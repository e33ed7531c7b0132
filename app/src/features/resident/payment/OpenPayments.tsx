import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { CardList, ItemRow } from '@/shared/components/ui';
import { useOwnPaymentAttempts } from '@/shared/hooks/usePaymentAttempt';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Reopens the payment that was on screen when the app was killed. */
export function useResumePayment(): void {
  const navigation = useAppNavigation();
  const attempts = useOwnPaymentAttempts();
  const [interrupted] = useState(() => attempts.find((attempt) => !attempt.isDismissed));
  useEffect(() => {
    if (interrupted)
      navigation.navigate('PaymentProgress', { target: interrupted.target }, { pop: true });
  }, [interrupted, navigation]);
}

export function OpenPaymentCards(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const attempts = useOwnPaymentAttempts();
  return (
    <CardList>
      {attempts.map(({ target, input }) => (
        <ItemRow
          key={target}
          appearance={{ icon: 'time', tone: 'amber' }}
          title={t('payment.recent', { amount: formatMoney(input.amount) })}
          subtitle={t('payment.checkResult')}
          onPress={() => navigation.navigate('PaymentProgress', { target })}
        />
      ))}
    </CardList>
  );
}
