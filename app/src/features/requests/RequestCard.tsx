import type { RequestStatus, ServiceRequest } from '@podyezd/domain';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/navigation/routes';
import { Caption, Card, ItemRow, SpacedRow } from '@/shared/components/ui';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CATEGORY_APPEARANCES, getRequestTitle, RequestStatusTag } from './requestAppearance';

const PROGRESS_STEPS: RequestStatus[] = ['new', 'assigned', 'in_progress', 'done'];

export function RequestRow({
  request,
  onPress,
}: {
  request: ServiceRequest;
  onPress?(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatDay, formatAddress } = useFormatters();
  const subject =
    useAppMode() === 'resident'
      ? t(`requests.category_${request.category}`)
      : formatAddress(request.apartment);
  return (
    <ItemRow
      appearance={CATEGORY_APPEARANCES[request.category]}
      title={getRequestTitle(request.description)}
      onPress={onPress}
      subtitle={`${t('common.number', { number: request.number })} · ${subject} · ${formatDay(request.createdAt)}`}
    />
  );
}

function useNextStepText({ status, assignee, rating }: ServiceRequest): string {
  const t = useTranslation();
  const mode = useAppMode();
  if (rating) return t('requests.rating', { rating });
  if (mode !== 'resident') return assignee?.name ?? t('requests.unassigned');
  return t(`requests.next_${status}`, { name: assignee?.name ?? '' });
}

interface RequestCardProps {
  request: ServiceRequest;
  isSelected?: boolean;
  /** Defaults to opening the request's screen. */
  onSelect?(requestId: string): void;
}

export const RequestCard = memo(function RequestCard({
  request,
  isSelected,
  onSelect,
}: RequestCardProps): ReactNode {
  const navigation = useAppNavigation();
  const nextStepText = useNextStepText(request);
  const stepIndex = PROGRESS_STEPS.indexOf(request.status);
  return (
    <Card
      isSelected={isSelected}
      onPress={() =>
        onSelect ? onSelect(request.id) : navigation.navigate('Request', { requestId: request.id })
      }
    >
      <RequestRow request={request} />
      {stepIndex >= 0 && (
        <View className="flex-row gap-1">
          {PROGRESS_STEPS.map((step, index) => (
            <View
              key={step}
              className={clsx(
                'h-1.5 flex-1 rounded-full',
                index <= stepIndex ? 'bg-chartGreen' : 'bg-divider',
              )}
            />
          ))}
        </View>
      )}
      <SpacedRow>
        <Caption color="textSecondary">{nextStepText}</Caption>
        <RequestStatusTag status={request.status} />
      </SpacedRow>
    </Card>
  );
});
