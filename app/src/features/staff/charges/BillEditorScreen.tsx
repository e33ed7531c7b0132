import { addMonths, getMonthOfDate, type BillInput, type ChargePeriod } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  Card,
  FieldRow,
  IconButton,
  MonthStepper,
  QueryPlaceholder,
  QueryScreen,
  Screen,
} from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { usePeriods, useSaveBill } from '@/shared/hooks/useBills';
import { useToday } from '@/shared/hooks/useClock';
import { useMorePages } from '@/shared/hooks/usePagedQuery';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';
import { billFormSchema, EMPTY_LINE, toBillFormValues, type BillFormValues } from './billForm';

/** The decimal keypad has no minus key, which a recalculation needs. */
const SIGNED_NUMBER_KEYBOARD = 'numbers-and-punctuation';

function LineFields({
  control,
  index,
  onRemove,
}: {
  control: Control<BillFormValues, unknown, BillInput>;
  index: number;
  onRemove?(): void;
}): ReactNode {
  const t = useTranslation();
  return (
    <Card>
      <FormField
        control={control}
        name={`lines.${index}.service`}
        label={t('imports.field_service')}
        accessory={
          onRemove && (
            <IconButton icon="trash-outline" label={t('bills.removeLine')} onPress={onRemove} />
          )
        }
      />
      <FieldRow>
        <FormField
          control={control}
          name={`lines.${index}.tariff`}
          isNullable
          label={t('imports.field_tariff')}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name={`lines.${index}.volume`}
          isNullable
          label={t('imports.field_volume')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      </FieldRow>
      <FieldRow>
        <FormField
          control={control}
          name={`lines.${index}.unit`}
          isNullable
          label={t('imports.field_unit')}
        />
        <FormField
          control={control}
          name={`lines.${index}.amount`}
          label={t('common.amount')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      </FieldRow>
    </Card>
  );
}

function BillForm({
  apartmentId,
  bill,
  bills,
}: {
  apartmentId: string;
  bill?: ChargePeriod;
  bills: ChargePeriod[];
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonth } = useFormatters();
  const saveBill = useSaveBill();
  const today = useToday();
  const nextMonth = bills[0] ? addMonths(bills[0].period, 1) : getMonthOfDate(today);
  const [month, setMonth] = useState(bill?.period ?? nextMonth);
  const form = useZodForm(billFormSchema, toBillFormValues(bill, useLanguage()));
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  async function publishBill(input: BillInput): Promise<void> {
    const replacesOtherBill = !bill && bills.some(({ period }) => period === month);
    if (
      replacesOtherBill &&
      !(await confirmAction({
        title: formatMonth(month),
        message: t('bills.replaceHint'),
        label: t('common.correct'),
      }))
    )
      return;
    await saveBill(apartmentId, month, input);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={bill ? formatMonth(month) : t('bills.new')}
      submitLabel={t('common.publish')}
      onSubmit={publishBill}
    >
      {!bill && (
        <Card>
          <MonthStepper month={month} onChange={setMonth} />
        </Card>
      )}
      {fields.map(({ id }, index) => (
        <LineFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('bills.addLine')}
        onPress={() => append(EMPTY_LINE)}
      />
      <Card>
        <FormField
          control={control}
          name="penalties"
          label={t('bills.penalties')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      </Card>
    </FormScreen>
  );
}

export function BillEditorScreen({ route }: StackScreenProps<'BillEditor'>): ReactNode {
  const t = useTranslation();
  const { apartmentId, periodId } = route.params;
  const query = usePeriods(apartmentId);
  // Every bill is needed to tell whether the chosen month already has one.
  useMorePages(query, true);
  if (query.hasNextPage)
    return (
      <Screen title={t('bills.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return (
    <QueryScreen query={query} title={t('bills.title')}>
      {(bills) => (
        <BillForm
          apartmentId={apartmentId}
          bills={bills}
          bill={bills.find(({ id }) => id === periodId)}
        />
      )}
    </QueryScreen>
  );
}
