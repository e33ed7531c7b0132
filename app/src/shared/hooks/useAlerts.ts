import { getAlertPath, getAlertText, isAlertEnabled, type AlertEvent } from '@podyezd/domain';
import { useEffect, useEffectEvent } from 'react';
import { getAppServices } from '@/shared/api/appServices';
import { subscribeToServerEvents } from '@/shared/api/socket';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { presentNotification, type SystemNotification } from '@/shared/platform/notifications';
import { createClientKey } from '@/shared/utils/clientKey';
import { showToast } from '@/store/overlayStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { useNotificationPermission } from './useNotificationPermission';
import { useCurrentUser } from './useScope';

function getPushToken(): string {
  const pushToken = usePreferencesStore.getState().pushToken ?? createClientKey();
  usePreferencesStore.setState({ pushToken });
  return pushToken;
}

/** Shows alerts as toasts, and as system notifications when a push gateway is provided. */
export function useAlerts(): void {
  const user = useCurrentUser();
  const language = useLanguage();
  const { isGranted } = useNotificationPermission();

  const presentAlert = useEffectEvent(
    ({ alert, actorId }: AlertEvent, present: (notification: SystemNotification) => unknown) => {
      if (actorId === user.id || !isAlertEnabled(alert, user.notificationSettings)) return;
      present({ ...getAlertText(alert, language), path: getAlertPath(alert) });
    },
  );

  useEffect(
    () => subscribeToServerEvents((event) => 'alert' in event && presentAlert(event, showToast)),
    [],
  );

  useEffect(() => {
    const { pushGateway } = getAppServices();
    if (!pushGateway || !isGranted) return;
    // A failed registration is repeated at the next start.
    pushGateway.register(getPushToken()).catch(() => undefined);
    return pushGateway.onReceive((event) => presentAlert(event, presentNotification));
  }, [isGranted]);
}
