import type { LinkedApartment } from '@podyezd/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getHomeQueryOptions } from '@/shared/hooks/useBills';
import { useNotificationPermission } from '@/shared/hooks/useNotificationPermission';
import { useCurrentUser } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { replaceReminders } from '@/shared/platform/notifications';
import { getServerTime } from '@/store/clockStore';
import { planReminders } from './planReminders';

/** Keeps the device's scheduled notifications in line with what is still unsent or unpaid. */
export function useReminders(apartments: LinkedApartment[] | undefined): void {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const { notificationSettings } = useCurrentUser();
  const { isGranted } = useNotificationPermission();
  const homes = useQueries({
    queries: apartments?.map(({ id }) => getHomeQueryOptions(id)) ?? [],
    combine: (results) => results.map((result) => result.data),
  });

  useEffect(() => {
    if (!isGranted || !apartments) return;
    const reminders = apartments.flatMap((apartment, index) => {
      const home = homes[index];
      const planned = home
        ? planReminders(apartment.company, home, notificationSettings, getServerTime())
        : [];
      return planned.map(({ kind, date }) => ({
        date,
        title: t(`home.reminder_${kind}`),
        body: formatAddress(apartment),
        path: kind === 'billDue' ? '/app/bills' : '/app/meters',
      }));
    });
    void replaceReminders(reminders);
  }, [apartments, homes, notificationSettings, isGranted, t, formatAddress]);
}
