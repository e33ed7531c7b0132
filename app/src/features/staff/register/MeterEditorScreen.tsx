import { METER_TYPES, meterInputSchema, meterUpdateSchema, type Meter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { getMeterName } from '@/features/meters/meterLabels';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { Card, ChoiceRow, DateField, QueryScreen } from '@/shared/components/ui';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useMeters } from '@/shared/hooks/useMeters';
import { useCreateMeter, useUpdateMeter } from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';

const meterFormSchema = meterInputSchema.extend(meterUpdateSchema.shape);

function MeterForm({ apartmentId, meter }: { apartmentId: string; meter?: Meter }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const createMeter = useCreateMeter();
  const updateMeter = useUpdateMeter();
  const { type = 'cold_water', serial = '', verifiedUntil = null, retiredAt } = meter ?? {};
  const form = useZodForm(meterFormSchema, {
    type,
    serial,
    verifiedUntil,
    initialValue: null,
    isRetired: Boolean(retiredAt),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={meter ? getMeterName(t, meter) : t('register.newMeter')}
      onSubmit={(values) =>
        (meter ? updateMeter(meter.id, values) : createMeter(apartmentId, values)).then(
          navigation.goBack,
        )
      }
    >
      <Card>
        {!meter && (
          <FormChips
            control={control}
            name="type"
            label={t('imports.field_meter_type')}
            options={METER_TYPES}
            getLabel={(option) => t(`meters.type_${option}`)}
          />
        )}
        <FormField
          control={control}
          name="serial"
          label={t('meters.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="verifiedUntil"
          isNullable
          label={t('meters.verifiedUntil')}
          hint={t('common.optional')}
          Input={DateField}
        />
        {meter ? (
          <Controller
            control={control}
            name="isRetired"
            render={({ field }) => (
              <ChoiceRow
                title={t('meters.retired')}
                subtitle={t('register.retiredHint')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ) : (
          <FormField
            control={control}
            name="initialValue"
            isNullable
            label={t('register.initialValue')}
            hint={t('common.optional')}
            inputMode="decimal"
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function MeterEditorScreen({ route }: StackScreenProps<'MeterEditor'>): ReactNode {
  const t = useTranslation();
  const { apartmentId, meterId } = route.params;
  const query = useMeters(apartmentId);
  return (
    <QueryScreen query={query} title={t('meters.meter')}>
      {(meters) => (
        <MeterForm apartmentId={apartmentId} meter={meters.find(({ id }) => id === meterId)} />
      )}
    </QueryScreen>
  );
}
