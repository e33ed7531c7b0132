import { companySettingsSchema, type CompanySettings } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Caption,
  Card,
  ChoiceRow,
  FieldRow,
  TextField,
  type TextFieldProps,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useValidationMessage, useZodForm } from '@/shared/forms/useZodForm';
import { useUpdateCompany } from '@/shared/hooks/useCompany';
import { useCurrentCompany } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { showToast } from '@/store/overlayStore';

const EMPTY_BANK_DETAILS = {
  account: '',
  bankName: '',
  bic: '',
  correspondentAccount: '',
  taxId: null,
};

const TIME_ZONE_LABELS: Record<string, string> = {
  'Europe/Kaliningrad': 'UTC+2',
  'Europe/Moscow': 'UTC+3',
  'Europe/Samara': 'UTC+4',
  'Asia/Yekaterinburg': 'UTC+5',
  'Asia/Omsk': 'UTC+6',
  'Asia/Krasnoyarsk': 'UTC+7',
  'Asia/Irkutsk': 'UTC+8',
  'Asia/Yakutsk': 'UTC+9',
  'Asia/Vladivostok': 'UTC+10',
  'Asia/Magadan': 'UTC+11',
  'Asia/Kamchatka': 'UTC+12',
};

type SettingsForm = UseFormReturn<CompanySettings, unknown>;

/** Bank details are often copied with spaces between the digit groups. */
function DigitsField({ onChangeText, ...props }: TextFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      onChangeText={(text) => onChangeText(text.replace(/\D/g, ''))}
    />
  );
}

function DayField({
  form,
  name,
}: {
  form: SettingsForm;
  name: 'windowStartDay' | 'windowEndDay' | 'dueDay';
}): ReactNode {
  const t = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useValidationMessage(fieldState.error?.message);
  return (
    <DigitsField
      label={t(`office.${name}`)}
      value={String(field.value || '')}
      onChangeText={(text) => field.onChange(Number(text))}
      error={error}
    />
  );
}

function BankDetailsFields({ form }: { form: SettingsForm }): ReactNode {
  const t = useTranslation();
  const { control } = form;
  const hasBankDetails = Boolean(useWatch({ control, name: 'bankDetails' }));

  function toggleBankDetails(isEnabled: boolean): void {
    const values = form.getValues();
    form.reset(
      { ...values, bankDetails: isEnabled ? { ...EMPTY_BANK_DETAILS, name: values.name } : null },
      { keepDefaultValues: true },
    );
  }
  return (
    <Card>
      <ChoiceRow
        title={t('payment.bankDetails')}
        subtitle={t('office.bankDetailsHint')}
        isChecked={hasBankDetails}
        onChange={toggleBankDetails}
      />
      {hasBankDetails && (
        <>
          <FormField control={control} name="bankDetails.name" label={t('payment.payee')} />
          <FormField
            control={control}
            name="bankDetails.taxId"
            isNullable
            label={t('payment.taxId')}
            Input={DigitsField}
          />
          <FormField
            control={control}
            name="bankDetails.account"
            label={t('payment.bankAccount')}
            Input={DigitsField}
          />
          <FormField control={control} name="bankDetails.bankName" label={t('payment.bankName')} />
          <FormField
            control={control}
            name="bankDetails.bic"
            label={t('payment.bic')}
            Input={DigitsField}
          />
          <FormField
            control={control}
            name="bankDetails.correspondentAccount"
            label={t('payment.correspondentAccount')}
            Input={DigitsField}
          />
        </>
      )}
    </Card>
  );
}

export function CompanySettingsScreen(): ReactNode {
  const t = useTranslation();
  const { isDesktop } = useLayout();
  const company = useCurrentCompany();
  const updateCompany = useUpdateCompany();
  const form = useZodForm(companySettingsSchema, company);
  const { control } = form;

  async function saveSettings(settings: CompanySettings): Promise<void> {
    form.reset(await updateCompany(settings));
    showToast({ title: t('common.saved') });
  }

  return (
    <FormScreen isRoot={isDesktop} form={form} title={t('office.settings')} onSubmit={saveSettings}>
      <Card title={t('office.contacts')}>
        <FormField control={control} name="name" label={t('office.companyName')} />
        <FormField
          control={control}
          name="supportEmail"
          label={t('office.supportEmail')}
          inputMode="email"
          autoCapitalize="none"
        />
        <FormField
          control={control}
          name="phone"
          isNullable
          label={t('office.phone')}
          inputMode="tel"
        />
        <FormField
          control={control}
          name="emergencyPhone"
          isNullable
          label={t('office.emergencyPhone')}
          inputMode="tel"
        />
      </Card>
      <Card title={t('office.schedule')}>
        <FieldRow>
          <DayField form={form} name="windowStartDay" />
          <DayField form={form} name="windowEndDay" />
        </FieldRow>
        <DayField form={form} name="dueDay" />
        <Caption>{t('office.scheduleHint')}</Caption>
        <FormChips
          control={control}
          name="timeZone"
          label={t('office.timeZone')}
          options={[...new Set([...Object.keys(TIME_ZONE_LABELS), company.timeZone])]}
          getLabel={(zone) => TIME_ZONE_LABELS[zone] ?? zone}
        />
      </Card>
      <BankDetailsFields form={form} />
    </FormScreen>
  );
}
