import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Logo, Screen, Text } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function AuthLayout({ children }: PropsWithChildren): ReactNode {
  const t = useTranslation();
  return (
    <Screen
      isRoot
      hasOverlap
      hasIllustration
      hero={
        <>
          <Logo />
          <Text color="onHeader">{t('auth.tagline')}</Text>
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function AuthCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Card isRaised>
      <Text variant="title" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="-mt-1 mb-1 text-center">
        {message}
      </Text>
      {children}
    </Card>
  );
}
