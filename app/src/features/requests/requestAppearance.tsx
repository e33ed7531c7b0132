import type { RequestCategory, RequestStatus } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Tag, type Appearance } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { truncateText } from '@/shared/utils/text';

export const CATEGORY_APPEARANCES: Record<RequestCategory, Appearance> = {
  plumbing: { icon: 'water', tone: 'cyan' },
  electrical: { icon: 'bulb', tone: 'amber' },
  carpentry: { icon: 'hammer', tone: 'violet' },
  cleaning: { icon: 'sparkles', tone: 'green' },
  complaint: { icon: 'alert-circle', tone: 'rose' },
  other: { icon: 'ellipsis-horizontal', tone: 'blue' },
};

const STATUS_APPEARANCES: Record<RequestStatus, Appearance> = {
  new: { icon: 'paper-plane', tone: 'info' },
  assigned: { icon: 'person', tone: 'warning' },
  in_progress: { icon: 'construct', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'archive', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};

export function RequestStatusTag({ status }: { status: RequestStatus }): ReactNode {
  const t = useTranslation();
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`requests.status_${status}`)} />;
}

const MAX_TITLE_LENGTH = 70;

/** The first sentence; a period before a digit or a lowercase letter is an abbreviation. */
export function getRequestTitle(description: string): string {
  const [sentence = ''] = description.split(/[.!?]+(?:\s+(?=[A-ZА-ЯЁ])|$)|\n/, 1);
  return truncateText(sentence, MAX_TITLE_LENGTH);
}
