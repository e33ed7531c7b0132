import { ACTIVE_REQUEST_STATUSES, isActionAvailable, type ServiceRequest } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenChat } from '@/features/chat/useOpenChat';
import type { StackScreenProps } from '@/navigation/routes';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import {
  Button,
  Callout,
  Card,
  HeaderButton,
  ItemRow,
  QueryScreen,
  Screen,
  Text,
  type ScreenProps,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useDiscardGuard } from '@/shared/forms/useDiscardGuard';
import { useRequest } from '@/shared/hooks/useRequests';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { callPhone } from '@/shared/utils/phone';
import { RatingCard } from './RatingCard';
import {
  NextStepButton,
  SecondaryActions,
  WorkReportCard,
  type WorkReport,
} from './RequestActions';
import { CATEGORY_APPEARANCES, getRequestTitle, RequestStatusTag } from './requestAppearance';
import { RequestTimeline } from './RequestTimeline';

function DescriptionCard({ request }: { request: ServiceRequest }): ReactNode {
  const t = useTranslation();
  const { formatTimeRange, formatDayAndTime } = useFormatters();
  const isResident = useAppMode() === 'resident';
  const { type, category, preferredFrom, preferredTo, contactPhone, rating } = request;
  const typeSuffix =
    type === 'complaint' && category !== 'complaint' ? ` · ${t('requests.type_complaint')}` : '';
  return (
    <Card isRaised>
      <ItemRow
        appearance={CATEGORY_APPEARANCES[category]}
        title={`${t(`requests.category_${category}`)}${typeSuffix}`}
        subtitle={`${request.creatorName ?? t('common.deletedUser')} · ${formatDayAndTime(request.createdAt)}`}
      />
      <Text selectable>{request.description}</Text>
      <PhotoGallery urls={request.photoUrls} thumbnailClassName="h-24 w-28" />
      {preferredFrom && (
        <Callout
          tone="neutral"
          message={`${t('requests.preferredTime')}: ${formatTimeRange(preferredFrom, preferredTo)}`}
        />
      )}
      {rating !== null && (
        <Callout tone="warning" icon="star" message={t('requests.rating', { rating })} />
      )}
      {contactPhone && !isResident && (
        <Button
          variant="secondary"
          icon="call"
          label={contactPhone}
          accessibilityLabel={t('common.call', { phone: contactPhone })}
          onPress={() => callPhone(contactPhone)}
        />
      )}
    </Card>
  );
}

function LoadedRequest({
  request,
  query,
}: { request: ServiceRequest } & Pick<ScreenProps, 'query'>): ReactNode {
  const t = useTranslation();
  const mode = useAppMode();
  const { isDesktop } = useLayout();
  const { formatAddress } = useFormatters();
  const openChat = useOpenChat(request.apartmentId);
  const [report, setReport] = useState<WorkReport>({ text: '', photoUris: [] });
  const { status } = request;
  const isResident = mode === 'resident';
  const isReporting = !isResident && status === 'in_progress';
  useDiscardGuard(isReporting && (report.text !== '' || report.photoUris.length > 0));
  const hero = (
    <View className="items-start gap-2 px-1">
      <Text variant={isDesktop ? 'heading' : 'title'} color="onHeader">
        {isResident ? getRequestTitle(request.description) : formatAddress(request.apartment)}
      </Text>
      <RequestStatusTag status={status} />
    </View>
  );
  return (
    <Screen
      hasOverlap
      query={query}
      title={t('requests.numbered', { number: request.number })}
      hero={hero}
      headerRight={
        mode !== 'tradesperson' && (
          <HeaderButton
            icon="chatbubble-ellipses-outline"
            label={t('chat.open')}
            onPress={() => openChat()}
          />
        )
      }
      footer={
        !isResident &&
        ACTIVE_REQUEST_STATUSES.includes(status) && (
          <NextStepButton request={request} report={report} />
        )
      }
    >
      {isResident && isActionAvailable('rate', status) && <RatingCard request={request} />}
      <DescriptionCard request={request} />
      {isReporting && <WorkReportCard report={report} onChange={setReport} />}
      <RequestTimeline request={request} />
      <SecondaryActions request={request} />
    </Screen>
  );
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const query = useRequest(id);
  return (
    <QueryScreen query={query} title={t('requests.title')}>
      {(request) => <LoadedRequest key={id} request={request} query={query} />}
    </QueryScreen>
  );
}

export function RequestScreen({ route }: StackScreenProps<'Request'>): ReactNode {
  return <RequestDetail id={route.params.requestId} />;
}
