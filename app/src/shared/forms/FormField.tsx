import type { ComponentType, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/shared/components/ui';
import { useValidationMessage } from './useZodForm';

export interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  /** Stores empty text as null. */
  isNullable?: boolean;
  Input?: ComponentType<TextFieldProps>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  isNullable,
  Input = TextField,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error?.message);
  return (
    <Input
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error ?? props.error}
      onBlur={onBlur}
      onChangeText={(text) => onChange(isNullable && text === '' ? null : text)}
    />
  );
}
