import type { Home } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDueText } from '@/features/bills/billStatus';
import { NoticeRow } from '@/features/notices/NoticeRow';
import { InvitationCards } from '@/features/profile/InvitationCards';
import { NotificationHint } from '@/features/profile/NotificationHint';
import { ProfileButton } from '@/features/profile/ProfileButton';
import { ApartmentSwitcher } from '@/features/resident/linking/ApartmentSwitcher';
import { ReadingWindowCard } from '@/features/resident/meters/ReadingWindowCard';
import { OpenPaymentCards } from '@/features/resident/payment/OpenPayments';
import { useAppNavigation } from '@/navigation/routes';
import {
  Button,
  Card,
  CardList,
  HeaderButton,
  Icon,
  IconTile,
  ItemRow,
  Money,
  QueryContent,
  Screen,
  SectionHeader,
  Text,
  Touchable,
  type Appearance,
} from '@/shared/components/ui';
import { useHasLargeText } from '@/shared/design/layout';
import { useHome } from '@/shared/hooks/useBills';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function BalanceHero({ home }: { home: Home | undefined }): ReactNode {
  const t = useTranslation();
  const { formatMonthName } = useFormatters();
  const getDueText = useDueText();
  if (!home) return null;
  const { bill, amountDue } = home;
  if (!bill)
    return (
      <Text variant="title" color="onHeader" className="mt-4">
        {t('bills.empty')}
      </Text>
    );
  return (
    <View className="items-start gap-1 pt-1">
      <Text color="onHeader">{t('home.amountDue', { month: formatMonthName(bill.period) })}</Text>
      <Money amount={amountDue} color="onHeader" />
      <View className="mt-2 max-w-full flex-row items-center gap-1.5 rounded-card border border-headerOutline bg-headerMiddle px-3 py-1.5">
        <Icon
          name={amountDue > 0 ? 'time-outline' : 'checkmark-circle'}
          size={16}
          color="onHeader"
        />
        <Text variant="smallStrong" color="onHeader">
          {getDueText(bill)}
        </Text>
      </View>
    </View>
  );
}

function QuickActions(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const actions: (Appearance & { label: string; onPress(): void })[] = [
    {
      icon: 'card',
      tone: 'green',
      label: t('payment.pay'),
      onPress: () => navigation.navigate('BillPayment'),
    },
    {
      icon: 'speedometer',
      tone: 'blue',
      label: t('home.submitReadings'),
      onPress: () => navigation.navigate('Main', { screen: 'Meters' }),
    },
    {
      icon: 'construct',
      tone: 'amber',
      label: t('requests.callTradesperson'),
      onPress: () => navigation.navigate('NewRequest'),
    },
    {
      icon: 'qr-code',
      tone: 'violet',
      label: t('qr.title'),
      onPress: () => navigation.navigate('ScanQr'),
    },
  ];
  if (hasLargeText)
    return (
      <CardList isRaised>
        {actions.map(({ label, onPress, ...appearance }) => (
          <ItemRow key={label} appearance={appearance} title={label} onPress={onPress} />
        ))}
      </CardList>
    );
  return (
    <Card isRaised>
      <View className="-mx-3 flex-row">
        {actions.map(({ label, onPress, ...appearance }) => (
          <Touchable key={label} onPress={onPress} className="flex-1 items-center gap-2">
            <IconTile {...appearance} size={54} />
            <Text variant="tinyStrong" className="w-[84px] text-center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const query = useHome(useCurrentApartment().id);
  const { month } = useReadingWindow().current;
  const openNotices = (): void => navigation.navigate('Notices');
  return (
    <Screen
      isRoot
      hasOverlap
      hasIllustration
      query={query}
      hero={<BalanceHero home={query.data} />}
      headerLeft={<ApartmentSwitcher hasAddress />}
      headerRight={
        <>
          <HeaderButton
            icon="notifications-outline"
            label={t('notices.title')}
            onPress={openNotices}
          />
          <ProfileButton />
        </>
      }
    >
      <QuickActions />
      <OpenPaymentCards />
      <InvitationCards />
      <QueryContent query={query}>
        {({ readings, notices }) => (
          <>
            {readings.meterCount > 0 && (
              <ReadingWindowCard
                meterCount={readings.meterCount}
                sentCount={readings.month === month ? readings.reportedCount : 0}
                onPress={() => navigation.navigate('Main', { screen: 'Meters' })}
              />
            )}
            <SectionHeader title={t('notices.title')}>
              <Button variant="text" label={t('common.all')} onPress={openNotices} />
            </SectionHeader>
            <CardList>
              {notices.length === 0 && (
                <ItemRow
                  appearance={{ icon: 'megaphone', tone: 'neutral' }}
                  title={t('notices.empty')}
                  subtitle={t('notices.emptyHint')}
                />
              )}
              {notices.map((notice) => (
                <NoticeRow
                  key={notice.id}
                  notice={notice}
                  onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
                />
              ))}
            </CardList>
          </>
        )}
      </QueryContent>
      <NotificationHint />
    </Screen>
  );
}
