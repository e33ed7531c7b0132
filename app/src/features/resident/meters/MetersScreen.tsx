import { getReportStatus, type Meter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { ApartmentSwitcher } from '@/features/resident/linking/ApartmentSwitcher';
import { Button, EmptyState, QueryContent, Screen } from '@/shared/components/ui';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useMeters } from '@/shared/hooks/useMeters';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MeterCard } from './MeterCard';
import { ReadingWindowCard } from './ReadingWindowCard';

function MeterList({ meters }: { meters: Meter[] }): ReactNode {
  const t = useTranslation();
  const openChat = useOpenChat(useCurrentApartment().id);
  const { month } = useReadingWindow().current;
  const statuses = meters
    .map((meter) => getReportStatus(meter, month))
    .filter((status) => status !== 'retired');
  if (meters.length === 0) {
    return (
      <EmptyState
        icon="speedometer"
        tone="blue"
        title={t('meters.empty')}
        message={t('meters.emptyHint')}
      >
        <Button variant="secondary" label={t('chat.ask')} onPress={() => openChat()} />
      </EmptyState>
    );
  }
  return (
    <>
      <ReadingWindowCard
        meterCount={statuses.length}
        sentCount={statuses.filter((status) => status === 'sent' || status === 'pending').length}
      />
      {meters.map((meter) => (
        <MeterCard key={meter.id} meter={meter} />
      ))}
    </>
  );
}

export function MetersScreen(): ReactNode {
  const t = useTranslation();
  const query = useMeters(useCurrentApartment().id);
  return (
    <Screen
      isRoot
      hasOverlap
      title={t('meters.title')}
      query={query}
      headerRight={<ApartmentSwitcher />}
    >
      <QueryContent query={query}>{(meters) => <MeterList meters={meters} />}</QueryContent>
    </Screen>
  );
}
