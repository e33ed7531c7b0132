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
  hintKey: MessageKey;
}

const STAFF_SECTIONS: OfficeSection[] = [
  {
    name: 'Register',
    labelKey: 'register.title',
    hintKey: 'office.registerHint',
    icon: 'business-outline',
    tone: 'green',
  },
  {
    name: 'Imports',
    params: { kind: 'charges' },
    labelKey: 'imports.kind_charges',
    hintKey: 'office.chargesHint',
    icon: 'document-text-outline',
    tone: 'amber',
  },
  {
    name: 'Payments',
    labelKey: 'office.payments',
    hintKey: 'office.paymentsHint',
    icon: 'card-outline',
    tone: 'violet',
  },
  {
    name: 'Readings',
    labelKey: 'office.readings',
    hintKey: 'office.readingsHint',
    icon: 'speedometer-outline',
    tone: 'blue',
  },
  {
    name: 'Exports',
    labelKey: 'office.exports',
    hintKey: 'office.exportsHint',
    icon: 'download-outline',
    tone: 'cyan',
  },
];

const ADMIN_SECTIONS: OfficeSection[] = [
  {
    name: 'Team',
    labelKey: 'team.title',
    hintKey: 'office.teamHint',
    icon: 'people-outline',
    tone: 'rose',
  },
  {
    name: 'CompanySettings',
    labelKey: 'office.settings',
    hintKey: 'office.settingsHint',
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
