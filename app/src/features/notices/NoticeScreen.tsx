import { countDaysBetween, type Notice } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  CardList,
  Gradient,
  ItemRow,
  QueryScreen,
  Screen,
  SpacedRow,
  Stat,
  Tag,
  Text,
  type ScreenProps,
} from '@/shared/components/ui';
import { useToday } from '@/shared/hooks/useClock';
import { useApartments } from '@/shared/hooks/useLinks';
import { useNotice, useWithdrawNotice } from '@/shared/hooks/useNotices';
import { useAppMode, useCurrentCompany } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { capitalizeText } from '@/shared/utils/text';
import { confirmAction } from '@/store/overlayStore';
import { isNoticeUnderWay, NOTICE_APPEARANCES } from './NoticeRow';

function ScheduleCard({ notice }: { notice: Notice }): ReactNode {
  const t = useTranslation();
  const { formatDatePattern, formatTime, formatDate } = useFormatters();
  const today = useToday();
  const { startsAt, endsAt } = notice;
  const firstTime = startsAt ?? endsAt;
  if (!firstTime) return null;

  const count = countDaysBetween(today, formatDatePattern(firstTime, 'yyyy-MM-dd'));
  const endLabel =
    endsAt && formatDate(endsAt) !== formatDate(firstTime)
      ? `${t('notices.end')}, ${formatDate(endsAt)}`
      : t('notices.end');
  return (
    <Card isRaised>
      <SpacedRow>
        <Text variant="heading">
          {capitalizeText(formatDatePattern(firstTime, 'cccc, d MMMM'))}
        </Text>
        {count > 0 && <Tag tone="warning" label={t('notices.inDays', { count })} />}
        {isNoticeUnderWay(notice) && <Tag tone="danger" label={t('notices.now')} />}
      </SpacedRow>
      <View className="flex-row items-end gap-3">
        {startsAt && <Stat label={t('notices.start')} value={formatTime(startsAt)} />}
        {startsAt && endsAt && (
          <View className="mb-2.5 h-1 min-w-4 flex-1 overflow-hidden rounded-full">
            <Gradient from="chartRose" to="chartGreen" />
          </View>
        )}
        {endsAt && <Stat label={endLabel} value={formatTime(endsAt)} className="items-end" />}
      </View>
    </Card>
  );
}

function AskInChatButton({ apartmentId }: { apartmentId: string }): ReactNode {
  const t = useTranslation();
  const openChat = useOpenChat(apartmentId);
  return (
    <Button
      size="large"
      variant="secondary"
      icon="chatbubble-ellipses-outline"
      label={t('chat.ask')}
      onPress={() => openChat()}
    />
  );
}

function NoticeActions({ noticeId }: { noticeId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const withdrawNotice = useWithdrawNotice();

  async function confirmWithdrawal(): Promise<void> {
    if (!(await confirmAction({ title: t('notices.withdrawTitle'), label: t('common.withdraw') })))
      return;
    await withdrawNotice(noticeId);
    navigation.popTo('Main', { screen: 'CompanyNotices', params: {} });
  }
  return (
    <ButtonRow>
      <Button variant="danger" label={t('common.withdraw')} onPress={confirmWithdrawal} />
      <Button
        label={t('common.edit')}
        onPress={() => navigation.navigate('NoticeEditor', { noticeId })}
      />
    </ButtonRow>
  );
}

function LoadedNotice({
  notice,
  query,
}: { notice: Notice } & Pick<ScreenProps, 'query'>): ReactNode {
  const t = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const company = useCurrentCompany();
  const isStaff = useAppMode() === 'staff';
  const apartment = useApartments().data?.find(({ buildingId }) =>
    notice.buildingIds.includes(buildingId),
  );
  const count = notice.buildingIds.length;
  const hero = (
    <View className="items-start gap-2 px-1">
      <Tag {...NOTICE_APPEARANCES[notice.kind]} label={t(`notices.kind_${notice.kind}`)} />
      <Text variant="title" color="onHeader">
        {notice.title}
      </Text>
      <Caption color="onHeader">
        {apartment && count === 1 ? apartment.addressText : t('notices.buildingCount', { count })}
      </Caption>
    </View>
  );
  return (
    <Screen
      hasOverlap
      hasIllustration
      query={query}
      title={t('notices.notice')}
      hero={hero}
      footer={
        isStaff ? (
          <NoticeActions noticeId={notice.id} />
        ) : (
          apartment && <AskInChatButton apartmentId={apartment.id} />
        )
      }
    >
      <ScheduleCard notice={notice} />
      <CardList>
        <Text selectable>{notice.body}</Text>
        <ItemRow
          appearance={{ icon: 'business', tone: 'green' }}
          title={(apartment?.company ?? company).name}
          subtitle={t(notice.correctedAt ? 'notices.corrected' : 'notices.published', {
            time: formatDayAndTime(notice.correctedAt ?? notice.publishedAt),
          })}
        />
      </CardList>
    </Screen>
  );
}

export function NoticeDetail({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const query = useNotice(id);
  return (
    <QueryScreen query={query} title={t('notices.notice')}>
      {(notice) => <LoadedNotice notice={notice} query={query} />}
    </QueryScreen>
  );
}

export function NoticeScreen({ route }: StackScreenProps<'Notice'>): ReactNode {
  return <NoticeDetail id={route.params.noticeId} />;
}
