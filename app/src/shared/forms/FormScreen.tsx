import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, Screen, type ScreenProps } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Input extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  /** The submit button stays busy until this resolves; a rejection is shown and the input is kept. */
  onSubmit(values: Output): Promise<unknown>;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  ...props
}: FormScreenProps<Input, Output>): ReactNode {
  const t = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);
  const submitForm = form.handleSubmit(onSubmit, () => playHaptic('error'));
  return (
    <Screen
      {...props}
      footer={
        <>
          {props.footer}
          <Button size="large" label={submitLabel ?? t('common.save')} onPress={submitForm} />
        </>
      }
    />
  );
}
