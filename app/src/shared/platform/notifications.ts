import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export interface SystemNotification {
  title: string;
  body: string;
  /** The deep link that tapping the notification opens. */
  path: string;
}

export interface Reminder extends SystemNotification {
  date: Date;
}

export const CAN_SCHEDULE_REMINDERS: boolean = true;

Notifications.setNotificationHandler({
  // The open app shows its own toast, so a foreground notification only goes to the system list.
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

const ANDROID_CHANNEL_ID = 'default';

/** Opens the system settings when the permission can no longer be requested. */
export async function requestNotificationPermission(channelName: string): Promise<boolean> {
  // Android 13 shows the permission prompt only after a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  if ((await Notifications.getPermissionsAsync()).canAskAgain)
    return (await Notifications.requestPermissionsAsync()).granted;
  await Linking.openSettings();
  return false;
}

function toContent({
  title,
  body,
  path,
}: SystemNotification): Notifications.NotificationContentInput {
  return { title, body, data: { path } };
}

export async function presentNotification(notification: SystemNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: toContent(notification),
    trigger: null,
  });
}

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const [index, reminder] of reminders.entries()) {
    await Notifications.scheduleNotificationAsync({
      // A fixed identifier keeps overlapping calls from scheduling duplicates.
      identifier: `reminder-${index}`,
      content: toContent(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

/** Also reports the tap that launched the app. Returns an unsubscribe function. */
export function subscribeToNotificationTaps(onTap: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === 'string') onTap(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
