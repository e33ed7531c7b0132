import { parseSupplierQr, payeeNameSchema, type SupplierCode } from '@podyezd/domain';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { BankDetailsCard } from '@/features/resident/payment/BankDetailsCard';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  FactRow,
  ItemRow,
  Money,
  QueryPlaceholder,
  Screen,
  Text,
} from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useSupplierCodeStatus } from '@/shared/hooks/usePayments';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { selectApartment } from '@/store/sessionStore';

const payeeFormSchema = z.object({ payeeName: payeeNameSchema });

function SupplierConfirmation({
  payload,
  code,
}: {
  payload: string;
  code: SupplierCode;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters();
  const statusQuery = useSupplierCodeStatus(payload);
  const { ownBill, previousPayment } = statusQuery.data ?? {};
  const form = useZodForm(payeeFormSchema, { payeeName: code.name ?? '' });

  useEffect(() => {
    if (!ownBill) return;
    const { apartmentId, periodId } = ownBill;
    selectApartment(apartmentId);
    navigation.popToTop();
    if (periodId) navigation.navigate('Bill', { apartmentId, periodId });
  }, [ownBill, navigation]);

  const continueToPayment = form.handleSubmit(({ payeeName }) => {
    // The scanner is removed from the stack, so that "Done" does not scan the same bill again.
    navigation.popToTop();
    navigation.navigate('SupplierPayment', { payload, payeeName });
  });

  const hero = (
    <View className="px-1">
      {code.amount === null ? (
        <Text color="onHeader">{t('qr.noAmount')}</Text>
      ) : (
        <Money amount={code.amount} color="onHeader" />
      )}
    </View>
  );
  return (
    <Screen
      hasOverlap
      title={t('qr.confirmTitle')}
      hero={hero}
      footer={
        <Button
          size="large"
          label={t(previousPayment ? 'qr.payAgain' : 'common.continue')}
          isDisabled={!statusQuery.data}
          onPress={continueToPayment}
        />
      }
    >
      <Card isRaised>
        {code.name ? (
          <ItemRow
            appearance={{ icon: 'qr-code', tone: 'violet' }}
            title={code.name}
            subtitle={t('payment.payee')}
          />
        ) : (
          <>
            <Callout tone="warning" message={t('qr.nameUnreadable')} />
            <FormField control={form.control} name="payeeName" label={t('payment.payee')} />
          </>
        )}
        <FactRow label={t('payment.purpose')} value={code.purpose} />
        <FactRow label={t('common.accountNumber')} value={code.payerAccount} />
        {previousPayment && (
          <Callout
            tone="warning"
            title={t('qr.alreadyPaid')}
            message={`${formatMoney(previousPayment.amount)}, ${formatDate(previousPayment.createdAt)}`}
          />
        )}
      </Card>
      <BankDetailsCard details={code} />
      {(statusQuery.isError || statusQuery.isPaused) && <QueryPlaceholder query={statusQuery} />}
    </Screen>
  );
}

export function InvalidCodeScreen(): ReactNode {
  const t = useTranslation();
  return (
    <Screen title={t('qr.title')}>
      <EmptyState icon="qr-code" tone="rose" title={t('errors.supplier_code_invalid')} />
    </Screen>
  );
}

export function SupplierCodeScreen({ route }: StackScreenProps<'SupplierCode'>): ReactNode {
  const payload = route.params?.payload ?? '';
  const code = parseSupplierQr(payload);
  return code.ok ? <SupplierConfirmation payload={payload} code={code} /> : <InvalidCodeScreen />;
}
