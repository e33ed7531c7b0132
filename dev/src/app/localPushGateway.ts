import type { PushGateway } from '@/shared/api/appServices';
import { subscribeToServerEvents } from '@/shared/api/socket';
import { savePushToken } from '@/shared/services/accountService';

/** Turns the alerts that socket events carry into notifications, in place of a push service. */
export const localPushGateway: PushGateway = {
  register: savePushToken,
  onReceive: (handler) => subscribeToServerEvents((event) => 'alert' in event && handler(event)),
};
