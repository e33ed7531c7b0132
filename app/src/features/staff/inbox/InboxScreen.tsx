import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileButton } from '@/features/profile/ProfileButton';
import { RequestRow } from '@/features/requests/RequestCard';
import { CompanyReadingCard } from '@/features/staff/readings/CompanyReadingCard';
import { useAppNavigation } from '@/navigation/routes';
import {
  Button,
  Card,
  CardList,
  formatCount,
  HeaderPill,
  Icon,
  ItemRow,
  QueryContent,
  Screen,
  SectionHeader,
  SpacedRow,
  Text,
  Touchable,
  type IconName,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useInboxCounts } from '@/shared/hooks/useCompany';
import { usePendingLinks } from '@/shared/hooks/useLinks';
import { useCompanyReadings } from '@/shared/hooks/useMeters';
import type { PagedQuery } from '@/shared/hooks/usePagedQuery';
import { useCompanyBuildings } from '@/shared/hooks/useRegister';
import { useCompanyRequests } from '@/shared/hooks/useRequests';
import { useCurrentCompany, useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { LinkRequestCard } from './LinkRequestCard';

const PREVIEW_COUNT = 3;

interface InboxSectionProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  onOpenAll(): void;
  renderItem(item: Item): ReactNode;
}

function InboxSection<Item extends { id: string }>({
  title,
  query,
  onOpenAll,
  renderItem,
}: InboxSectionProps<Item>): ReactNode {
  const t = useTranslation();
  const { isDesktop } = useLayout();
  return (
    <View className={clsx('gap-3', isDesktop && 'min-w-[300px] flex-1')}>
      <SectionHeader title={title}>
        <Button
          variant="text"
          label={t('common.all')}
          accessibilityLabel={`${t('common.all')}: ${title}`}
          onPress={onOpenAll}
        />
      </SectionHeader>
      {query.data?.length === 0 && (
        <Card>
          <ItemRow
            appearance={{ icon: 'checkmark-done', tone: 'green' }}
            title={t('office.nothingWaiting')}
          />
        </Card>
      )}
      <QueryContent query={query}>
        {(items) =>
          items
            .slice(0, PREVIEW_COUNT)
            .map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)
        }
      </QueryContent>
    </View>
  );
}

function CountTile({
  count = 0,
  label,
  icon,
  onPress,
}: {
  count?: number;
  label: string;
  icon: IconName;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-w-[28%] grow rounded-button bg-headerControl px-3 py-2"
    >
      <SpacedRow>
        <Text variant="title" color="onHeader">
          {formatCount(count)}
        </Text>
        <Icon name={icon} size={18} color="highlight" />
      </SpacedRow>
      <Text variant="tiny" color="onHeader">
        {label}
      </Text>
    </Touchable>
  );
}

/** Guides a new company through the steps that residents depend on. */
function SetupCard(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { bankDetails } = useCurrentCompany();
  const { isAdmin } = useCurrentUser();
  const isRegisterEmpty = useCompanyBuildings('').data?.length === 0;
  return (
    <CardList title={t('office.setup')}>
      {isAdmin && !bankDetails && (
        <ItemRow
          appearance={{ icon: 'card', tone: 'violet' }}
          title={t('office.setupBank')}
          onPress={() => navigation.navigate('CompanySettings')}
        />
      )}
      {isRegisterEmpty && (
        <ItemRow
          appearance={{ icon: 'business', tone: 'green' }}
          title={t('register.importApartments')}
          onPress={() => navigation.navigate('Imports', { kind: 'apartments' })}
        />
      )}
    </CardList>
  );
}

export function InboxScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const query = useInboxCounts();
  const links = usePendingLinks();
  const requests = useCompanyRequests('new');
  const readings = useCompanyReadings();
  const { linkCount, requestCount, readingCount, paymentCount = 0 } = query.data ?? {};
  const openLinks = (): void => navigation.navigate('PendingLinks');
  const openRequests = (): void => navigation.navigate('Main', { screen: 'Requests' });
  const openReadings = (): void => navigation.navigate('Readings');
  const hero = (
    <View className="flex-row flex-wrap gap-2">
      <CountTile count={linkCount} icon="key" label={t('office.links')} onPress={openLinks} />
      <CountTile
        count={requestCount}
        icon="construct"
        label={t('requests.title')}
        onPress={openRequests}
      />
      <CountTile
        count={readingCount}
        icon="speedometer"
        label={t('office.readings')}
        onPress={openReadings}
      />
    </View>
  );
  return (
    <Screen
      isRoot
      isWide
      query={query}
      title={t('office.inbox')}
      hero={hero}
      headerRight={
        !isDesktop && (
          <>
            <HeaderPill
              icon="briefcase-outline"
              label={t('office.title')}
              onPress={() => navigation.navigate('Office')}
            />
            <ProfileButton />
          </>
        )
      }
    >
      <SetupCard />
      {paymentCount > 0 && (
        <Card>
          <ItemRow
            appearance={{ icon: 'warning', tone: 'danger' }}
            title={t('office.paymentProblems', { paymentCount: formatCount(paymentCount) })}
            onPress={() => navigation.navigate('Payments')}
          />
        </Card>
      )}
      <View className={clsx('gap-3', isDesktop && 'flex-row flex-wrap')}>
        <InboxSection
          title={t('office.linkRequests')}
          query={links}
          onOpenAll={openLinks}
          renderItem={(link) => <LinkRequestCard link={link} />}
        />
        <InboxSection
          title={t('office.newRequests')}
          query={requests}
          onOpenAll={openRequests}
          renderItem={(request) => (
            <Card>
              <RequestRow
                request={request}
                onPress={() => navigation.navigate('Request', { requestId: request.id })}
              />
            </Card>
          )}
        />
        <InboxSection
          title={t('office.newReadings')}
          query={readings}
          onOpenAll={openReadings}
          renderItem={(reading) => (
            <CompanyReadingCard
              reading={reading}
              onPress={() => navigation.navigate('ReadingReview', { readingId: reading.id })}
            />
          )}
        />
      </View>
    </Screen>
  );
}
