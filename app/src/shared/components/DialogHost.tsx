import { createTextSchema } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Sheet, Text } from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAsyncPress } from '@/shared/hooks/useAsyncPress';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOverlayStore, type DialogOptions } from '@/store/overlayStore';

function DialogForm({
  input,
  label,
  onDone,
}: {
  input: NonNullable<DialogOptions<unknown>['input']>;
  label: string;
  onDone(): void;
}): ReactNode {
  const form = useZodForm(z.object({ text: createTextSchema(1, input.maxLength) }), {
    text: input.initialText ?? '',
  });
  const { isBusy, handlePress } = useAsyncPress(
    form.handleSubmit(({ text }) => input.onSubmit(text).then(onDone)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label={input.label}
        autoFocus
        onSubmitEditing={handlePress}
      />
      <Button size="large" label={label} isBusy={isBusy} onPress={handlePress} />
    </>
  );
}

/** Renders the app's single dialog, which `showDialog` opens. */
export function DialogHost(): ReactNode {
  const t = useTranslation();
  const dialog = useOverlayStore((state) => state.dialog);
  if (!dialog) return null;

  const { title, message, actions, input, close } = dialog;
  return (
    <Sheet title={title} onClose={() => close(null)}>
      {message && <Text color="textSecondary">{message}</Text>}
      {actions.map(({ label, value, variant = 'secondary' }, index) =>
        input ? (
          <DialogForm key={index} input={input} label={label} onDone={() => close(value)} />
        ) : (
          <Button
            key={index}
            size="large"
            label={label}
            variant={variant}
            onPress={() => close(value)}
          />
        ),
      )}
      <Button
        variant={actions.length > 0 ? 'text' : 'secondary'}
        label={t(actions.length > 0 ? 'common.cancel' : 'common.ok')}
        onPress={() => close(null)}
      />
    </Sheet>
  );
}
