import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from '@/shared/i18n/useTranslation';
import {
  hasNotificationPermission,
  requestNotificationPermission,
} from '@/shared/platform/notifications';

const QUERY_KEY = ['notificationPermission'];

/** `isGranted` is undefined until the permission has been read. */
export function useNotificationPermission(): {
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
} {
  const t = useTranslation();
  const queryClient = useQueryClient();
  // Refetched on focus, which detects a change made in the system settings.
  const { data: isGranted } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: hasNotificationPermission,
    staleTime: 0,
    networkMode: 'always',
  });
  return {
    isGranted,
    async requestPermission() {
      const result = await requestNotificationPermission(t('profile.notifications'));
      queryClient.setQueryData(QUERY_KEY, result);
      return result;
    },
  };
}
