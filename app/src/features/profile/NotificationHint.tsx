import type { ReactNode } from 'react';
import { getAppServices } from '@/shared/api/appServices';
import { Card, ItemRow } from '@/shared/components/ui';
import { useNotificationPermission } from '@/shared/hooks/useNotificationPermission';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CAN_SCHEDULE_REMINDERS } from '@/shared/platform/notifications';
import { showDialog } from '@/store/overlayStore';

export function NotificationHint(): ReactNode {
  const t = useTranslation();
  const { isGranted, requestPermission } = useNotificationPermission();
  const usesPermission = CAN_SCHEDULE_REMINDERS || getAppServices().pushGateway !== undefined;
  if (isGranted !== false || !usesPermission) return null;

  async function enableAlerts(): Promise<void> {
    if (!(await requestPermission()))
      await showDialog({
        title: t('profile.enableAlerts'),
        message: t('profile.alertsBlocked'),
        actions: [],
      });
  }
  return (
    <Card>
      <ItemRow
        appearance={{ icon: 'notifications-off', tone: 'amber' }}
        title={t('profile.enableAlerts')}
        subtitle={t('profile.enableAlertsHint')}
        onPress={enableAlerts}
      />
    </Card>
  );
}
