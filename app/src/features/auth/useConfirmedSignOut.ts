import { useSignOut } from '@/shared/hooks/useAccount';
import { useUnsentItemCount } from '@/shared/hooks/useOfflineQueue';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

/** Warns first when signing out would discard unsent readings or requests. */
export function useConfirmedSignOut(): () => Promise<void> {
  const t = useTranslation();
  const signOut = useSignOut();
  const count = useUnsentItemCount();
  return async () => {
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t('profile.unsentTitle'),
        message: t('profile.unsent', { count }),
        label: t('profile.signOut'),
      }));
    if (isConfirmed) await signOut();
  };
}
