import type { Notice, NoticeKind } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Caption, Card, EmptyState, ItemRow, Tag, type Appearance } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { capitalizeText } from '@/shared/utils/text';
import { getServerTime } from '@/store/clockStore';

export const NOTICE_APPEARANCES: Record<NoticeKind, Appearance> = {
  water_outage: { icon: 'water', tone: 'rose' },
  power_outage: { icon: 'flash-off', tone: 'violet' },
  planned_work: { icon: 'construct', tone: 'amber' },
  news: { icon: 'megaphone', tone: 'blue' },
};

type NoticeSummary = Pick<Notice, 'kind' | 'title' | 'startsAt' | 'endsAt' | 'publishedAt'>;

export function isNoticeUnderWay({ startsAt, endsAt }: NoticeSummary): boolean {
  const now = getServerTime();
  return (
    startsAt !== null && endsAt !== null && new Date(startsAt) <= now && now < new Date(endsAt)
  );
}

export function NoticeRow({
  notice,
  onPress,
}: {
  notice: NoticeSummary;
  onPress?(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatTimeRange, formatDay } = useFormatters();
  const schedule = notice.startsAt
    ? formatTimeRange(notice.startsAt, notice.endsAt)
    : formatDay(notice.publishedAt);
  return (
    <ItemRow
      appearance={NOTICE_APPEARANCES[notice.kind]}
      title={notice.title}
      subtitle={capitalizeText(schedule)}
      onPress={onPress}
    >
      {isNoticeUnderWay(notice) && <Tag tone="danger" label={t('notices.now')} />}
    </ItemRow>
  );
}

export function NoticeCard({
  notice,
  ...props
}: {
  notice: Notice;
  isSelected?: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Card {...props}>
      <NoticeRow notice={notice} />
      <Caption color="textSecondary" numberOfLines={2}>
        {notice.body.split('\n')[0]}
      </Caption>
    </Card>
  );
}

export function NoNoticesState(): ReactNode {
  const t = useTranslation();
  return (
    <EmptyState
      icon="megaphone"
      tone="blue"
      title={t('notices.empty')}
      message={t('notices.emptyHint')}
    />
  );
}
