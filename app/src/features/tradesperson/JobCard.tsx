import type { ServiceRequest } from '@podyezd/domain';
import type { ReactNode } from 'react';
import {
  CATEGORY_APPEARANCES,
  getRequestTitle,
  RequestStatusTag,
} from '@/features/requests/requestAppearance';
import { useAppNavigation } from '@/navigation/routes';
import { Button, ButtonRow, Card, ItemRow, SpacedRow, Tag } from '@/shared/components/ui';
import { useTransitionRequest } from '@/shared/hooks/useRequests';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { callPhone } from '@/shared/utils/phone';
import { capitalizeText } from '@/shared/utils/text';

/** An active job, with the tradesperson's next step. */
export function JobCard({ request }: { request: ServiceRequest }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress, formatTimeRange } = useFormatters();
  const applyTransition = useTransitionRequest();
  const { status, preferredFrom, preferredTo, contactPhone } = request;
  const openJob = (): void => navigation.navigate('Request', { requestId: request.id });
  const visitTime = preferredFrom
    ? capitalizeText(formatTimeRange(preferredFrom, preferredTo))
    : t('requests.anyTime');
  return (
    <Card>
      <ItemRow
        appearance={CATEGORY_APPEARANCES[request.category]}
        title={formatAddress(request.apartment)}
        subtitle={getRequestTitle(request.description)}
        onPress={openJob}
      />
      <SpacedRow>
        <Tag tone="neutral" icon="time-outline" label={visitTime} />
        <RequestStatusTag status={status} />
      </SpacedRow>
      <ButtonRow>
        {contactPhone && (
          <Button
            variant="secondary"
            icon="call"
            label={t('requests.callResident')}
            onPress={() => callPhone(contactPhone)}
          />
        )}
        {status === 'assigned' ? (
          <Button
            icon="play"
            label={t('requests.start')}
            onPress={() => applyTransition(request, { action: 'start' })}
          />
        ) : (
          <Button icon="checkmark-circle" label={t('requests.complete')} onPress={openJob} />
        )}
      </ButtonRow>
    </Card>
  );
}
