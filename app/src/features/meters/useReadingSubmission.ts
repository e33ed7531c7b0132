import { detectSpike, type Meter, type Spike } from '@podyezd/domain';
import Big from 'big.js';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useEnterStaffReading } from '@/shared/hooks/useMeters';
import { useOfflineQueue, useQueueItems } from '@/shared/hooks/useOfflineQueue';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import { createClientKey } from '@/shared/utils/clientKey';
import { confirmAction, showToast } from '@/store/overlayStore';
import { removeQueueItem } from '@/store/queueStore';
import { getMeterName } from './meterLabels';
import type { ReadingFormValues } from './readingForm';

function useSpikeConfirmation(meter: Meter): (spike: Spike) => Promise<boolean> {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  return ({ monthlyRate, average }) => {
    playHaptic('warning');
    const message = t('meters.spikeHint', {
      rate: formatQuantity(monthlyRate, meter.unit),
      average: formatQuantity(new Big(average).prec(3).toFixed(), meter.unit),
    });
    return confirmAction({
      title: t('meters.spike'),
      message,
      label: t('meters.confirmSpike'),
      variant: 'primary',
    });
  };
}

/** Resolves to false when the user declines the spike confirmation. */
export function useReadingSubmission(
  meter: Meter,
): (
  values: ReadingFormValues,
  consumption: string | null,
  photoUris: string[],
) => Promise<boolean> {
  const t = useTranslation();
  const isStaff = useAppMode() === 'staff';
  const { today, current } = useReadingWindow();
  const queue = useOfflineQueue();
  const refusedItems = useQueueItems('reading', meter.apartmentId).filter(
    (item) => item.meterId === meter.id && item.refusal,
  );
  const enterReading = useEnterStaffReading();
  const confirmSpike = useSpikeConfirmation(meter);

  return async (values, consumption, photoUris) => {
    const needsReview = !isStaff && values.dialChange !== null;
    const spike = needsReview ? null : detectSpike(meter, current.month, consumption);
    if (spike && !(await confirmSpike(spike))) return false;

    const input = {
      ...values,
      month: current.month,
      clientKey: createClientKey(),
      isSpikeConfirmed: spike !== null,
    };
    const stored = isStaff
      ? await enterReading(meter.id, input)
      : await queue.submit(
          { kind: 'reading', apartmentId: meter.apartmentId, meterId: meter.id, input },
          photoUris,
        );
    await Promise.all(refusedItems.map(removeQueueItem));

    if (stored) {
      playHaptic('success');
      showToast({
        title: t(needsReview ? 'meters.sentForReview' : 'meters.accepted'),
        body: getMeterName(t, meter),
      });
    } else {
      showToast({
        title: t('common.savedOnDevice'),
        body: t(today === current.endDate ? 'meters.sendByMidnight' : 'common.queuedHint'),
      });
    }
    return true;
  };
}
