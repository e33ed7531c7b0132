import type { User } from '@podyezd/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SignInScreen } from '@/features/auth/SignInScreen';
import {
  createCachePersistence,
  createQueryClient,
  deletePersistedCache,
} from '@/shared/api/queryClient';
import { UserContext } from '@/shared/hooks/useScope';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { setPageLanguage } from '@/shared/platform/browserPage';
import { replaceReminders } from '@/shared/platform/notifications';
import { useChatDraftStore } from '@/store/chatDraftStore';
import { showToast } from '@/store/overlayStore';
import { useSessionStore } from '@/store/sessionStore';
import { SignedInApp } from './SignedInApp';

function SignedOutApp(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // The offline queue is kept: after a 401 it waits for its user to sign in again.
  useEffect(() => {
    void deletePersistedCache();
    void replaceReminders([]);
    useChatDraftStore.setState({ textByApartmentId: {} });
    showToast(null);
  }, []);
  return (
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

function UserScope({ user, children }: PropsWithChildren<{ user: User }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createCachePersistence(user.id));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <UserContext value={user}>{children}</UserContext>
    </PersistQueryClientProvider>
  );
}

export function SessionGate(): ReactNode {
  const { token, user } = useSessionStore();
  const language = useLanguage();
  useEffect(() => setPageLanguage(language), [language]);
  if (!token || !user) return <SignedOutApp />;
  return (
    <UserScope key={user.id} user={user}>
      <SignedInApp token={token} />
    </UserScope>
  );
}
