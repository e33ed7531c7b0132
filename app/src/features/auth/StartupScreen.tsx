import type { ReactNode } from 'react';
import { Button, QueryPlaceholder, type QueryState } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AuthLayout } from './AuthLayout';
import { useConfirmedSignOut } from './useConfirmedSignOut';

/** Shown after sign-in until the data that selects the first screen is available. */
export function StartupScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useTranslation();
  const signOut = useConfirmedSignOut();
  return (
    <AuthLayout>
      <QueryPlaceholder query={query} />
      {(query.error || query.isPaused) && (
        <Button variant="text" label={t('profile.signOut')} onPress={signOut} />
      )}
    </AuthLayout>
  );
}
