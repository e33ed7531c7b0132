import { bankPaymentInputSchema } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { AccountRow } from '@/features/staff/register/AccountRow';
import type { StackScreenProps } from '@/navigation/routes';
import { Card, DateField, QueryContent } from '@/shared/components/ui';
import { moneyTextSchema } from '@/shared/forms/fieldSchemas';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useToday } from '@/shared/hooks/useClock';
import { useEnterBankPayment } from '@/shared/hooks/useCompanyPayments';
import { useApartmentAccount } from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';

const bankPaymentFormSchema = bankPaymentInputSchema.extend({
  amount: moneyTextSchema.pipe(bankPaymentInputSchema.shape.amount),
});

export function BankPaymentEditorScreen({
  navigation,
  route,
}: StackScreenProps<'BankPaymentEditor'>): ReactNode {
  const t = useTranslation();
  const { apartmentId } = route.params;
  const accountQuery = useApartmentAccount(apartmentId);
  const enterPayment = useEnterBankPayment();
  const today = useToday();
  const form = useZodForm(bankPaymentFormSchema, {
    apartmentId,
    amount: '',
    bankReference: '',
    paidOn: today,
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t('office.bankPayment')}
      onSubmit={(input) => enterPayment(input).then(navigation.goBack)}
    >
      <QueryContent query={accountQuery}>
        {(account) => (
          <Card>
            <AccountRow account={account} />
          </Card>
        )}
      </QueryContent>
      <Card>
        <FormField control={control} name="amount" label={t('common.amount')} inputMode="decimal" />
        <FormField control={control} name="paidOn" label={t('common.date')} Input={DateField} />
        <FormField
          control={control}
          name="bankReference"
          label={t('payment.reference')}
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
