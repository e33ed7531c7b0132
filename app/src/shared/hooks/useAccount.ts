import type { SignInChallenge, SignInOptions, UpdateProfileInput } from '@podyezd/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { resetPageAddress } from '@/shared/platform/browserPage';
import {
  deleteAccount,
  endSession,
  fetchProfile,
  fetchSignInOptions,
  sendSupportMessage,
  startSignIn,
  updateProfile,
  verifySignIn,
} from '@/shared/services/accountService';
import { removePaymentAttempt, usePaymentAttemptStore } from '@/store/paymentAttemptStore';
import { removeQueueItem, useQueueStore } from '@/store/queueStore';
import { clearSession, startSession, updateSessionUser } from '@/store/sessionStore';
import { useCurrentUser } from './useScope';
import { useServerAction } from './useServerAction';

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['profile', 'signInOptions'],
    queryFn: fetchSignInOptions,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

export function useStartSignIn(): (contact: string) => Promise<SignInChallenge> {
  const language = useLanguage();
  return useServerAction((contact) => startSignIn({ contact, language }));
}

export function useVerifySignIn(): (contact: string, code: string) => Promise<void> {
  const language = useLanguage();
  return useServerAction(async (contact, code) =>
    startSession(await verifySignIn({ contact, code, language })),
  );
}

export function useUpdateProfile(): (input: UpdateProfileInput) => Promise<void> {
  const queryClient = useQueryClient();
  return useServerAction(async (input) => {
    const user = await updateProfile(input);
    await queryClient.cancelQueries({ queryKey: ['profile', 'user'] });
    queryClient.setQueryData(['profile', 'user'], user);
  });
}

/** Keeps the stored user current, and tells the server which language to send mail in. */
export function useProfileSync(): void {
  const language = useLanguage();
  const saveProfile = useUpdateProfile();
  const { data: user, isSuccess } = useQuery({
    queryKey: ['profile', 'user'],
    queryFn: fetchProfile,
  });

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);

  // Not rerun when `user` changes: two devices with different languages would overwrite each other.
  const saveLanguage = useEffectEvent(() => {
    if (user && user.language !== language) saveProfile({ language }).catch(() => undefined);
  });
  useEffect(() => saveLanguage(), [language, isSuccess]);
}

async function clearUserData(userId: string): Promise<void> {
  await Promise.all(
    useQueueStore
      .getState()
      .items.filter((item) => item.userId === userId)
      .map(removeQueueItem),
  );
  usePaymentAttemptStore
    .getState()
    .attempts.filter((attempt) => attempt.userId === userId)
    .forEach(removePaymentAttempt);
  resetPageAddress();
  await clearSession();
}

export function useSignOut(): () => Promise<void> {
  const { id } = useCurrentUser();
  return useServerAction(async () => {
    // Signing out of the device must work offline too.
    await endSession().catch(() => undefined);
    await clearUserData(id);
  });
}

export function useDeleteAccount(): () => Promise<void> {
  const { id } = useCurrentUser();
  return useServerAction(async () => {
    await deleteAccount();
    await clearUserData(id);
  });
}

export function useSendSupportMessage(): typeof sendSupportMessage {
  return useServerAction(sendSupportMessage);
}
