import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { type z } from 'zod';
import { validationMessages } from '@/shared/i18n/messages/validation';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Encodes an issue as "key" or "key:limit"; `useValidationMessage` translates it. */
function encodeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small' && issue.origin === 'string')
    return issue.minimum === 1 ? 'required' : `too_short:${issue.minimum}`;
  if (issue.code === 'too_big' && issue.origin === 'string') return `too_long:${issue.maximum}`;
  if (issue.code === 'too_small' || issue.code === 'too_big') return 'out_of_range';
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  return issue.code === 'invalid_format' && issue.format === 'date' ? 'date_invalid' : 'invalid';
}

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: encodeIssue }), defaultValues });
}

export function useValidationMessage(encodedIssue: string | undefined): string | undefined {
  const t = useTranslation();
  if (!encodedIssue) return undefined;
  const [key = '', limit] = encodedIssue.split(':');
  const knownKey = key in validationMessages ? (key as keyof typeof validationMessages) : 'invalid';
  return t(`validation.${knownKey}`, { limit });
}
