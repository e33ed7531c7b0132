import type { SystemNotification } from './notifications';

export const CAN_SCHEDULE_REMINDERS = false;

const tapListeners = new Set<(path: string) => void>();

export async function hasNotificationPermission(): Promise<boolean> {
  return window.Notification?.permission === 'granted';
}

export async function requestNotificationPermission(): Promise<boolean> {
  return (await window.Notification?.requestPermission()) === 'granted';
}

export async function presentNotification({
  title,
  body,
  path,
}: SystemNotification): Promise<void> {
  new Notification(title, { body }).onclick = () => {
    window.focus();
    for (const listener of tapListeners) listener(path);
  };
}

export async function replaceReminders(): Promise<void> {
  // Browsers cannot schedule a notification for a closed page.
}

export function subscribeToNotificationTaps(onTap: (path: string) => void): () => void {
  tapListeners.add(onTap);
  return () => tapListeners.delete(onTap);
}
