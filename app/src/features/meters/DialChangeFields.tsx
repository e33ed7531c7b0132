import { countIntegerDigits, type DialChange } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup, ChoiceRow, DateField } from '@/shared/components/ui';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ReadingForm } from './readingForm';

const DIAL_CHANGE_KINDS = ['replacement', 'rollover'] as const;
const DIGIT_COUNT_OPTIONS = [3, 4, 5, 6, 7, 8];

export function DialChangeFields({
  form,
  previousValue,
  subtitle,
}: {
  form: ReadingForm;
  previousValue: string | null;
  subtitle?: string;
}): ReactNode {
  const t = useTranslation();
  const { control } = form;
  const kind = useWatch({ control, name: 'dialChange' })?.kind ?? null;

  function selectKind(newKind: DialChange['kind'] | null): void {
    const defaults = {
      replacement: {
        kind: 'replacement',
        serial: '',
        startValue: '0',
        verifiedUntil: null,
        oldFinalValue: null,
      },
      rollover: { kind: 'rollover', digitCount: countIntegerDigits(previousValue ?? '0') },
    } as const;
    form.reset(
      { ...form.getValues(), dialChange: newKind && defaults[newKind] },
      { keepDefaultValues: true },
    );
  }

  return (
    <>
      <ChoiceRow
        title={t('meters.replaced')}
        subtitle={subtitle}
        isChecked={kind !== null}
        onChange={(isChecked) => selectKind(isChecked ? 'replacement' : null)}
      />
      {kind && (
        <ChipGroup
          label={t('meters.changeKind')}
          options={DIAL_CHANGE_KINDS}
          value={kind}
          getLabel={(option) => t(`meters.change_${option}`)}
          onChange={selectKind}
        />
      )}
      {kind === 'replacement' && (
        <>
          <FormField
            control={control}
            name="dialChange.serial"
            label={t('meters.newSerial')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="dialChange.startValue"
            label={t('meters.startValue')}
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormField
            control={control}
            name="dialChange.oldFinalValue"
            isNullable
            label={t('meters.oldFinalValue')}
            hint={t('common.optional')}
            inputMode="decimal"
          />
          <FormField
            control={control}
            name="dialChange.verifiedUntil"
            isNullable
            label={t('meters.verifiedUntil')}
            hint={t('common.optional')}
            Input={DateField}
          />
        </>
      )}
      {kind === 'rollover' && (
        <FormChips
          control={control}
          name="dialChange.digitCount"
          label={t('meters.digitCount')}
          options={DIGIT_COUNT_OPTIONS}
          getLabel={String}
        />
      )}
    </>
  );
}
