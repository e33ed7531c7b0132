import { lazy, Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { NameScreen } from '@/features/auth/NameScreen';
import { StartupScreen } from '@/features/auth/StartupScreen';
import { Skeleton } from '@/shared/components/ui';
import { useProfileSync } from '@/shared/hooks/useAccount';
import { useAlerts } from '@/shared/hooks/useAlerts';
import { useEmployer } from '@/shared/hooks/useCompany';
import { useLiveUpdates } from '@/shared/hooks/useLiveUpdates';
import { OfflineQueueContext, useOfflineQueueRunner } from '@/shared/hooks/useOfflineQueue';
import { CompanyContext, useAppMode, useCurrentUser } from '@/shared/hooks/useScope';
import { ResidentNavigator } from './ResidentNavigator';
import { TradespersonNavigator } from './TradespersonNavigator';

// Split from the web bundle, so that residents do not download the office screens.
const LazyStaffNavigator = lazy(async () => ({
  default: (await import('./StaffNavigator')).StaffNavigator,
}));

function TeamScope({ children }: PropsWithChildren): ReactNode {
  const query = useEmployer();
  return query.data ? (
    <CompanyContext value={query.data}>{children}</CompanyContext>
  ) : (
    <StartupScreen query={query} />
  );
}

function ModeNavigator(): ReactNode {
  const mode = useAppMode();
  if (mode === 'resident') return <ResidentNavigator />;
  return (
    <TeamScope>
      <Suspense
        fallback={
          <AuthLayout>
            <Skeleton />
          </AuthLayout>
        }
      >
        {mode === 'staff' ? <LazyStaffNavigator /> : <TradespersonNavigator />}
      </Suspense>
    </TeamScope>
  );
}

export function SignedInApp({ token }: { token: string }): ReactNode {
  const user = useCurrentUser();
  const queue = useOfflineQueueRunner(user.id);
  useProfileSync();
  useLiveUpdates(token);
  useAlerts();
  return (
    <OfflineQueueContext value={queue}>
      {user.name ? <ModeNavigator /> : <NameScreen />}
    </OfflineQueueContext>
  );
}
