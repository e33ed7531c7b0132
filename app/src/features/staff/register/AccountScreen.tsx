import type { ApartmentLink, Meter } from '@podyezd/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { BillRow } from '@/features/bills/BillRow';
import { SERVICE_APPEARANCES } from '@/features/bills/serviceAppearance';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { getMeterName, ReadingValue } from '@/features/meters/meterLabels';
import { PaymentRow } from '@/features/payments/PaymentRow';
import {
  CATEGORY_APPEARANCES,
  getRequestTitle,
  RequestStatusTag,
} from '@/features/requests/requestAppearance';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Avatar,
  Button,
  ButtonRow,
  Caption,
  Card,
  IconButton,
  ItemRow,
  Money,
  PagedRows,
  QueryContent,
  QueryScreen,
  Screen,
  SectionHeader,
  SpacedRow,
  Stat,
  Text,
} from '@/shared/components/ui';
import { usePeriods } from '@/shared/hooks/useBills';
import { useDecideLink, useResidentLinks } from '@/shared/hooks/useLinks';
import { useMeters } from '@/shared/hooks/useMeters';
import { useApartmentPayments } from '@/shared/hooks/usePayments';
import { useApartmentAccount } from '@/shared/hooks/useRegister';
import { useApartmentRequests } from '@/shared/hooks/useRequests';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

const PREVIEW_COUNT = 3;

function AccountSection({
  title,
  onAdd,
  children,
}: PropsWithChildren<{ title: string; onAdd?(): void }>): ReactNode {
  const t = useTranslation();
  return (
    <>
      <SectionHeader title={title}>
        {onAdd && (
          <Button
            variant="text"
            label={t('common.add')}
            accessibilityLabel={`${t('common.add')}: ${title}`}
            onPress={onAdd}
          />
        )}
      </SectionHeader>
      <Card>{children}</Card>
    </>
  );
}

function ResidentRow({ link: { id, userName, userContact } }: { link: ApartmentLink }): ReactNode {
  const t = useTranslation();
  const decideLink = useDecideLink();
  async function revokeLink(): Promise<void> {
    if (
      await confirmAction({
        title: userName,
        message: t('register.revokeHint'),
        label: t('register.revoke'),
      })
    )
      await decideLink(id, { status: 'revoked' });
  }
  return (
    <ItemRow leading={<Avatar name={userName} />} title={userName} subtitle={userContact}>
      <IconButton
        icon="person-remove-outline"
        label={`${t('register.revoke')}: ${userName}`}
        onPress={revokeLink}
      />
    </ItemRow>
  );
}

function MeterRows({ meters }: { meters: Meter[] }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  if (meters.length === 0) return <Text color="textMuted">{t('meters.empty')}</Text>;
  return meters.map((meter) => (
    <ItemRow
      key={meter.id}
      appearance={SERVICE_APPEARANCES[meter.type]}
      title={getMeterName(t, meter)}
      subtitle={
        meter.retiredAt ? t('meters.retired') : t('common.number', { number: meter.serial })
      }
      onPress={() =>
        navigation.navigate('MeterHistory', { apartmentId: meter.apartmentId, meterId: meter.id })
      }
    >
      {meter.lastReading && (
        <>
          <ReadingValue value={meter.lastReading.value} unit={meter.unit} />
          <Caption>{formatDate(meter.lastReading.submittedAt)}</Caption>
        </>
      )}
    </ItemRow>
  ));
}

function AccountSections({ apartmentId }: { apartmentId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const links = useResidentLinks(apartmentId);
  const meters = useMeters(apartmentId);
  const bills = usePeriods(apartmentId);
  const payments = useApartmentPayments(apartmentId);
  const requests = useApartmentRequests(apartmentId, 'all');
  return (
    <>
      <AccountSection title={t('register.residents')}>
        <PagedRows
          query={links}
          emptyText={t('register.noResidents')}
          renderItem={(link) => <ResidentRow link={link} />}
        />
      </AccountSection>
      <AccountSection
        title={t('meters.title')}
        onAdd={() => navigation.navigate('MeterEditor', { apartmentId })}
      >
        <QueryContent query={meters}>{(items) => <MeterRows meters={items} />}</QueryContent>
      </AccountSection>
      <AccountSection
        title={t('bills.title')}
        onAdd={() => navigation.navigate('BillEditor', { apartmentId })}
      >
        <PagedRows
          query={bills}
          initialCount={PREVIEW_COUNT}
          emptyText={t('bills.empty')}
          renderItem={(bill) => <BillRow bill={bill} />}
        />
      </AccountSection>
      <AccountSection
        title={t('office.payments')}
        onAdd={() => navigation.navigate('BankPaymentEditor', { apartmentId })}
      >
        <PagedRows
          query={payments}
          initialCount={PREVIEW_COUNT}
          emptyText={t('payment.empty')}
          renderItem={(payment) => <PaymentRow payment={payment} />}
        />
      </AccountSection>
      <AccountSection title={t('requests.title')}>
        <PagedRows
          query={requests}
          initialCount={PREVIEW_COUNT}
          emptyText={t('requests.empty')}
          renderItem={(request) => (
            <ItemRow
              appearance={CATEGORY_APPEARANCES[request.category]}
              title={getRequestTitle(request.description)}
              subtitle={t('common.number', { number: request.number })}
              onPress={() => navigation.navigate('Request', { requestId: request.id })}
            >
              <RequestStatusTag status={request.status} />
            </ItemRow>
          )}
        />
      </AccountSection>
    </>
  );
}

export function AccountDetail({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress } = useFormatters();
  const openChat = useOpenChat(id);
  const query = useApartmentAccount(id);
  return (
    <QueryScreen query={query} title={t('register.apartment')}>
      {(account) => (
        <Screen hasOverlap query={query} title={formatAddress(account)}>
          <Card isRaised>
            <SpacedRow>
              <View>
                <Caption>
                  {t(account.balance < 0 ? 'payment.advance' : 'payment.outstanding')}
                </Caption>
                <Money variant="title" amount={Math.abs(account.balance)} />
              </View>
              <Stat label={t('common.accountNumber')} value={account.accountNumber} />
            </SpacedRow>
            <ButtonRow>
              <Button
                variant="secondary"
                icon="chatbubble-ellipses-outline"
                label={t('chat.title')}
                onPress={() => openChat()}
              />
              <Button
                variant="secondary"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('ApartmentEditor', { apartmentId: id })}
              />
            </ButtonRow>
          </Card>
          <AccountSections apartmentId={id} />
        </Screen>
      )}
    </QueryScreen>
  );
}

export function AccountScreen({ route }: StackScreenProps<'Account'>): ReactNode {
  return <AccountDetail id={route.params.apartmentId} />;
}
