import { personNameSchema } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useUpdateProfile } from '@/shared/hooks/useAccount';
import { useAsyncPress } from '@/shared/hooks/useAsyncPress';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AuthCard, AuthLayout } from './AuthLayout';
import { useConfirmedSignOut } from './useConfirmedSignOut';

const nameFormSchema = z.object({ name: personNameSchema });

export function NameScreen(): ReactNode {
  const t = useTranslation();
  const form = useZodForm(nameFormSchema, { name: '' });
  const saveProfile = useUpdateProfile();
  const signOut = useConfirmedSignOut();
  const { isBusy, handlePress } = useAsyncPress(form.handleSubmit((values) => saveProfile(values)));
  return (
    <AuthLayout>
      <AuthCard title={t('auth.nameTitle')} message={t('auth.nameHint')}>
        <FormField
          control={form.control}
          name="name"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={handlePress}
        />
        <Button size="large" label={t('common.continue')} isBusy={isBusy} onPress={handlePress} />
      </AuthCard>
      <Button variant="text" label={t('profile.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
