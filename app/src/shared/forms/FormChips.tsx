import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup, FieldLabel } from '@/shared/components/ui';
import type { FormFieldProps } from './FormField';

interface FormChipsProps<Values extends FieldValues, Option> extends Pick<
  FormFieldProps<Values>,
  'control' | 'name' | 'label'
> {
  options: readonly Option[];
  getLabel(option: Option): string;
}

export function FormChips<Values extends FieldValues, Option extends string | number>({
  control,
  name,
  ...props
}: FormChipsProps<Values, Option>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <FieldLabel label={props.label} />
      <ChipGroup {...props} value={field.value} onChange={field.onChange} />
    </View>
  );
}
