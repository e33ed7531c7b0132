import type { StackParamList } from '@/navigation/routes';
import type { BadgeCounts } from '@/navigation/TabBar';
import type { Appearance } from '@/shared/components/ui';
import { useInboxCounts } from '@/shared/hooks/useCompany';
import { useCurrentUser } from '@/shared/hooks/useScope';
import type { MessageKey } from '@/shared/i18n/translate';

export interface OfficeSection extends Appearance {
  name: keyof StackParamList;
  params?: object;
  labelKey: MessageKey;
}

const STAFF_SECTIONS: OfficeSection[] = [
  { name: 'Register', labelKey: 'register.title', icon: 'business-outline', tone: 'green' },
  {
    name: 'Imports',
    params: { kind: 'charges' },
    labelKey: 'imports.kind_charges',
    icon: 'document-text-outline',
    tone: 'amber',
  },
  { name: 'Payments', labelKey: 'office.payments', icon: 'card-outline', tone: 'violet' },
  { name: 'Readings', labelKey: 'office.readings', icon: 'speedometer-outline', tone: 'blue' },
  { name: 'Exports', labelKey: 'office.exports', icon: 'download-outline', tone: 'cyan' },
];

const ADMIN_SECTIONS: OfficeSection[] = [
  { name: 'Team', labelKey: 'team.title', icon: 'people-outline', tone: 'rose' },
  {
    name: 'CompanySettings',
    labelKey: 'office.settings',
    icon: 'settings-outline',
    tone: 'neutral',
  },
];

export function useOfficeSections(): OfficeSection[] {
  return useCurrentUser().isAdmin ? [...STAFF_SECTIONS, ...ADMIN_SECTIONS] : STAFF_SECTIONS;
}

export function useStaffBadgeCounts(): BadgeCounts {
  const counts = useInboxCounts().data;
  if (!counts) return {};
  const { linkCount, requestCount, readingCount, paymentCount, unreadThreadCount } = counts;
  return {
    Inbox: linkCount + requestCount + readingCount + paymentCount,
    Chat: unreadThreadCount,
    Payments: paymentCount,
  };
}
