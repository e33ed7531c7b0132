import { MINUTE_MS, SECOND_MS, SIGN_IN_CODE_LENGTH, type SignInChallenge } from '@podyezd/domain';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Callout, Caption, Divider, OverlayInput, Text } from '@/shared/components/ui';
import { useStartSignIn, useVerifySignIn } from '@/shared/hooks/useAccount';
import { getErrorMessage } from '@/shared/i18n/errorMessage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { subscribeToBackButton } from '@/shared/platform/backButton';
import { playHaptic } from '@/shared/platform/haptics';
import { AuthCard } from './AuthLayout';

const RESEND_DELAY_MS = MINUTE_MS;

function ResendButton({ contact }: { contact: string }): ReactNode {
  const t = useTranslation();
  const sendCode = useStartSignIn();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil(Math.min(RESEND_DELAY_MS, sentAt + RESEND_DELAY_MS - now) / SECOND_MS);
  if (seconds > 0)
    return <Caption className="py-3 text-center">{t('auth.resendIn', { seconds })}</Caption>;
  return (
    <Button
      variant="text"
      label={t('auth.resend')}
      onPress={() => sendCode(contact).then(() => setSentAt(Date.now()))}
    />
  );
}

export function CodeForm({
  challenge: { contact, channel },
  onBack,
}: {
  challenge: SignInChallenge;
  onBack(): void;
}): ReactNode {
  const t = useTranslation();
  const verifyCode = useVerifySignIn();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const isVerifying = code.length === SIGN_IN_CODE_LENGTH;

  useEffect(() => subscribeToBackButton(onBack), [onBack]);

  function changeCode(text: string): void {
    if (isVerifying) return;
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setError(undefined);
    if (digits.length < SIGN_IN_CODE_LENGTH) return;
    verifyCode(contact, digits).catch((cause) => {
      playHaptic('error');
      setCode('');
      setError(getErrorMessage(t, cause));
    });
  }

  return (
    <AuthCard title={t('auth.codeTitle')} message={t(`auth.sent_${channel}`, { contact })}>
      <View className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            className={clsx('h-14 flex-1 items-center justify-center rounded-field', {
              'bg-surfaceMuted': index < code.length,
              'border-2 border-link': index === code.length,
              'border border-outline': index > code.length,
            })}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
        <OverlayInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </View>
      {error && <Callout tone="danger" message={error} />}
      {isVerifying && <Button variant="text" isBusy label={t('common.loading')} />}
      <ResendButton contact={contact} />
      <Divider />
      <Button variant="text" label={t('auth.changeContact')} onPress={onBack} />
    </AuthCard>
  );
}
