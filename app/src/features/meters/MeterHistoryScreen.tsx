import { canWithdrawReading, type Meter, type MeterUnit, type Reading } from '@podyezd/domain';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import {
  Button,
  Callout,
  Caption,
  Card,
  EmptyState,
  FactRow,
  HeaderButton,
  ItemRow,
  ListScreen,
  QueryScreen,
  SectionHeader,
} from '@/shared/components/ui';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useMeters, useReadings, useWithdrawReading } from '@/shared/hooks/useMeters';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';
import { selectApartment } from '@/store/sessionStore';
import { ConsumptionCard } from './ConsumptionCard';
import { getMeterName, READING_APPEARANCES, ReadingValue } from './meterLabels';

function ReadingHistoryRow({
  reading,
  unit,
  children,
}: PropsWithChildren<{ reading: Reading; unit: MeterUnit }>): ReactNode {
  const t = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();
  const { dialChange, originalValue } = reading;
  const sender =
    reading.source === 'resident' ? reading.submitterName : t(`meters.source_${reading.source}`);
  const notes = [
    dialChange && t(`meters.change_${dialChange.kind}`),
    dialChange?.kind === 'replacement' &&
      dialChange.oldFinalValue &&
      `${t('meters.oldFinalValue')}: ${formatDecimal(dialChange.oldFinalValue)}`,
    originalValue && t('meters.correctedFrom', { value: formatDecimal(originalValue) }),
    reading.reviewReason,
  ].filter(Boolean);
  return (
    <View className="gap-2">
      <ItemRow
        appearance={READING_APPEARANCES[reading.status]}
        title={formatDate(reading.submittedAt)}
        subtitle={[t(`meters.status_${reading.status}`), sender].filter(Boolean).join(' · ')}
      >
        <ReadingValue value={reading.value} unit={unit} />
        {reading.consumption && <Caption>+{formatDecimal(reading.consumption)}</Caption>}
      </ItemRow>
      {notes.length > 0 && (
        <Callout
          tone="neutral"
          icon={dialChange ? 'swap-horizontal' : 'chatbox-outline'}
          message={notes.join('\n')}
        />
      )}
      {reading.photoUrl && <PhotoGallery urls={[reading.photoUrl]} />}
      {children}
    </View>
  );
}

function NewestReadingAction({ reading }: { reading: Reading }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const mode = useAppMode();
  const windowState = useReadingWindow();
  const withdrawReading = useWithdrawReading();

  async function confirmWithdrawal(): Promise<void> {
    if (
      await confirmAction({
        title: t('meters.withdraw'),
        message: t('meters.withdrawHint'),
        label: t('common.withdraw'),
      })
    )
      await withdrawReading(reading.id);
  }

  if (mode === 'staff')
    return (
      <Button
        variant="secondary"
        label={t('meters.review')}
        onPress={() => navigation.navigate('ReadingReview', { readingId: reading.id })}
      />
    );
  return (
    canWithdrawReading(reading, windowState) && (
      <Button
        variant="secondary"
        icon="arrow-undo"
        label={t('meters.withdraw')}
        onPress={confirmWithdrawal}
      />
    )
  );
}

function MeterHistory({ meter }: { meter: Meter }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const isStaff = useAppMode() === 'staff';
  const { isOpen } = useReadingWindow();
  const query = useReadings(meter.id);
  const params = { apartmentId: meter.apartmentId, meterId: meter.id };
  const isPending = meter.unacceptedReading?.status === 'pending';
  const newestId = (isPending ? meter.unacceptedReading : meter.lastReading)?.id;
  const canSubmit = (isOpen || isStaff) && !isPending && !meter.retiredAt;
  return (
    <ListScreen
      isGrouped
      title={getMeterName(t, meter)}
      query={query}
      headerRight={
        isStaff && (
          <HeaderButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('MeterEditor', params)}
          />
        )
      }
      footer={
        canSubmit && (
          <Button
            size="large"
            label={t('meters.submitReading')}
            onPress={() => navigation.navigate('Reading', params, { pop: true })}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="speedometer"
          tone="blue"
          title={t('meters.noReadings')}
          message={t('meters.baselineHint')}
        />
      }
      renderItem={(reading) => (
        <ReadingHistoryRow reading={reading} unit={meter.unit}>
          {reading.id === newestId && <NewestReadingAction reading={reading} />}
        </ReadingHistoryRow>
      )}
    >
      <ConsumptionCard meter={meter} />
      <Card>
        <FactRow label={t('meters.serial')} value={meter.serial} />
        <FactRow
          label={t('meters.verifiedUntil')}
          value={meter.verifiedUntil && formatDate(meter.verifiedUntil)}
        />
        <FactRow
          label={t('meters.retired')}
          value={meter.retiredAt && formatDate(meter.retiredAt)}
        />
      </Card>
      <SectionHeader title={t('meters.history')} />
    </ListScreen>
  );
}

export function MeterHistoryScreen({
  route: { params },
}: StackScreenProps<'MeterHistory'>): ReactNode {
  const t = useTranslation();
  const query = useMeters(params.apartmentId);
  const meter = query.data?.find(({ id }) => id === params.meterId);
  // An alert can open a meter of another apartment, whose company has another reading window.
  useEffect(() => selectApartment(params.apartmentId), [params.apartmentId]);
  return (
    <QueryScreen query={query} title={t('meters.history')}>
      {() => meter && <MeterHistory meter={meter} />}
    </QueryScreen>
  );
}
