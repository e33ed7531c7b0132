import type { NotificationSettings } from '../accounts';
import type { Month } from '../common';
import type { RequestStatus } from '../requests';

/** A user-facing notification. It carries the values that its text and deep link need. */
export type Alert =
  | { kind: 'notice'; noticeId: string; title: string; schedule: string | null; isOutage: boolean }
  | { kind: 'request'; requestId: string; requestNumber: number; change: RequestStatus | 'comment' }
  | { kind: 'bill'; period: Month; change: 'published' | 'revised' }
  | {
      kind: 'link';
      addressText: string;
      apartmentNumber: string;
      change: 'approved' | 'rejected' | 'revoked';
    }
  | {
      kind: 'reading';
      apartmentId: string;
      meterId: string;
      serial: string;
      change: 'accepted' | 'corrected' | 'rejected';
    };

export function isAlertEnabled(alert: Alert, settings: NotificationSettings): boolean {
  const isEnabledByKind: Record<Alert['kind'], boolean> = {
    notice: settings.notices,
    request: settings.requests,
    bill: settings.bills,
    reading: settings.readings,
    link: true,
  };
  return isEnabledByKind[alert.kind];
}

/** The path of the screen that the alert opens, in the web app and in deep links. */
export function getAlertPath(alert: Alert): string {
  switch (alert.kind) {
    case 'notice':
      return `/app/notices/${alert.noticeId}`;
    case 'request':
      return `/app/requests/${alert.requestId}`;
    case 'bill':
      return '/app/bills';
    case 'link':
      return '/app/profile';
    case 'reading':
      return `/app/apartments/${alert.apartmentId}/meters/${alert.meterId}/history`;
  }
}
