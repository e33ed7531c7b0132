import { contactSchema, type SignInChallenge } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { getAppServices } from '@/shared/api/appServices';
import { Button, Callout } from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useSignInOptions, useStartSignIn } from '@/shared/hooks/useAccount';
import { getErrorMessage } from '@/shared/i18n/errorMessage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AuthCard, AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';

const contactFormSchema = z.object({ contact: contactSchema });

function ContactForm({
  initialContact,
  onSent,
}: {
  initialContact: string;
  onSent(challenge: SignInChallenge): void;
}): ReactNode {
  const t = useTranslation();
  const options = useSignInOptions();
  const sendCode = useStartSignIn();
  const form = useZodForm(contactFormSchema, { contact: initialContact });
  const submitContact = form.handleSubmit(({ contact }) =>
    sendCode(contact).then(onSent, (error) =>
      form.setError('root', { message: getErrorMessage(t, error) }),
    ),
  );
  const { errors, isSubmitting } = form.formState;
  return (
    <AuthCard title={t('auth.title')} message={t('auth.intro')}>
      <FormField
        control={form.control}
        name="contact"
        error={errors.root?.message}
        label={t(options.data?.isSmsAvailable === false ? 'auth.email' : 'auth.contact')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitContact}
      />
      {options.isError && (
        <Callout tone="danger" message={t('errors.network')}>
          <Button variant="text" label={t('common.retry')} onPress={options.refetch} />
        </Callout>
      )}
      <Button
        size="large"
        label={t('auth.getCode')}
        isDisabled={options.isError}
        isBusy={isSubmitting}
        onPress={submitContact}
      />
    </AuthCard>
  );
}

export function SignInScreen(): ReactNode {
  const [challenge, setChallenge] = useState<SignInChallenge | null>(null);
  const [lastContact, setLastContact] = useState('');
  const { SignInFooter } = getAppServices();

  function editContact(): void {
    setLastContact(challenge?.contact ?? '');
    setChallenge(null);
  }

  return (
    <AuthLayout>
      {challenge ? (
        <CodeForm challenge={challenge} onBack={editContact} />
      ) : (
        <ContactForm initialContact={lastContact} onSent={setChallenge} />
      )}
      {SignInFooter && <SignInFooter />}
    </AuthLayout>
  );
}
